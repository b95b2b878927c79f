import { readFileSync } from 'node:fs';
import { createCompany, MAHARASHTRA_GSTIN, PASSWORD, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pressControl,
  pressHardwareBack,
} from '../support/app-driver';
import { waitForCode } from '../support/dev-inbox';
import { createLocalFile } from '../support/fake-files';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
});

test('invoice settings are saved', async () => {
  await launchApp({ user, path: '/settings/invoicing' });

  await fillFields({ Prefix: 'KA', 'Next number': '42', 'UPI ID': 'kulkarni@example' });
  await pressControl('40%', 'checkbox');
  await pressControl('Save');

  await expectOnServer(() => user.get(''), {
    invoicePrefix: 'KA',
    nextInvoiceNo: 42,
    upiId: 'kulkarni@example',
    gstRates: expect.arrayContaining(['40.00']),
  });
  await expectText('Open leads');
});

test("the checklist's GST step takes the GSTIN", async () => {
  const admin = await createCompany({ gstin: null });
  await launchApp({ user: admin });
  await pressControl('Add GST and UPI details');

  await fillFields({ 'GSTIN (optional)': MAHARASHTRA_GSTIN });
  await pressControl('Save');

  await expectOnServer(() => admin.get(''), { gstin: MAHARASHTRA_GSTIN });
});

test('lowering the next invoice number is refused beside the field', async () => {
  await user.issueInvoice();
  await launchApp({ user, path: '/settings/invoicing' });

  await fillFields({ 'Next number': '1' });
  await pressControl('Save');

  await expectText('The next number can only go up.');
});

test('the back button does not leave a form that is being saved', async () => {
  await user.issueInvoice();
  await launchApp({ user });
  openPath('/settings/invoicing');
  await fillFields({ 'Next number': '1' });

  await pressControl('Save');
  pressHardwareBack();

  await expectText('The next number can only go up.');
});

test('a logo is uploaded from the gallery', async () => {
  const { files } = await launchApp({ user, path: '/settings/business' });
  files.pickFile.mockResolvedValue(createLocalFile('logo.png', readFileSync('assets/icon.png'), 'image/png'));

  await pressControl(/Add your logo/);
  await pressControl('Gallery');

  await expectText('Change logo');
});

test('the email address is verified from the profile', async () => {
  await launchApp({ user, path: '/settings/profile' });
  await expectText('Not verified');

  await pressControl(/^Email/);
  await pressControl('Send code');
  await fillFields({ '6-digit code': await waitForCode(user.email) });
  await pressControl('Verify');

  await expectNoText('Not verified');
});

test('a wrong current password is shown beside the field', async () => {
  await launchApp({ user, path: '/settings/profile' });

  await pressControl(/^Password/);
  await fillFields({ 'Current password': 'incorrect', 'New password': 'new password' });
  await pressControl('Save password');

  await expectText('This password is not right.');
});

test('deleting the account returns to sign-in', async () => {
  await launchApp({ user, path: '/settings/profile' });

  await pressControl('Delete my account');
  await fillFields({ 'Current password': PASSWORD });
  await pressControl('Delete for ever');

  await expectText('Forgot password?');
});

test('the audit log says who changed what', async () => {
  const lead = await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001' });
  await user.request('PATCH', `leads/${lead.id}`, { stage: 'proposal' });

  await launchApp({ user, path: '/settings/audit-log' });

  await expectText('Lead changed', 'Rohan Mehta · Asha Kulkarni', 'Stage: New → Proposal');
});

test('the audit log shows a note as a note, not as an edit', async () => {
  const lead = await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001' });
  await user.post('notes', { recordType: 'lead', recordId: lead.id, body: 'Wants a demo' });

  await launchApp({ user, path: '/settings/audit-log' });

  await expectText('Note added', 'Wants a demo');
});
