import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createCompany } from '../support/api-user';
import {
  expectNoText,
  expectText,
  launchApp,
  pressControl,
  pressHardwareBack,
  restartApp,
  setSwitch,
  waitUntilStored,
} from '../support/app-driver';

/** Turns the lock on. The user will cancel its next prompt. */
async function launchWithAppLock() {
  jest.mocked(AppState.addEventListener).mockClear();
  const services = await launchApp({ user: await createCompany(), path: '/settings' });
  await setSwitch('App lock', true);
  await waitUntilStored('isAppLockEnabled\\":true');
  services.biometrics.authenticate.mockResolvedValueOnce(false);
  return services;
}

function resumeFromBackground(elapsedMs: number) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - elapsedMs);
  act(() => listeners.forEach((listener) => listener('background')));
  now.mockRestore();
  act(() => listeners.forEach((listener) => listener('active')));
}

test('a restart hides the app until the user authenticates', async () => {
  await restartApp(await launchWithAppLock());
  await expectText('Triveni is locked');
  await expectNoText('Kulkarni Associates');

  await pressControl('Unlock Triveni');

  await expectText('Kulkarni Associates');
});

test('after a minute in the background, the back button leaves the screen behind the lock open', async () => {
  await launchWithAppLock();
  resumeFromBackground(60_000);
  await expectText('Triveni is locked');

  pressHardwareBack();
  await pressControl('Unlock Triveni');

  await expectText('App lock');
});

test('after a cold start from a link, the back button leaves the screen behind the lock open', async () => {
  await restartApp(await launchWithAppLock(), { path: '/settings' });
  await screen.findByText('App lock', { includeHiddenElements: true });

  pressHardwareBack();
  await pressControl('Unlock Triveni');

  await expectText('App lock');
});
