import { screen } from '@testing-library/react-native';
import { createCompany, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pressControl,
  restartApp,
  runBesideApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app-driver';
import { pressSignOut } from '../support/flows';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
});

async function addExpenseOffline() {
  const services = await launchApp({ user, path: '/expenses' });
  await expectText(/No expenses this month/);
  setAirplaneMode(true);
  await pressControl('Add expense');
  await fillFields({ 'Amount paid': '640', Note: 'Client visit' });
  await pressControl('Travel', 'radio');
  await pressControl('Save expense');
  await expectText('Client visit', 'Pending sync');
  return services;
}

test('check 12: an expense created in airplane mode has a pending-sync badge and syncs after reconnecting', async () => {
  await addExpenseOffline();
  await expectText('You’re offline. 1 change will sync later.');
  await expectOnServer(() => user.listItems('expenses'), []);

  setAirplaneMode(false);

  await expectNoText('Pending sync');
  await expectOnServer(() => user.listItems('expenses'), [{ category: 'travel', amount: '640.00' }]);
  expect(screen.getAllByText('Client visit')).toHaveLength(1);
});

test('a pending expense is still listed after a restart', async () => {
  const services = await addExpenseOffline();

  await restartApp(services, { path: '/expenses' });

  await expectText('Client visit', 'Pending sync');
});

test('a pending expense counts in the total', async () => {
  await addExpenseOffline();

  await expectText('This month · ₹640');
});

test('a pending expense can be discarded', async () => {
  await addExpenseOffline();
  await pressControl(/You’re offline/);

  await pressControl('Discard');
  await pressControl('Discard change');

  await expectText('Everything on this phone has synced.');
});

test('signing out with an unsynced change asks first', async () => {
  await addExpenseOffline();

  await pressSignOut();

  await expectText('1 change has not synced', 'Sign out anyway');
});

test('a cold start without a network opens a lead that was never opened before', async () => {
  await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001', note: 'Wants 4 laptops' });
  const services = await launchApp({ user });
  await waitUntilStored('Rohan Mehta');
  setAirplaneMode(true);

  await restartApp(services);
  await pressControl('Leads', 'tab');
  await pressControl(/Rohan Mehta/);

  await expectText('Wants 4 laptops');
});

test('a cold start without a network searches customers by phone', async () => {
  await user.post('customers', { name: 'Sunita Deshpande', phone: '9876543210' });
  await user.post('customers', { name: 'Anand Gokhale', phone: '9000000001' });
  const services = await launchApp({ user });
  await waitUntilStored('Sunita Deshpande');
  setAirplaneMode(true);
  await restartApp(services, { path: '/customers' });
  await expectText('Anand Gokhale');

  await fillFields({ 'Name or phone': '98765 43' });

  await expectNoText('Anand Gokhale');
  await expectText('Sunita Deshpande');
});

test('a customer created offline is used at once in an offline draft', async () => {
  await launchApp({ user });
  await expectText('Add your first invoice');
  setAirplaneMode(true);
  openPath('/invoices/new');
  await pressControl('Choose customer');
  await pressControl('New customer');
  await fillFields({ Name: 'Nimbus Labs', Phone: '9000000007', 'GSTIN (optional)': '29AAGCN5527P1ZQ' });
  await pressControl('Save customer');
  await expectText('Registered for GST');
  await pressControl('Add item');
  await fillFields({ Description: 'Service', 'Rate before GST': '1000' });
  await pressControl('Save item');
  await expectText('IGST 18%');
  await pressControl('Save draft');
  await expectText('Draft invoice', 'Pending sync');

  setAirplaneMode(false);

  await expectOnServer(() => user.listItems('invoices'), [{ customerName: 'Nimbus Labs', igst: '180.00' }]);
});

test('issuing is disabled offline and says why', async () => {
  await launchApp({ user, path: '/invoices/new' });

  setAirplaneMode(true);

  expect(await screen.findByRole('button', { name: 'Issue invoice · needs internet' })).toBeDisabled();
});

test('an offline payment that the server refuses can be corrected from the Sync screen', async () => {
  const invoice = await user.issueInvoice();
  await launchApp({ user, path: `/invoices/${invoice.id}` });
  await pressControl('Record payment');
  setAirplaneMode(true);
  await fillFields({ Reference: 'UTR 77' });
  await pressControl('Save payment');
  await expectText('Pending sync');
  await runBesideApp(user.post('payments', { invoiceId: invoice.id, amount: '500', date: invoice.date, mode: 'cash' }));
  setAirplaneMode(false);

  await pressControl('1 change needs attention');
  await expectText('This is more than the amount due.');
  await pressControl('Edit');
  await fillFields({ 'Amount received': '680' });
  await pressControl('Save payment');

  await expectText('Everything on this phone has synced.');
  await expectOnServer(() => user.listItems('payments'), [{ amount: '680.00', ref: 'UTR 77' }, { amount: '500.00' }]);
});
