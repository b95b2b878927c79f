import { screen, waitFor } from '@testing-library/react-native';
import { client } from '@/api/generated/client.gen';
import { addMember, createCompany, generateEmail, PASSWORD, type ApiUser } from '../support/api-user';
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
  setSwitch,
} from '../support/app-driver';

let admin: ApiUser;

beforeEach(async () => {
  admin = await createCompany();
});

async function switchToNewCompany() {
  await pressControl('Home', 'tab');
  await pressControl(/Switch company/);
  await pressControl('New company');
  await fillFields({ 'Business name': 'Goa Branch', 'GSTIN (optional)': '29AAGCN5527P1ZQ' });
  await pressControl('Create company');
  await screen.findByRole('button', { name: /Switch company · Goa Branch/ });
}

test('check 11: an agent who opens Leads sees only the leads assigned to them', async () => {
  const agent = await addMember(admin, 'agent');
  await admin.post('leads', { name: 'Assigned Lead', phone: '9000000001', assigneeId: agent.tokens.userId });
  await admin.post('leads', { name: 'Other Lead', phone: '9000000002' });
  await launchApp({ user: agent });

  await pressControl('Leads', 'tab');

  await expectText('Assigned Lead', '1 open · ₹0');
  await expectNoText('Other Lead');
});

test("a response that arrives after a company switch shows none of the previous company's rows", async () => {
  await admin.post('customers', { name: 'Sunita Deshpande', phone: '9000000005' });
  await launchApp({ user: admin });
  const heldResponses: (() => void)[] = [];
  client.getConfig().axios!.interceptors.response.use(async (response) => {
    if (response.config.url?.includes(`${admin.companyId}/customers?`))
      await new Promise<void>((release) => heldResponses.push(release));
    return response;
  });
  await pressControl('Customers', 'tab');
  await waitFor(() => expect(heldResponses).not.toEqual([]));
  await switchToNewCompany();
  await pressControl('Customers', 'tab');

  heldResponses.forEach((release) => release());

  await expectText(/Keep every customer/);
  await expectNoText('Sunita Deshpande');
});

test('an invitation without an address is shared as a link', async () => {
  const { shareText } = await launchApp({ user: admin, path: '/settings/team' });

  await pressControl('Invite a member');
  await pressControl('Share link');

  await expectText('Shared link');
  expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/Kulkarni Associates.*\/join\/[A-Z2-7]{16}/));
});

test('a new user who opens an invitation link joins after signing up', async () => {
  const { code } = await admin.post('invitations', { role: 'agent' });
  await launchApp({ path: `/join?code=${code}` });

  await fillFields({ 'Your name': 'Vikram Joshi', Email: generateEmail(), Password: PASSWORD });
  await pressControl('Create account');
  await pressControl('Accept invitation');

  await expectText('Kulkarni Associates', 'Add your first lead');
});

test('an existing user who opens an invitation link switches to that company', async () => {
  const { code } = await admin.post('invitations', { role: 'support' });
  await launchApp({ user: await createCompany({ name: 'Own Company' }) });

  openPath(`/join?code=${code}`);
  await pressControl('Accept invitation');

  await expectText('Kulkarni Associates');
});

test('deactivating a member hands their open leads to another', async () => {
  const agent = await addMember(admin, 'agent');
  await agent.post('leads', { name: 'Rohan Mehta', phone: '9000000001' });
  await launchApp({ user: admin, path: '/settings/team' });

  await pressControl(/Vikram Joshi/);
  await setSwitch('Active', false);
  await pressControl(/Give their open work to/);
  await pressControl('Asha Kulkarni', 'radio');
  await pressControl('Save');

  await expectText('Deactivated');
  await expectOnServer(() => admin.listItems('leads'), [{ assigneeName: 'Asha Kulkarni' }]);
});

test('a role change removes the records that the member may no longer see from the phone', async () => {
  const manager = await addMember(admin, 'manager');
  await admin.post('leads', { name: 'Rohan Mehta', phone: '9000000001' });
  const [, membership] = await admin.listItems('members');
  const services = await launchApp({ user: manager, path: '/leads' });
  await expectText('Rohan Mehta');
  await runBesideApp(admin.request('PATCH', `members/${membership.id}`, { role: 'agent' }));
  await restartApp(services, { path: '/more' });
  await expectText('Kulkarni Associates · Agent');

  setAirplaneMode(true);
  await restartApp(services, { path: '/leads' });

  await expectText('You’re offline');
  await expectNoText('Rohan Mehta');
});

test('a support member sees an invoice without the actions that the role lacks', async () => {
  const invoice = await admin.issueInvoice();
  await launchApp({ user: await addMember(admin, 'support'), path: `/invoices/${invoice.id}` });

  await pressControl('More actions');

  await expectText('Customer');
  await expectNoText(/Record payment|Cancel invoice|Add a file/);
});
