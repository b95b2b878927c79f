import { act, screen, waitFor } from '@testing-library/react-native';
import { addMember, createCompany, type ApiUser } from '../support/api-user';
import { expectOnServer, expectText, launchApp, pressControl, runBesideApp, setSwitch } from '../support/app-driver';
import { waitForMessage } from '../support/dev-inbox';

let admin: ApiUser;

beforeEach(async () => {
  admin = await createCompany();
});

test('a notification opens its lead and becomes read', async () => {
  const agent = await addMember(admin, 'agent');
  await admin.post('leads', { name: 'Rohan Mehta', phone: '9000000001', assigneeId: agent.tokens.userId });
  await launchApp({ user: agent });

  await pressControl('Notifications · 1 unread');
  await pressControl(/New lead for you/);

  await expectText('Convert to customer');
  await expectOnServer(() => agent.get('notifications/unread-count'), { count: 0 });
});

test('a tapped push switches to its company and opens its record', async () => {
  const { company } = await admin.post('/workspaces', { name: 'Goa Branch', stateCode: '30', modes: ['sales'] });
  const lead = await admin.post(`/companies/${company.id}/leads`, { name: 'Goa Lead', phone: '9000000001' });
  const { push } = await launchApp({ user: admin });
  const [openNotification] = push.addOpenListener.mock.lastCall!;

  act(() => openNotification({ companyId: company.id, kind: 'lead_assigned', recordType: 'lead', recordId: lead.id }));

  await expectText('Goa Lead');
});

test('the device token reaches the push gateway', async () => {
  await launchApp({ user: admin });

  expect((await waitForMessage(admin.tokens.userId)).body).toBe('Device registered');
});

test('a kind of notification is switched off', async () => {
  await launchApp({ user: admin, path: '/settings/notifications' });

  await setSwitch('New message', false);

  await expectOnServer(() => admin.get('notification-preferences'), { mutedKinds: ['message_received'] });
});

test('support staff are offered no switch for leads', async () => {
  await launchApp({ user: await addMember(admin, 'support'), path: '/settings/notifications' });

  await expectText('Ticket for you');

  expect(screen.queryByText('New lead for you')).toBeNull();
});

test.each([
  ['moved', { nextFollowUp: '2099-03-09T10:30:00Z' }, /^This reminder was moved: .*9 Mar 2099, 4:00 pm$/],
  ['unassigned', { assigneeId: null }, 'This reminder no longer applies to you.'],
])('a tapped reminder says that a colleague has %s its lead', async (_description, changes, expectedText) => {
  const agent = await addMember(admin, 'agent');
  const lead = await agent.post('leads', { name: 'Rohan', phone: '9000000001', nextFollowUp: '2099-03-02T05:30:00Z' });
  const { push, reminders } = await launchApp({ user: agent });
  await waitFor(() => expect(reminders.listScheduled()).toHaveLength(1));
  const [reminder] = reminders.listScheduled();
  await runBesideApp(admin.request('PATCH', `leads/${lead.id}`, changes));
  const [openNotification] = push.addOpenListener.mock.lastCall!;

  act(() => openNotification(reminder!.data));

  await expectText(expectedText);
});
