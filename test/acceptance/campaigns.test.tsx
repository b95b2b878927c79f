import { createCompany, type ApiUser } from '../support/api-user';
import { expectNoText, expectOnServer, expectText, launchApp, pickDate, pressControl } from '../support/app-driver';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany({ modes: ['sales', 'insurance'] });
  await user.post('customers', {
    name: 'Sunita Deshpande',
    phone: '9000000005',
    tags: ['vip'],
    consentChannels: ['chat'],
  });
  await user.post('customers', { name: 'Anand Gokhale', phone: '9000000006', consentChannels: ['chat'] });
});

async function chooseGreeting() {
  await pressControl('Choose the message');
  await pressControl(/^Template/);
  await pressControl('Greeting', 'radio');
  await pressControl('Choose the time');
}

test('a campaign to a tag is sent and its counts arrive live', async () => {
  await launchApp({ user, path: '/campaigns/new' });
  await expectText('2 customers');

  await pressControl(/^Tags/);
  await pressControl('vip', 'checkbox');
  await pressControl('Done');
  await chooseGreeting();
  await pressControl('Send to 1 customer');
  await pressControl('Send now');
  await pressControl('Read · 1');

  await expectText('Sunita Deshpande');
});

test('a refused time is corrected without creating a second campaign', async () => {
  await launchApp({ user, path: '/campaigns/new' });
  await chooseGreeting();
  await pressControl('Later', 'radio');
  await pickDate(/^Send on/, '2020-03-02');
  await pressControl('Schedule');
  await expectText('Choose a later date.');

  await pickDate(/^Send on/, '2099-03-02');
  await pressControl('Schedule');

  await expectText('Cancel the schedule');
  await expectOnServer(
    () => user.listItems('campaigns'),
    [{ status: 'scheduled', scheduledAt: '2099-03-02T05:30:00Z' }],
  );
});

test('the ready-made cross-sell campaign is saved as a draft with its segment', async () => {
  await launchApp({ user, path: '/campaigns' });

  await pressControl(/^Cross-sell/);
  await pressControl('Choose the message');
  await pressControl('Choose the time');
  await pressControl('Keep as draft', 'radio');
  await pressControl('Save draft');

  await expectNoText('Save draft');
  await expectOnServer(
    () => user.listItems('campaigns'),
    [{ status: 'draft', segment: { heldPolicyTypes: ['motor'], missingPolicyTypes: ['health'] } }],
  );
});
