import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCompany, SERVICE_LINE, type ApiUser } from '../support/api-user';
import {
  delaySocket,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pickDate,
  pressControl,
  runBesideApp,
} from '../support/app-driver';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
});

test.each([
  [
    '/customers/new',
    'Save customer',
    'GSTIN (optional)',
    '27AAKFK4821M1Z0',
    'This GSTIN is not valid. Check all 15 characters.',
  ],
  ['/leads/new', 'Save lead', 'Phone', '98765', 'Enter a 10-digit number, or start with + and the country code.'],
  ['/expenses/new', 'Save expense', 'Amount paid', '12,5', 'Enter an amount like 1,250 or 99.50.'],
])('%s shows a bad value inline and keeps it', async (path, submitLabel, fieldLabel, value, expectedMessage) => {
  await launchApp({ user, path });

  await fillFields({ [fieldLabel]: value });
  await pressControl(submitLabel);

  await expectText(expectedMessage);
  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(value);
});

test('an invoice line shows a bad rate inline and keeps the typed values', async () => {
  await launchApp({ user, path: '/invoices/new' });
  await pressControl('Add item');

  await fillFields({ Description: 'Service', 'Rate before GST': '10.005' });
  await pressControl('Save item');

  await expectText('Enter an amount like 1,250 or 99.50.');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Service');
});

test('typing in a sheet does not remount its submit button', async () => {
  await launchApp({ user, path: '/invoices/new' });
  await pressControl('Add item');
  await expectText('Save item');
  const submitButton = screen.getByRole('button', { name: 'Save item' });

  await fillFields({ Description: 'Service' });

  expect(submitButton).toBeOnTheScreen();
});

test("the server's refusal shows in the form and keeps the typed values", async () => {
  delaySocket();
  const invoice = await user.issueInvoice();
  await launchApp({ user, path: `/payments/new?invoiceId=${invoice.id}` });
  await fillFields({ 'Amount received': '1000' });
  await runBesideApp(user.post(`invoices/${invoice.id}/cancel`));

  await pressControl('Save payment');

  await expectText('This invoice is a draft or has been cancelled.');
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('1000');
});

test('pressing Save twice creates one record', async () => {
  await launchApp({ user, path: '/leads/new' });
  await fillFields({ Name: 'Rohan Mehta', Phone: '9000000001' });

  const saveButton = screen.getByRole('button', { name: 'Save lead' });
  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await expectText('Convert to customer');
  await expectOnServer(() => user.listItems('leads'), [{ name: 'Rohan Mehta' }]);
});

test("an edit keeps another person's change to a different field", async () => {
  const customer = await user.post('customers', { name: 'Sunita', phone: '9000000005' });
  await launchApp({ user, path: `/customers/${customer.id}/edit` });
  await fillFields({ City: 'Pune' });
  await runBesideApp(user.request('PATCH', `customers/${customer.id}`, { name: 'Sunita Deshpande' }));

  await pressControl('Save customer');

  await expectOnServer(() => user.get(`customers/${customer.id}`), { name: 'Sunita Deshpande', city: 'Pune' });
});

test('leaving a form with typed values asks first', async () => {
  await launchApp({ user });
  openPath('/leads/new');
  await fillFields({ Name: 'Rohan' });

  await pressControl('Back');
  await expectText('Discard your changes?');
  await pressControl('Discard');

  await expectText('Add your first lead');
});

test("a follow-up is scheduled in the company's time zone", async () => {
  const lead = await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001' });
  await launchApp({ user, path: `/leads/${lead.id}/edit` });

  await pickDate('Next follow-up', '2030-01-11');
  await pickDate(/^Time/, '16:00');
  await pressControl('Save lead');

  await expectOnServer(() => user.get(`leads/${lead.id}`), { nextFollowUp: '2030-01-11T10:30:00Z' });
});

test("editing a draft's line changes its total", async () => {
  const customer = await user.post('customers', { name: 'Sunita', phone: '9000000005' });
  const draft = await user.post('invoices', { customerId: customer.id, lines: [SERVICE_LINE] });
  await launchApp({ user, path: `/invoices/${draft.id}/edit` });

  await pressControl(/^Service/);
  await fillFields({ Quantity: '2' });
  await pressControl('Save item');
  await expectText('₹2,360.00');
  await pressControl('Save draft');

  await expectOnServer(() => user.get(`invoices/${draft.id}`), { status: 'draft', total: '2360.00' });
});

test('an invoice is cancelled after a confirmation', async () => {
  const invoice = await user.issueInvoice();
  await launchApp({ user, path: `/invoices/${invoice.id}` });

  await pressControl('More actions');
  await pressControl('Cancel invoice');
  await expectText(`Cancel ${invoice.number}?`);
  await pressControl('Cancel invoice');

  await expectText('Cancelled');
});

test('an open sheet hides the screen from a screen reader', async () => {
  await launchApp({ user, path: '/invoices/new' });

  await pressControl('Add item');

  await expectText('Save item');
  expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
});
