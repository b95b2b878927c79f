import { waitFor } from '@testing-library/react-native';
import { read } from 'xlsx';
import { formatDate, getZonedDate } from '@/lib/dates';
import { createCompany, SERVICE_LINE } from '../support/api-user';
import { expectText, fillFields, launchApp, pickDate, pressControl } from '../support/app-driver';

async function exportWorkbook(path: string, buttonLabel: string) {
  const user = await createCompany();
  const customer = await user.post('customers', { name: '=1+1', phone: '9000000005', gstin: '29AAGCN5527P1ZQ' });
  const draft = await user.post('invoices', { customerId: customer.id, date: '2026-06-15', lines: [SERVICE_LINE] });
  await user.post(`invoices/${draft.id}/issue`);
  await user.post('payments', { invoiceId: draft.id, amount: '500', date: '2026-06-15', mode: 'upi' });
  const { files } = await launchApp({ user, path: `${path}?startDate=2026-06-01&endDate=2026-06-30` });
  await pressControl(buttonLabel);
  await waitFor(() => expect(files.shareContent).toHaveBeenCalled());
  return read(files.shareContent.mock.lastCall[0].content).Sheets;
}

test('an exported report keeps text as text, and dates and amounts as numbers', async () => {
  const sheets = await exportWorkbook('/books/payments', 'Excel');

  expect(sheets.Report).toMatchObject({
    A9: { t: 'n', w: '15-Jun-26' },
    B9: { t: 's', v: '=1+1' },
    H9: { t: 'n', v: 500 },
  });
});

test('the GSTR-1 workbook has the layout of the template', async () => {
  const sheets = await exportWorkbook('/books/gst', 'GSTR-1 workbook');

  expect(sheets['b2b,sez,de']).toMatchObject({
    L3: { v: 1000 },
    A4: { v: 'GSTIN/UIN of Recipient' },
    B5: { t: 's', v: '=1+1' },
    L5: { v: 1000, w: '1000' },
  });
});

test('a balance leads to its ledger and on to the source record', async () => {
  const user = await createCompany();
  await user.issueInvoice();
  await launchApp({ user, path: '/books/balance-sheet' });

  await pressControl(/^Receivables/);
  await pressControl(/^Invoice ·/);

  await expectText('Record payment');
});

test('opening balances put their difference in opening equity', async () => {
  await launchApp({ user: await createCompany(), path: '/journals/new?kind=opening' });

  await pressControl('Remove');
  await fillFields({ Amount: '5000' });
  await pressControl('Save');

  await expectText('₹5,000 Dr', '₹5,000 Cr');
});

test('the lock date is set from the Books screen', async () => {
  await launchApp({ user: await createCompany(), path: '/books' });

  await pressControl(/^Lock the books/);
  await pickDate('Locked through', '2025-03-31');
  await pressControl('Save');

  await expectText('Locked through 31 Mar 2025');
});

test('the balance sheet opens as of today', async () => {
  await launchApp({ user: await createCompany(), path: '/books/balance-sheet' });

  await expectText(`As of ${formatDate(getZonedDate(new Date(), 'Asia/Kolkata'))}`);
});

test('a ledger names a refunded security deposit and opens it', async () => {
  const user = await createCompany();
  const { customerId, date } = await user.issueInvoice();
  const deposit = await user.post('advances', { customerId, date, kind: 'deposit', amount: '500', mode: 'upi' });
  await user.post(`advances/${deposit.id}/refund`, { date, amount: '200', mode: 'upi' });
  await launchApp({ user, path: '/books/ledger' });

  await pressControl(/^Deposit refunded/);

  await expectText('Still held', '₹300.00');
});

test('a customer with dues opens their statement', async () => {
  const user = await createCompany();
  await user.issueInvoice();
  await launchApp({ user, path: '/dues' });

  await pressControl('Sunita Deshpande · Not yet due · ₹1,180');

  await expectText('Closing balance');
});

test('the dues are printed from the header', async () => {
  const user = await createCompany();
  await user.issueInvoice();
  const { sharePdf } = await launchApp({ user, path: '/dues' });

  await pressControl('Export');
  await pressControl('PDF');

  await waitFor(() => expect(sharePdf.mock.lastCall[0].html).toContain('Sunita Deshpande'));
});
