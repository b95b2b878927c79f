import { expect } from '@playwright/test';
import { createCompany, generateEmail, MAHARASHTRA_GSTIN, PASSWORD } from '../../support/api-user';
import { test } from '../support/app-page';

test('a business signs up, converts a lead, issues a GST invoice and is paid', async ({ app }) => {
  await app.open();
  await app.press('Create a free account');
  await app.fillFields({ 'Your name': 'Asha Kulkarni', Email: generateEmail(), Password: PASSWORD });
  await app.press('Create account');
  await app.fillFields({ 'Business name': 'Kulkarni Associates', 'GSTIN (optional)': MAHARASHTRA_GSTIN });
  await app.press('Start using Triveni');

  await app.press(/Add your first lead/);
  await app.fillFields({ Name: 'Rohan Mehta', Phone: '98765 43210' });
  await app.press('Save lead');
  await app.press('Convert to customer');
  await app.press('Open customer');

  await app.press('New invoice');
  await app.press('Add item');
  await app.fillFields({ Description: 'Annual maintenance', 'Rate before GST': '1000', 'HSN or SAC': '998713' });
  await app.press('Save item');
  await app.press(/^Place of supply/);
  await app.press('Karnataka (29)', 'radio');
  await app.expectText('IGST 18%');
  await app.press(/^Place of supply/);
  await app.press('Maharashtra (27)', 'radio');
  await app.press('Issue invoice');
  await app.expectText(/^INV\/\d\d-\d\d\/0001$/);
  await app.expectText('CGST 9%');

  await app.press('Record payment');
  await app.fillFields({ 'Amount received': '500' });
  await app.press('Save payment');
  await app.expectText('Partly paid');
  await app.expectText('₹680.00');

  await app.press('Record payment');
  await app.fillFields({ 'Amount received': '681' });
  await app.press('Save payment');
  await app.expectText('This is more than the amount due.');
  await app.fillFields({ 'Amount received': '680' });
  await app.press('Save payment');
  await app.expectText('₹1,180.00 received of ₹1,180.00');
});

test('an expense saved with the network off syncs after reconnecting', async ({ app, context }) => {
  const user = await createCompany();
  await app.open('/expenses', user);
  await app.expectText(/No expenses this month/);

  await context.setOffline(true);
  await app.press('Add expense');
  await app.fillFields({ 'Amount paid': '640' });
  await app.press('Travel', 'radio');
  await app.press('Save expense');
  await app.expectText('Pending sync');
  expect(await user.listItems('expenses')).toEqual([]);

  await context.setOffline(false);
  await app.expectNoText('Pending sync');
  expect(await user.listItems('expenses')).toMatchObject([{ amount: '640.00' }]);
});
