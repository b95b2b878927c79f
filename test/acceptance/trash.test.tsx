import { createCompany, type ApiUser } from '../support/api-user';
import { expectOnServer, expectText, launchApp, pressControl } from '../support/app-driver';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
});

test('Undo brings back a deleted lead', async () => {
  await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001' });
  await launchApp({ user, path: '/leads' });
  await pressControl(/Rohan Mehta/);
  await pressControl('More actions');
  await pressControl('Delete');
  await expectText(/No open leads/);

  await pressControl('Undo');

  await expectText('Rohan Mehta');
});

test('a deleted customer is restored from Trash', async () => {
  const customer = await user.post('customers', { name: 'Sunita Deshpande', phone: '9000000005' });
  await user.request('DELETE', `customers/${customer.id}`);
  await launchApp({ user, path: '/settings/trash' });

  await pressControl('Restore');

  await expectOnServer(() => user.listItems('customers'), [{ id: customer.id }]);
});

test('deleting a customer with dues is refused with the reason', async () => {
  const { customerId } = await user.issueInvoice();
  await launchApp({ user, path: `/customers/${customerId}` });

  await pressControl('More actions');
  await pressControl('Delete');

  await expectText('This customer still owes you money, so they cannot be deleted.');
});
