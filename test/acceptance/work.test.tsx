import { screen } from '@testing-library/react-native';
import { addMember, createCompany, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  pickDate,
  pressControl,
  setAirplaneMode,
} from '../support/app-driver';
import { simulateInbound } from '../support/dev-inbox';

let user: ApiUser;
let customerId: string;

beforeEach(async () => {
  user = await createCompany({ modes: ['sales', 'insurance'] });
  customerId = (await user.post('customers', { name: 'Sahyadri Tools', phone: '9000000005' })).id;
});

/** Waits for the form to close, so that its navigation cannot reach the next test. */
async function submitForm(label: string) {
  await pressControl(label);
  await expectNoText(label);
}

test('a task is saved with its reminder and linked record', async () => {
  await launchApp({ user, path: '/tasks/new' });

  await fillFields({ Title: 'Send the contract' });
  await pickDate('Due', '2099-03-02');
  await pressControl('1 hour before', 'radio');
  await pressControl('Linked to');
  await fillFields({ 'Name, phone or any number': 'sahyadri' });
  await pressControl(/^Sahyadri Tools/);
  await submitForm('Save task');

  await expectOnServer(
    () => user.listItems('tasks'),
    [{ dueAt: '2099-03-02T05:30:00Z', remindAt: '2099-03-02T04:30:00Z', recordId: customerId }],
  );
});

test('a new task without a due date opens from its confirmation', async () => {
  await launchApp({ user, path: '/tasks/new' });
  await fillFields({ Title: 'Send the contract' });
  await submitForm('Save task');

  await pressControl('View');

  await expectText('Send the contract', 'Mark as done');
});

test("moving a task's due date moves its reminder", async () => {
  const task = await user.post('tasks', {
    title: 'Survey',
    dueAt: '2099-03-02T05:30:00Z',
    remindAt: '2099-03-01T05:30:00Z',
  });
  await launchApp({ user, path: `/tasks/${task.id}/edit` });

  await pickDate(/^Due/, '2099-03-10');
  await submitForm('Save task');

  await expectOnServer(() => user.get(`tasks/${task.id}`), { remindAt: '2099-03-09T05:30:00Z' });
});

test("completing a task advances its project's progress", async () => {
  const project = await user.post('projects', { name: 'Office set-up' });
  await user.post('tasks', { title: 'Survey', projectId: project.id });
  await user.post('tasks', { title: 'Install', projectId: project.id });
  await launchApp({ user, path: `/projects/${project.id}` });

  await pressControl('Mark as done: Survey', 'checkbox');

  await expectText('1 of 2 done');
});

test('a ticket and its comment written offline sync later', async () => {
  await launchApp({ user, path: `/tickets/new?customerId=${customerId}` });
  await expectText('Sahyadri Tools');
  setAirplaneMode(true);

  await fillFields({ Subject: 'Printer jams' });
  await submitForm('Save ticket');
  await pressControl('Add comment');
  await fillFields({ Comment: 'Engineer visits at 4' });
  await pressControl('Save');
  await expectText('You’re offline. 2 changes will sync later.');
  setAirplaneMode(false);

  await expectText('TKT-0001');
  await expectOnServer(
    async () => user.listItems(`notes?recordType=ticket&recordId=${await user.findId('tickets')}`),
    [{ body: 'Engineer visits at 4' }],
  );
});

test("a ticket from a chat starts with the customer's last message", async () => {
  const body = 'Battery stops at 50% & the lid is loose';
  await simulateInbound(user, '+919000000005', body);
  await launchApp({ user, path: `/chats/customer/${customerId}` });
  await expectText(body);

  await pressControl('More actions');
  await pressControl('New ticket');
  await submitForm('Save ticket');

  await expectOnServer(() => user.listItems('tickets'), [{ customerId, subject: body }]);
});

test("a ticket is linked to one of the customer's policies", async () => {
  const policy = await user.post('policies', {
    customerId,
    type: 'health',
    insurer: 'Star Health',
    policyNo: 'P-77',
    startDate: '2026-01-01',
    endDate: '2026-12-31',
    premium: '9000',
    commissionPct: '10',
  });
  const ticket = await user.post('tickets', { customerId, subject: 'Wrong address' });
  await launchApp({ user, path: `/tickets/${ticket.id}/edit` });

  await pressControl('Linked to');
  await pressControl(/^P-77/, 'radio');
  await submitForm('Save ticket');

  await expectOnServer(() => user.get(`tickets/${ticket.id}`), { recordType: 'policy', recordId: policy.id });
});

test('a resolved ticket is reopened', async () => {
  const ticket = await user.post('tickets', { customerId, subject: 'Printer jams' });
  await launchApp({ user, path: `/tickets/${ticket.id}` });

  await pressControl('Mark as resolved');
  await pressControl('Reopen ticket');

  await expectOnServer(() => user.get(`tickets/${ticket.id}`), { status: 'open', reopenCount: 1 });
});

test.each([
  ['support', 'Tickets'],
  ['accountant', 'Invoices'],
])('the role %s gets %s in place of the Leads tab', async (role, expectedLabel) => {
  await launchApp({ user: await addMember(user, role) });

  expect((await screen.findAllByRole('tab'))[1]).toHaveAccessibleName(expectedLabel);
});
