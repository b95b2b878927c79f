import { expect } from '@playwright/test';
import { addCustomer, createRentalCompany } from '../../support/rentals';
import { test } from '../support/app-page';

test('an operator adds assets, rents them out, replaces one and bills the month', async ({ app }) => {
  const user = await createRentalCompany();
  await addCustomer(user);
  await app.open('/', user);

  await app.press(/Add your first asset/);
  await app.fillFields({
    Model: 'ThinkPad E14',
    'Rent a month': '3000',
    'Rent a day': '150',
    'Serial numbers': 'PF01\nPF02\nPF03',
  });
  await app.press('Save 3 assets');
  await app.expectText('3 available');

  await app.press(/Add your first challan/);
  await app.press('Customer');
  await app.press(/^Nimbus Labs/);
  await app.press('Choose assets');
  await app.press(/PF01/, 'checkbox');
  await app.press(/PF02/, 'checkbox');
  await app.press('Done');
  await app.press('Save challan');
  await app.expectText(/^DC\/\d\d-\d\d\/0001$/);

  await app.press(/PF01/);
  await app.press('Replace', 'radio');
  await app.press('New asset');
  await app.press(/PF03/);
  await app.expectText('No change');
  await app.press('Replace asset');
  await app.expectText('Replaced');

  await app.press('More actions');
  await app.press('Pending billing');
  await app.press('Generate invoice');
  await app.expectText(/^INV\/\d\d-\d\d\/0001$/);
  const [invoice] = await user.listItems('invoices');
  expect(invoice.lines).toMatchObject([{ desc: expect.stringContaining('Serial: PF02, PF03'), hsnSac: '997315' }]);
});
