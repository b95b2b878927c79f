import { screen, waitFor } from '@testing-library/react-native';
import { createCompany, requestJson, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pressControl,
  setAirplaneMode,
} from '../support/app-driver';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
});

test('the checklist is ticked by the company’s records', async () => {
  await user.post('customers', { name: 'Sahyadri Tools', phone: '9000000005' });
  await launchApp({ user });

  await expectText('2 of 4');

  expect(screen.getByRole('checkbox', { name: 'Import customers from Excel' })).toBeChecked();
});

test('a hidden card leaves Home', async () => {
  await launchApp({ user });
  await pressControl('Customise Home');

  await pressControl('Hide Key figures');
  await pressControl('Save');

  await expectText('1 of 4');
  await expectNoText('To collect');
});

test('a moved card changes position on Home', async () => {
  await launchApp({ user });
  await pressControl('Customise Home');

  await pressControl('Move Today up');
  await pressControl('Save');

  await expectText('1 of 4');
  await waitFor(() => expect(screen.getAllByText(/^(Today|Set up your business)$/)[0]).toHaveTextContent('Today'));
});

test('a guide opens offline and leads to its screen', async () => {
  await launchApp({ user });
  await expectText('1 of 4');
  setAirplaneMode(true);
  openPath('/help');

  await pressControl('Never miss a follow-up');
  await expectText(/tap “Save call”/);
  await pressControl('Try it now');

  await expectText('Overdue');
});

test('a training request reaches the support address', async () => {
  await launchApp({ user, path: '/help' });

  await pressControl('Ask for training or support');
  await pressControl('Training', 'radio');
  await fillFields({ 'Tell us more': 'Three agents, on Monday' });
  await pressControl('Send request');

  await expectNoText('Send request');
  await expectOnServer(
    () => requestJson('GET', `${user.apiUrl}/dev/messages?to=support@example.com`),
    [{ body: expect.stringContaining('Three agents, on Monday') }],
  );
});
