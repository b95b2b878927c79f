import { createCompany, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pressControl,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app-driver';
import { addPolicy, createAgency, getRelativeDate } from '../support/insurance';

const UNSYNCED_NOTICE = /leave out your changes/;

async function createCompanyWithLeads(): Promise<ApiUser> {
  const user = await createCompany();
  await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001', stage: 'qualified' });
  await user.post('leads', { name: 'Priya Nair', phone: '9000000002' });
  return user;
}

async function saveTaskOffline() {
  await launchApp({ user: await createCompany() });
  await expectText('Open leads');
  setAirplaneMode(true);
  openPath('/tasks/new');
  await fillFields({ Title: 'Send the contract' });
  await pressControl('Save task');
}

test('a pipeline bar opens the leads of its stage', async () => {
  await launchApp({ user: await createCompanyWithLeads() });

  await pressControl('Qualified · 1');

  await expectText('Rohan Mehta');
  await expectNoText('Priya Nair');
});

test('a pipeline bar opens the leads of its stage offline', async () => {
  await launchApp({ user: await createCompanyWithLeads() });
  await expectText('Pipeline');
  await waitUntilStored('Priya Nair');
  setAirplaneMode(true);

  await pressControl('Qualified · 1');

  await expectText('Rohan Mehta');
  await expectNoText('Priya Nair');
});

test('Home says that its figures leave out a queued change until it syncs', async () => {
  await saveTaskOffline();
  await expectText(UNSYNCED_NOTICE);

  setAirplaneMode(false);

  await expectNoText(UNSYNCED_NOTICE);
});

test('a search for a claim number opens the claim', async () => {
  const user = await createAgency();
  const policy = await addPolicy(user);
  await user.post('claims', { policyId: policy.id, claimNo: 'CLM-20931', date: getRelativeDate(-1), amount: '18400' });
  await launchApp({ user, path: '/search' });

  await fillFields({ 'Name, phone or any number': 'clm20931' });
  await pressControl(/^CLM-20931/);

  await expectText(/₹18,400/);
});
