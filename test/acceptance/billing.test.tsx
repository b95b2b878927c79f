import { waitFor } from '@testing-library/react-native';
import { createCompany, SERVICE_LINE } from '../support/api-user';
import { expectNoText, expectOnServer, expectText, fillFields, launchApp, pressControl } from '../support/app-driver';

test("a lead's quotation is issued and converted to an invoice", async () => {
  const user = await createCompany();
  const lead = await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001' });
  await launchApp({ user, path: `/leads/${lead.id}` });

  await pressControl('New quotation');
  await pressControl('Add item');
  await fillFields({ Description: 'Service', 'Rate before GST': '1000' });
  await pressControl('Save item');
  await expectText('₹1,180.00');
  await pressControl('Issue quotation');
  await pressControl('Convert to invoice');

  await expectText('Draft invoice');
  await expectOnServer(() => user.get(`leads/${lead.id}`), { stage: 'won' });
});

test('an item billed before fills the line', async () => {
  const user = await createCompany();
  await user.issueInvoice();
  await launchApp({ user, path: '/invoices/new' });

  await pressControl('Add item');
  await pressControl('Service', 'radio');
  await pressControl('Save item');

  await expectText('₹1,180.00');
});

test('a duplicate is saved as a new draft', async () => {
  const user = await createCompany();
  await launchApp({ user, path: `/invoices/${(await user.issueInvoice()).id}/duplicate` });

  await pressControl('Save draft');

  await expectText('Draft invoice');
  await expectOnServer(() => user.listItems('invoices'), [{ status: 'draft', total: '1180.00' }, { status: 'issued' }]);
});

test('the preview shows the unsaved form as a document', async () => {
  const user = await createCompany();
  await launchApp({ user, path: `/invoices/${(await user.issueInvoice()).id}/duplicate` });

  await pressControl('Preview');

  await expectText('Draft invoice', 'Kulkarni Associates', 'GSTIN 27AAKFK4821M1ZY');
});

test('TDS is deducted from the suggested payment', async () => {
  const user = await createCompany();
  await launchApp({ user, path: `/payments/new?invoiceId=${(await user.issueInvoice()).id}` });

  await pressControl('Did the customer deduct TDS?');
  await fillFields({ 'TDS deducted': '100' });
  await pressControl('Save payment');

  await expectOnServer(() => user.listItems('payments'), [{ amount: '1080.00', tdsAmount: '100.00' }]);
});

test('a listed payment states its TDS', async () => {
  const user = await createCompany();
  const { id, date } = await user.issueInvoice();
  await user.post('payments', { invoiceId: id, amount: '1080', tdsAmount: '100', date, mode: 'upi' });

  await launchApp({ user, path: '/payments' });

  await expectText(/\+ ₹100 TDS/);
});

test('an invoice with a payment offers no cancellation', async () => {
  const user = await createCompany();
  const { id, date } = await user.issueInvoice();
  await user.post('payments', { invoiceId: id, amount: '500', date, mode: 'upi' });
  await launchApp({ user, path: `/invoices/${id}` });

  await pressControl('More actions');

  await expectText('Credit note');
  await expectNoText('Cancel invoice');
});

test("PDF prints the server's document", async () => {
  const user = await createCompany();
  const { sharePdf } = await launchApp({ user, path: `/invoices/${(await user.issueInvoice()).id}` });

  await pressControl('PDF');

  await waitFor(() => expect(sharePdf.mock.lastCall[0].html).toContain('Tax Invoice'));
});

test('a reminder carries the public link', async () => {
  const user = await createCompany();
  await launchApp({ user, path: `/invoices/${(await user.issueInvoice()).id}` });

  await pressControl('Remind');

  await expectText(/₹1,180 is pending.*\/d\/[\w-]+$/);
});

test('a credit note credits part of a line', async () => {
  const user = await createCompany();
  const invoice = await user.issueInvoice();
  await launchApp({ user, path: `/credit-notes/new?invoiceId=${invoice.id}` });

  await fillFields({ 'Quantity returned': '0.25' });
  await pressControl('Issue credit note');

  await expectText(/^CN\//);
  await expectOnServer(() => user.get(`invoices/${invoice.id}`), { amountDue: '885.00' });
});

test.each([
  ['1001', 'This is more than what is left to credit.'],
  ['abc', 'Enter an amount like 1,250 or 99.50.'],
  ['', 'Enter an amount like 1,250 or 99.50.'],
])('a credit of "%s" is refused beside its field', async (amount, expectedMessage) => {
  const user = await createCompany();
  await launchApp({ user, path: `/credit-notes/new?invoiceId=${(await user.issueInvoice()).id}` });

  await fillFields({ 'Credit before GST': amount });
  await pressControl('Issue credit note');

  await expectText(expectedMessage);
});

test("an invoice offers the customer's advance", async () => {
  const user = await createCompany();
  const { id, customerId, date } = await user.issueInvoice();
  await user.post('advances', { customerId, date, amount: '500', mode: 'upi' });
  await launchApp({ user, path: `/invoices/${id}` });

  await pressControl('Apply');
  await expectText('Apply to invoice');
  await pressControl('Apply');

  await expectText('Partly paid', '₹680.00');
});

test("a full credit's preview includes the invoice's round-off", async () => {
  const user = await createCompany();
  await user.request('PATCH', '', { roundsTotal: true });
  const customer = await user.post('customers', { name: 'Sunita Deshpande', phone: '9000000005' });
  const draft = await user.post('invoices', { customerId: customer.id, lines: [{ ...SERVICE_LINE, rate: '100.50' }] });
  await user.post(`invoices/${draft.id}/issue`);
  await launchApp({ user, path: `/credit-notes/new?invoiceId=${draft.id}` });

  await pressControl('Credit all');

  await expectText('Round-off', '₹119.00');
});

test('the challan series is raised in the invoice settings', async () => {
  const user = await createCompany({ modes: ['rental'] });
  await launchApp({ user, path: '/settings/invoicing' });

  await fillFields({ 'Next challan': '42' });
  await pressControl('Save');

  await expectOnServer(() => user.get(''), { nextChallanNo: 42, nextInvoiceNo: 1 });
});

test("an invoice's progress is measured against its total after credit notes", async () => {
  const user = await createCompany();
  const { id, date } = await user.issueInvoice();
  await user.post('payments', { invoiceId: id, amount: '100', date, mode: 'upi' });
  await user.post('credit-notes', { invoiceId: id, lines: [{ lineIndex: 0, amount: '500' }] });

  await launchApp({ user, path: `/invoices/${id}` });

  await expectText('₹100.00 received of ₹590.00 after credits');
});
