import { screen } from '@testing-library/react-native';
import { createCompany, generateEmail, PASSWORD } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pressControl,
} from '../support/app-driver';

async function issueServiceInvoice(customerStateCode: string) {
  const user = await createCompany();
  await user.post('customers', { name: 'Sahyadri Tools', phone: '9000000005', stateCode: customerStateCode });
  await launchApp({ user, path: '/invoices/new' });
  await pressControl('Choose customer');
  await pressControl(/Sahyadri Tools/);
  await pressControl('Add item');
  await fillFields({ Description: 'Service', 'Rate before GST': '1,000' });
  await pressControl('18%', 'radio');
  await pressControl('Save item');
  await expectText('₹1,180.00');
  await pressControl('Issue invoice');
  await expectText(/^INV\/\d\d-\d\d\/0001$/, 'Unpaid');
}

async function savePayment(amount: string) {
  await fillFields({ 'Amount received': amount });
  await pressControl('Save payment');
}

test('check 1: after sign-up with a company in state 27, Home shows zero cards, each with an add prompt', async () => {
  await launchApp();
  await pressControl('Create a free account');
  await fillFields({ 'Your name': 'Asha Kulkarni', Email: generateEmail(), Password: PASSWORD });
  await pressControl('Create account');
  await fillFields({ 'Business name': 'Kulkarni Associates' });
  await pressControl('State');
  await pressControl('Maharashtra (27)', 'radio');
  await pressControl('Start using Triveni');

  expect(await screen.findByLabelText('Open leads · 0 · Add your first lead')).toBeOnTheScreen();
  expect(screen.getByLabelText('To collect · ₹0 · Add your first invoice')).toBeOnTheScreen();
});

test('check 2: ₹1,000 at 18% within state 27 shows CGST 90, SGST 90 and a total of 1,180', async () => {
  await issueServiceInvoice('27');

  await expectText('CGST 9%', 'SGST 9%', '₹1,180.00');
  expect(screen.getAllByText('₹90.00')).toHaveLength(2);
});

test('check 3: the same invoice for a customer in state 29 shows IGST 180 and no CGST or SGST', async () => {
  await issueServiceInvoice('29');

  await expectText('IGST 18%', '₹180.00');
  await expectNoText(/[CS]GST/);
});

test('check 4: ₹500 makes a ₹1,180 invoice partial, ₹680 makes it paid, and another ₹1 is refused', async () => {
  const user = await createCompany();
  const invoice = await user.issueInvoice();
  await launchApp({ user, path: `/invoices/${invoice.id}` });

  await pressControl('Record payment');
  await savePayment('500');
  await expectText('Partly paid', '₹680.00');

  await pressControl('Record payment');
  await savePayment('680');
  await expectText('Paid', '₹1,180.00 received of ₹1,180.00');
  await expectNoText('Record payment');

  openPath(`/payments/new?invoiceId=${invoice.id}`);
  await savePayment('1');
  await expectText('This is more than the amount due.');
  await expectOnServer(() => user.listItems('payments'), [{ amount: '680.00' }, { amount: '500.00' }]);
});

test("check 10: converting a lead with a customer's phone links that customer and marks the lead won", async () => {
  const user = await createCompany();
  const customer = await user.post('customers', { name: 'Sunita Deshpande', phone: '098765 43210' });
  const lead = await user.post('leads', { name: 'Sunita D', phone: '+91-98765-43210' });
  await launchApp({ user, path: `/leads/${lead.id}` });

  await pressControl('Convert to customer');

  expect(await screen.findByRole('radio', { name: 'Won', checked: true })).toBeOnTheScreen();
  await pressControl('Open customer');
  expect(await screen.findByRole('heading', { name: 'Sunita Deshpande' })).toBeOnTheScreen();
  await expectOnServer(() => user.listItems('customers'), [{ id: customer.id }]);
});

test("a quotation starts from Home's add button", async () => {
  await launchApp({ user: await createCompany() });
  await pressControl('Add new');

  await pressControl('Quotation');

  await expectText('New quotation');
});
