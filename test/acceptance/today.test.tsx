import { waitFor } from '@testing-library/react-native';
import { client } from '@/api/generated/client.gen';
import { createCompany, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  pressControl,
  runBesideApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app-driver';
import { pressSignOut } from '../support/flows';
import { addPolicy, createAgency, getRelativeDate } from '../support/insurance';

const PAST_TIME = '2020-03-02T05:30:00Z';
const FUTURE_TIME = '2099-03-02T05:30:00Z';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
});

function createLead(nextFollowUp?: string) {
  return user.post('leads', { name: 'Rohan Mehta', phone: '9000000001', nextFollowUp });
}

test('two taps after a call store its outcome and move the follow-up, also offline', async () => {
  const lead = await createLead(PAST_TIME);
  await launchApp({ user, path: '/today' });
  await expectText('Follow-up was due on 2 Mar 2020');
  await waitUntilStored('nextFollowUp');
  setAirplaneMode(true);
  await pressControl('Call Rohan Mehta');

  await pressControl('Call back', 'radio');
  await pressControl('Save call');

  await expectText('Follow up tomorrow, 11:00 am');
  await expectNoText(/was due/);
  setAirplaneMode(false);
  await expectOnServer(
    () => user.listItems(`notes?recordType=lead&recordId=${lead.id}`),
    [{ callOutcome: 'call_back' }],
  );
  await expectOnServer(() => user.get(`leads/${lead.id}`), { stage: 'contacted' });
});

test('a call about a due invoice creates a follow-up task', async () => {
  const invoice = await user.issueInvoice();
  await launchApp({ user, path: `/invoices/${invoice.id}` });
  await pressControl('More actions');
  await pressControl('Call');

  await pressControl('Will pay', 'radio');
  await pressControl('Save call');

  await expectOnServer(
    () => user.listItems('tasks'),
    [{ title: 'Call Sunita Deshpande', recordId: invoice.id, isFollowUp: true }],
  );
});

test("a task is completed from Home's Today card", async () => {
  const task = await user.post('tasks', { title: 'Send the contract', dueAt: PAST_TIME });
  await launchApp({ user });

  await pressControl('Mark as done: Send the contract');

  await expectText('You are all caught up');
  await expectOnServer(() => user.get(`tasks/${task.id}`), { status: 'done' });
});

test('a follow-up set offline is scheduled on the phone', async () => {
  const lead = await createLead();
  const { reminders } = await launchApp({ user, path: `/leads/${lead.id}` });
  await pressControl('Follow-up');
  setAirplaneMode(true);

  await pressControl('Tomorrow', 'radio');
  await pressControl('Save');

  await waitFor(() =>
    expect(reminders.listScheduled()).toMatchObject([
      { title: 'Time to follow up', body: 'Rohan Mehta', data: { recordId: lead.id } },
    ]),
  );
});

test('the phone reports its schedule, so that the server sends it no push', async () => {
  const lead = await createLead(FUTURE_TIME);
  const sendPut = jest.spyOn(client, 'put');

  await launchApp({ user });

  const body = { reminders: [{ recordId: lead.id, remindAt: FUTURE_TIME }] };
  await waitFor(() =>
    expect(sendPut).toHaveBeenCalledWith(expect.objectContaining({ url: '/me/device-reminders', body })),
  );
  expect(await runBesideApp(sendPut.mock.results.at(-1)!.value)).toMatchObject({ status: 204 });
});

test('completing a task offline cancels its reminder', async () => {
  await user.post('tasks', { title: 'Send the contract', dueAt: FUTURE_TIME, remindAt: FUTURE_TIME });
  const { reminders } = await launchApp({ user, path: '/tasks' });
  await expectText('Send the contract');
  await waitFor(() => expect(reminders.listScheduled()).toHaveLength(1));
  setAirplaneMode(true);

  await pressControl('Mark as done: Send the contract', 'checkbox');

  await waitFor(() => expect(reminders.listScheduled()).toEqual([]));
});

test("signing out cancels the phone's reminders", async () => {
  await createLead(FUTURE_TIME);
  const { reminders } = await launchApp({ user });
  await waitFor(() => expect(reminders.listScheduled()).toHaveLength(1));

  await pressSignOut();

  await waitFor(() => expect(reminders.listScheduled()).toEqual([]));
});

test('search opens a customer from part of their phone number', async () => {
  await user.post('customers', { name: 'Sunita Deshpande', phone: '9876543210' });
  await launchApp({ user });

  await pressControl('Search');
  await fillFields({ 'Name, phone or any number': '765 43' });
  await pressControl('Sunita Deshpande · 98765 43210');

  await expectText('New invoice');
});

test('offline, search finds the records on the phone', async () => {
  await createLead();
  await launchApp({ user, path: '/search' });
  await waitUntilStored('Rohan Mehta');
  setAirplaneMode(true);

  await fillFields({ 'Name, phone or any number': 'MEHTA' });

  await expectText('Rohan Mehta');
});

test('offline, search finds a claim that is on the phone', async () => {
  const agency = await createAgency();
  const { id: policyId } = await addPolicy(agency);
  await agency.post('claims', { policyId, claimNo: 'CLM-20931', date: getRelativeDate(-1), amount: '20000' });
  await launchApp({ user: agency, path: '/more' });
  await pressControl('Claims');
  await waitUntilStored('CLM-20931');
  setAirplaneMode(true);
  await pressControl('Back');
  await pressControl('Home', 'tab');
  await pressControl('Search');

  await fillFields({ 'Name, phone or any number': 'clm20931' });

  await expectText('CLM-20931');
});
