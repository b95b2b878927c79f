import { screen } from '@testing-library/react-native';
import { addMember, createCompany, type ApiUser } from '../support/api-user';
import {
  delaySocket,
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openSocket,
  pressControl,
  runBesideApp,
  setSwitch,
} from '../support/app-driver';

let admin: ApiUser;

beforeEach(async () => {
  admin = await createCompany();
});

function postToSource({ url }: { url: string }, body: string) {
  return fetch(admin.apiUrl + new URL(url).pathname, { method: 'POST', body });
}

function createLead(fields = {}) {
  return admin.post('leads', { name: 'Rohan Mehta', phone: '9000000001', ...fields });
}

test("a lead posted to a webhook appears on the assigned agent's open list", async () => {
  const agent = await addMember(admin, 'agent');
  const source = await admin.post('lead-sources', { kind: 'webhook', assigneeIds: [agent.tokens.userId] });
  await launchApp({ user: agent, path: '/main' });
  await expectText(/No open leads/);

  await runBesideApp(postToSource(source, '{"name": "Mahesh Pawar", "phone": "9000000051"}'));

  await expectText('Mahesh Pawar', 'Webhook · 90000 00051');
});

test('a lead that arrives after the list has loaded, but before the socket opens, appears', async () => {
  const agent = await addMember(admin, 'agent');
  delaySocket();
  await launchApp({ user: agent, path: '/main' });
  await expectText(/No open leads/);
  await runBesideApp(createLead({ assigneeId: agent.tokens.userId }));

  openSocket();

  await expectText('Rohan Mehta');
});

test("a converted lead's note, follow-up and chat are in the customer's view", async () => {
  const lead = await createLead({ consentChannels: ['chat'], nextFollowUp: '2099-03-02T05:30:00Z' });
  await admin.post('notes', { recordType: 'lead', recordId: lead.id, body: 'Wants 8 laptops' });
  await admin.post('messages', { leadId: lead.id, channel: 'chat', body: 'Here is our price list' });
  await launchApp({ user: admin, path: `/leads/${lead.id}` });

  await pressControl('Convert to customer');
  await pressControl('Open customer');

  await pressControl('Notes', 'tab');
  await expectText('Wants 8 laptops');
  await pressControl('Tasks', 'tab');
  await expectText('Mon 2 Mar 2099, 11:00 am');
  await pressControl('Chats', 'tab');
  await expectText('Here is our price list');
});

test('an admin adds a source and chooses who takes its leads', async () => {
  const agent = await addMember(admin, 'agent');
  await launchApp({ user: admin, path: '/settings/integrations' });

  await pressControl('Add lead source');
  await pressControl(/^IndiaMART/);
  await expectText(/\/hooks\/leads\/\w+$/);
  await pressControl('Edit lead source');
  await pressControl('Vikram Joshi', 'checkbox');
  await pressControl('Save');

  await expectNoText('Edit lead source');
  await expectOnServer(
    () => admin.listItems('lead-sources'),
    [{ kind: 'indiamart', assigneeIds: [agent.tokens.userId] }],
  );
});

test("the enquiry form's questions are chosen and ordered", async () => {
  const field = await admin.post('custom-fields', { entity: 'lead', label: 'Budget', type: 'number' });
  const source = await admin.post('lead-sources', { kind: 'web_form' });
  await launchApp({ user: admin, path: `/settings/lead-sources/${source.id}/edit` });

  await setSwitch('Budget', true);
  await setSwitch('Email', false);
  await pressControl('Move Budget up');
  await pressControl('Save');

  await expectNoText('Edit lead source');
  await expectOnServer(() => admin.get(`lead-sources/${source.id}`), { formFields: [field.id, 'note'] });
});

test('a payload that cannot be read is shown', async () => {
  const source = await admin.post('lead-sources', { kind: 'webhook' });
  await postToSource(source, '{"name": "Mahesh');
  await expectOnServer(() => admin.get(`lead-sources/${source.id}`), { lastErrorCode: 'unreadable' });
  await launchApp({ user: admin, path: `/settings/lead-sources/${source.id}` });

  await pressControl('Received', 'tab');
  await pressControl(/^Could not be read/);

  await expectText('{"name": "Mahesh');
});

test('several leads are assigned at once', async () => {
  const agent = await addMember(admin, 'agent');
  await createLead();
  await createLead({ name: 'Priya Nair' });
  await launchApp({ user: admin, path: '/main' });
  await expectText('Priya Nair');

  await pressControl('Select several');
  await pressControl('Select all');
  await pressControl('Assign 2 leads');
  await pressControl('Vikram Joshi', 'radio');

  await expectOnServer(() => agent.listItems('leads'), [{ name: 'Priya Nair' }, { name: 'Rohan Mehta' }]);
});

test('moving a lead to Lost takes a reason', async () => {
  const lead = await createLead();
  await launchApp({ user: admin, path: `/leads/${lead.id}` });

  await pressControl('Lost', 'radio');
  await pressControl('Price too high', 'radio');
  await pressControl('Mark as lost');

  await expectOnServer(() => admin.get(`leads/${lead.id}`), { stage: 'lost', lostReason: 'Price too high' });
});

test("typing another lead's phone warns of the duplicate", async () => {
  await createLead();
  await launchApp({ user: admin, path: '/leads/new' });

  await fillFields({ Phone: '090000 00001' });

  await expectText('Rohan Mehta is already a lead with this number.');
});

test('a phone contact fills the form with the number that the user chooses', async () => {
  const { pickContact } = await launchApp({ user: admin, path: '/leads/new' });
  pickContact.mockResolvedValue({ name: 'Anil Kapoor', phones: ['+91-9000000077', '09000000078'], emails: [] });

  await pressControl('Fill from contacts');
  await pressControl('90000 00078', 'radio');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anil Kapoor');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('90000 00078');
});
