import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { randomInt } from 'node:crypto';
import { createCompany, PASSWORD } from '../support/api-user';
import { expectText, fillFields, launchApp, pressControl, restartApp, waitUntilStored } from '../support/app-driver';
import { waitForCode } from '../support/dev-inbox';
import { pressSignOut } from '../support/flows';

async function enterCode(identifier: string) {
  await fillFields({ 'Email or mobile number': identifier });
  await pressControl('Send code');
  await fillFields({ '6-digit code': await waitForCode(identifier) });
}

test('a wrong password is explained', async () => {
  const user = await createCompany();
  await launchApp();

  await fillFields({ Email: user.email, Password: 'incorrect' });
  await pressControl('Sign in');

  await expectText('The email or password is not right.');
});

test('a sign-in lasts across a restart', async () => {
  const user = await createCompany();
  const services = await launchApp();
  await fillFields({ Email: user.email, Password: PASSWORD });
  await pressControl('Sign in');
  await expectText('Kulkarni Associates');

  await restartApp(services);

  await expectText('Kulkarni Associates');
});

test('a code sent by SMS signs up a new user, who is asked for a name', async () => {
  await launchApp({ path: '/one-time-code' });

  await enterCode(`+9197${randomInt(10_000_000, 100_000_000)}`);
  await pressControl('Verify');
  await fillFields({ 'Your name': 'Asha' });
  await pressControl('Continue');

  await expectText('Business name');
});

test('a code sent by email resets the password', async () => {
  const user = await createCompany();
  await launchApp();

  await pressControl('Forgot password?');
  await enterCode(user.email);
  await fillFields({ 'New password': 'new password' });
  await pressControl('Verify');

  await expectText('Kulkarni Associates');
});

test('the first sign-in by code to an unverified email asks for a new password', async () => {
  const user = await createCompany();
  await launchApp({ path: '/one-time-code' });
  await enterCode(user.email);
  await pressControl('Verify');

  await fillFields({ 'New password': 'new password' });
  await pressControl('Save password');

  await expectText('Kulkarni Associates');
});

test('crash reports are identified by the user id alone', async () => {
  const user = await createCompany();

  const { crashReporter } = await launchApp({ user });

  expect(crashReporter.setUserId.mock.calls).toEqual([[user.tokens.userId]]);
});

test('signing out removes the tokens and the cached records from the phone', async () => {
  const user = await createCompany();
  await user.post('customers', { name: 'Sunita Deshpande', phone: '9000000005' });
  const { tokenStorage } = await launchApp({ user });
  await waitUntilStored('Sunita Deshpande');

  await pressSignOut();

  await expectText('Forgot password?');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']));
  expect(await tokenStorage.readTokens()).toBeNull();
});

test('the sign-in screen switches to Hindi', async () => {
  await launchApp();

  await pressControl('हिन्दी', 'radio');

  await expectText('पासवर्ड भूल गए?');
});
