import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { TemplateRead } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import { createCompany, generateEmail, SERVICE_LINE, type ApiUser } from '../support/api-user';
import {
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pressControl,
  runBesideApp,
  setAirplaneMode,
} from '../support/app-driver';
import { simulateInbound, waitForMessage } from '../support/dev-inbox';
import { createLocalFile } from '../support/fake-files';

const PHONE = '+919000000005';

let user: ApiUser;
let customerId: string;

beforeEach(async () => {
  user = await createCompany();
  customerId = (await user.post('customers', { name: 'Sunita Deshpande', phone: PHONE, consentChannels: ['chat'] })).id;
});

function openThread() {
  return launchApp({ user, path: `/chats/customer/${customerId}` });
}

async function sendText(text: string) {
  await fillFields({ Message: text });
  await pressControl('Send');
}

test("a sent message's tick advances to Read", async () => {
  await openThread();

  await sendText('Hello Sunita');

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  expect(screen.getAllByText('Hello Sunita')).toHaveLength(1);
});

test('a company without the sales mode answers an unknown number', async () => {
  const agency = await createCompany({ modes: ['insurance'] });
  await simulateInbound(agency, '+919000000077', 'Is my car covered?');
  await launchApp({ user: agency, path: '/chats' });

  await pressControl(/Is my car covered/);
  await sendText('Yes, it is');

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
});

test("a reply uses the customer's channel, not that of a later template", async () => {
  await user.request('PATCH', `customers/${customerId}`, {
    email: generateEmail(),
    consentChannels: ['chat', 'email'],
  });
  await simulateInbound(user, PHONE, 'Please call me');
  const templates: TemplateRead[] = await user.listItems('templates');
  const templateId = templates.find(({ name }) => name === 'Greeting')!.id;
  await user.post('messages', { customerId, channel: 'email', templateId });

  await openThread();

  await expectText('Please call me');
  expect(screen.getByRole('radio', { name: 'Chat' })).toBeChecked();
});

test('a missing email address is added from the thread', async () => {
  await openThread();
  await pressControl('Email', 'radio');

  await pressControl('Edit customer');
  await fillFields({ Email: 'sunita@example.com' });
  await pressControl('Save customer');

  await expectText('Sunita Deshpande has not agreed to Email messages.');
});

test('a reply appears in the open thread and is marked as read', async () => {
  await openThread();
  await sendText('Hello Sunita');
  await screen.findByLabelText('Read');

  await runBesideApp(simulateInbound(user, PHONE, 'Yes please'));

  await expectText('Yes please');
  await expectOnServer(() => user.get('conversations/unread-count'), { count: 0 });
});

test('an unread conversation is counted on the Chats tab and in the list', async () => {
  await simulateInbound(user, PHONE, 'Yes please');
  await launchApp({ user });

  await pressControl('Chats · 1 unread', 'tab');

  expect(await screen.findByLabelText('Sunita Deshpande · Yes please · 1 unread')).toBeOnTheScreen();
});

test('a message written offline says that it will send when online, and then does', async () => {
  await openThread();
  await expectText(/No messages yet/);
  setAirplaneMode(true);
  await sendText('I will call at 4');
  await expectText('I will call at 4', 'Will send when online');

  setAirplaneMode(false);

  await expectOnServer(() => user.listItems('messages'), [{ body: 'I will call at 4' }]);
});

test('a failed message shows its reason and is sent again by Retry', async () => {
  await openThread();
  await sendText('Hello #fail');
  await expectText('Not delivered', 'The provider refused it.');
  const [{ providerId }] = await runBesideApp(user.listItems('messages'));

  await pressControl('Retry');

  await expectOnServer(
    () => user.listItems('messages'),
    [{ status: 'failed', providerId: expect.not.stringMatching(providerId) }],
  );
});

test('a channel without consent has no input until consent is recorded', async () => {
  await openThread();
  await pressControl('SMS', 'radio');
  await expectText('Sunita Deshpande has not agreed to SMS messages.');
  expect(screen.queryByLabelText('Message')).toBeNull();

  await pressControl('They have agreed');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('an invoice is sent from a template with its figures', async () => {
  const draft = await user.post('invoices', { customerId, lines: [SERVICE_LINE] });
  const invoice = await user.post(`invoices/${draft.id}/issue`);
  await openThread();

  await pressControl('Templates');
  await pressControl(/^Payment reminder/);
  await pressControl(new RegExp(invoice.number));
  await expectText(/₹1,180 is pending/);
  await pressControl('Send now');

  await expectOnServer(
    () => user.listItems('messages'),
    [{ recordId: invoice.id, body: expect.stringContaining('₹1,180') }],
  );
});

test('a file is uploaded and then sent', async () => {
  const { files } = await openThread();
  files.pickFile.mockResolvedValue(createLocalFile('rates.pdf', 'rates'));

  await pressControl('Add a file');
  await pressControl('Document');

  await expectOnServer(() => user.listItems('messages'), [{ attachment: { fileName: 'rates.pdf' } }]);
});

test("without a gateway the phone's own messenger opens with the text", async () => {
  await launchApp({ user });
  client.getConfig().axios!.interceptors.response.use((response) => {
    if (response.config.url?.includes('/channels')) response.data.items[0].isConnected = false;
    return response;
  });
  openPath(`/chats/customer/${customerId}`);
  await expectText(/is not connected/);

  await sendText('Rate: ₹5 & up');

  await expectOnServer(() => user.listItems(`activities?limit=1`), [{ action: 'messaged' }]);
  expect(Linking.openURL).toHaveBeenCalledWith(
    'whatsapp://send?phone=919000000005&text=Rate%3A%20%E2%82%B95%20%26%20up',
  );
});

test('the template form previews its text with the SMS segment count', async () => {
  await launchApp({ user, path: '/templates/new' });

  await fillFields({ 'Message text': 'Hello ' });
  await pressControl('Customer name', 'radio');

  await expectText('Hello Sunita Deshpande', '22 characters · 1 SMS');
});

test('Send a test emails the admin', async () => {
  await launchApp({ user, path: '/settings/integrations' });

  fireEvent.press((await screen.findAllByRole('button', { name: 'Send a test' }))[1]);

  expect((await waitForMessage(user.email)).body).toBe('This is a test message from Triveni.');
});
