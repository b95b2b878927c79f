import { expect } from '@playwright/test';
import { createCompany } from '../../support/api-user';
import { test } from '../support/app-page';

test("a visitor's enquiry appears on the open lead list", async ({ app, context }) => {
  const admin = await createCompany();
  const { url } = await admin.post('lead-sources', { kind: 'web_form' });
  await app.open('/main', admin);
  await app.expectText(/No open leads/);

  const formPage = await context.newPage();
  await formPage.goto(admin.apiUrl + new URL(url).pathname);
  await formPage.getByLabel('Your name').fill('Shalini Bhat');
  await formPage.getByLabel('Mobile number').fill('90000 00052');
  await formPage.getByRole('button', { name: 'Send enquiry' }).click();

  await expect(formPage.getByText(/^Thank you/)).toBeVisible();
  await app.expectText('Enquiry form · 90000 00052');
});
