import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { read, utils } from 'xlsx';
import { client } from '@/api/generated/client.gen';
import { claims, help } from '@/i18n/en';
import { createCompany, requestJson, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pickDate,
  pressControl,
  runBesideApp,
  setAirplaneMode,
  setSwitch,
} from '../support/app-driver';
import { addPolicy, createAgency, getRelativeDate } from '../support/insurance';
import { startPythonServer } from '../support/processes';

let user: ApiUser;

beforeEach(async () => {
  user = await createAgency();
});

// Reminders go out only by day, and moving the shared server's clock would disturb other tests.
describe('on a server whose clock is at noon', () => {
  let server: Awaited<ReturnType<typeof startPythonServer>>;

  beforeAll(async () => {
    server = await startPythonServer(['dev.serve', '--isolated']);
    await requestJson('PUT', `${server.url}/dev/clock`, { now: `${getRelativeDate(0)}T12:00:00+05:30` });
  });

  afterAll(() => server.stop());

  test('check 5: a policy ending in 20 days is under "≤30 days" as due, and the job sends one reminder per stage', async () => {
    user = await createCompany({ modes: ['insurance'] }, server.url);
    await addPolicy(user);
    await user.post('/dev/jobs/process_policies');
    await user.post('/dev/jobs/process_policies');

    await launchApp({ user, path: '/renewals' });
    await expectText('≤30 days (1)', /^(Queued|Reminded|Delivered|Read) today$/);
    await pressControl(/^Sunita Deshpande/);
    await pressControl('Open policy');

    await expectText('Due');
    expect(await runBesideApp(user.listItems('messages'))).toHaveLength(1);
  });
});

test('a policy typed offline with a new insurer syncs with a one-year term', async () => {
  const customer = await user.post('customers', { name: 'Meera Iyer', phone: '9000000007' });
  await launchApp({ user, path: `/policies/new?customerId=${customer.id}` });
  await expectText('Meera Iyer');
  setAirplaneMode(true);
  await pressControl('Insurer');
  await fillFields({ 'Search, or type a new name': 'Deccan Union' });
  await pressControl('Use “Deccan Union”');
  await pickDate('Starts', '2026-04-05');
  await fillFields({ 'Policy number': '0012', 'Premium before GST': '10,000', 'Commission %': '15' });
  await pressControl('Save policy');
  await expectText('Pending sync');

  setAirplaneMode(false);

  await expectOnServer(
    () => user.listItems('policies'),
    [{ policyNo: '0012', insurer: 'Deccan Union', endDate: '2027-04-04' }],
  );
});

describe('the first commission of a typed policy', () => {
  async function fillPolicyForm(startDate: string) {
    const customer = await user.post('customers', { name: 'Meera Iyer', phone: '9000000007' });
    await launchApp({ user, path: `/policies/new?customerId=${customer.id}` });
    await pressControl('Insurer');
    await pressControl('Acko');
    await pickDate('Starts', startDate);
    await fillFields({ 'Policy number': '0012', 'Premium before GST': '10,000', 'Commission %': '15' });
  }

  test.each([
    [400, true],
    [300, false],
  ])('that started %i days ago is saved with received=%s', async (dayCount, received) => {
    await fillPolicyForm(getRelativeDate(-dayCount));

    await pressControl('Save policy');

    await expectNoText('New policy');
    await expectOnServer(() => user.listItems('commissions'), [{ received }]);
  });

  test('stays outstanding when the user says that it is still owed', async () => {
    await fillPolicyForm(getRelativeDate(-400));

    await setSwitch('First commission received', false);
    await pressControl('Save policy');

    await expectNoText('New policy');
    await expectOnServer(() => user.listItems('commissions'), [{ received: false }]);
  });
});

test('a repeated policy number gets a warning', async () => {
  await addPolicy(user);
  await launchApp({ user, path: '/policies/new' });

  await fillFields({ 'Policy number': 'd 104582231' });

  await expectText(/Sunita Deshpande already has a policy with this number/);
});

test('a bulk reminder says how many customers need a call instead', async () => {
  await addPolicy(user);
  await addPolicy(user, {}, { name: 'Anand Gokhale', consentChannels: [] });
  await launchApp({ user, path: '/renewals' });

  await pressControl('Select several');
  await pressControl('Select all');
  await pressControl('Send 2 reminders');

  await expectText('1 sent. 1 could not be messaged, so please call.', 'Has not agreed to messages. Please call.');
});

test("without a gateway, Send next opens the phone's messenger and records the reminder", async () => {
  const { id: policyId, customerName } = await addPolicy(user);
  const nextReminder = { policyId, customerName, kind: 'expiry', phone: '+919000000005', body: 'Renew now' };
  await launchApp({ user });
  // The dev server always has a gateway, so its phone queue is empty.
  client.getConfig().axios!.interceptors.response.use((response) => {
    if (response.config.url?.includes('/phone-reminders')) response.data = { count: 1, nextReminder };
    return response;
  });
  openPath('/renewals');

  await pressControl('Send 1 reminder from this phone');
  await pressControl('Send next');
  await pressControl('Close');

  await expectText('Opened in messenger today');
  expect(Linking.openURL).toHaveBeenCalledWith('whatsapp://send?phone=919000000005&text=Renew%20now');
});

test('Not renewing takes a policy off Renewals', async () => {
  await addPolicy(user);
  await launchApp({ user, path: '/renewals' });

  await pressControl(/^Sunita Deshpande/);
  await pressControl('Not renewing');
  await pressControl('Vehicle sold', 'radio');
  await pressControl('Stop reminders');

  await expectText('No policy needs renewing in the next 30 days.');
  await expectOnServer(() => user.listItems('policies'), [{ notRenewingReason: 'Vehicle sold' }]);
});

test('a recorded instalment leaves Premiums due', async () => {
  await addPolicy(user, { type: 'life', endDate: getRelativeDate(7000), premiumFrequency: 'yearly' });
  await launchApp({ user, path: '/premiums-due' });

  await pressControl(/^Sunita Deshpande/);
  await pressControl('Record premium');
  await pressControl('Save payment');

  await expectOnServer(() => user.listItems('premium-payments'), [{ amount: '10000.00' }]);
  await expectOnServer(() => user.listItems('premiums-due'), []);
  await expectText('No instalment is due in the next 30 days.');
});

test('a claim moves from filed to settled', async () => {
  await addPolicy(user);
  await launchApp({ user, path: '/claims/new' });
  await pressControl('Policy');
  await pressControl(/^Sunita Deshpande/);
  await fillFields({ 'Claim number': 'CLM-1', 'Amount claimed': '20000' });

  for (const label of ['Save claim', 'Move to review', 'Mark approved', 'Mark settled']) await pressControl(label);
  await fillFields({ 'Amount settled': '18400' });
  await pressControl('Save');

  await expectOnServer(() => user.listItems('claims'), [{ status: 'settled', settledAmount: '18400.00' }]);
});

test('a bulk receipt shows each commission’s shortfall', async () => {
  await addPolicy(user);
  await addPolicy(user);
  await launchApp({ user, path: '/commissions/list' });

  for (const label of ['Select several', 'Select all', 'Record receipt (2)']) await pressControl(label);
  await fillFields({ 'Received in bank': '2740', 'TDS deducted': '60' });
  await pressControl('Save receipt');

  await expectText('₹100 short');
});

test('a commission can be marked as received before Triveni', async () => {
  await addPolicy(user);
  await launchApp({ user, path: '/commissions/list' });

  await pressControl(/^Sunita Deshpande/);
  await pressControl('Record receipt');
  await setSwitch('Received before Triveni', true);
  await pressControl('Save receipt');

  await expectOnServer(() => user.listItems('commissions'), [{ received: true, isOpening: true }]);
});

test('a commission opens its policy', async () => {
  await addPolicy(user);
  await launchApp({ user, path: '/commissions/list' });

  await pressControl(/^Sunita Deshpande/);
  await pressControl('Open policy');

  await expectText('Customer pays');
});

describe('a commission that was paid ₹500 short', () => {
  beforeEach(async () => {
    await addPolicy(user);
    const commissionIds = [await user.findId('commissions')];
    await user.post('commissions/receipts', {
      commissionIds,
      date: getRelativeDate(0),
      amount: '980',
      tdsAmount: '20',
    });
  });

  test('counts in what its insurer owes', async () => {
    await launchApp({ user, path: '/commissions' });

    await expectText('All months · ₹500');
  });

  test('takes the rest in a second receipt', async () => {
    await launchApp({ user, path: '/commissions/list' });

    await pressControl(/^Sunita Deshpande/);
    await pressControl('Record the rest');
    await pressControl('Save receipt');

    await expectOnServer(() => user.listItems('commissions'), [{ receivedAmount: '1480.00', shortfall: '0.00' }]);
  });

  test('is reversed after a confirmation', async () => {
    await launchApp({ user, path: '/commissions/list' });

    await pressControl(/^Sunita Deshpande/);
    await pressControl('Reverse receipt');
    await pressControl('Reverse');

    await expectOnServer(() => user.listItems('commissions'), [{ received: false }]);
  });
});

test('the export has the month’s commissions', async () => {
  await addPolicy(user, { startDate: getRelativeDate(0), policyNo: '0012' });
  const { files } = await launchApp({ user, path: '/commissions' });

  await pressControl('Export to Excel');

  await waitFor(() => expect(files.shareContent).toHaveBeenCalled());
  const workbook = read(files.shareContent.mock.calls[0][0].content);
  expect(utils.sheet_to_json(workbook.Sheets.Commissions!)).toMatchObject([{ 'Policy number': '0012', Earned: 1500 }]);
});

test.each([
  [help.guides.policy.title, 'Scan policy'],
  [help.guides.renewal.title, 'No policy needs renewing in the next 30 days.'],
  [help.guides.claim.title, claims.empty],
  [help.guides.commission.title, 'All agents'],
])('the guide "%s" opens its screen', async (guideTitle, expectedText) => {
  await launchApp({ user, path: '/help' });

  await pressControl(guideTitle);
  // The scan screen's camera permission resolves right after the press.
  await fireEventAsync.press(await screen.findByRole('button', { name: help.openScreen }));

  await expectText(expectedText);
});
