/** Renders the phone's component tree and drives it by the labels that a screen reader announces. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { routingQueue } from 'expo-router/build/global-state/routing';
import { getMockContext } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { client } from '@/api/generated/client.gen';
import { AppProviders } from '@/features/shell/app-providers';
import { usePreferences } from '@/stores/preferences';
import type { ApiUser } from './api-user';
import { setNetworkConnected } from './fake-network';
import { createFakeServices } from './fake-services';

configure({ asyncUtilTimeout: 20_000 });

const ROUTE_LOAD_TIMEOUT_MS = 600_000;
const routeContext = getMockContext('./src/app');

// With an empty Babel cache, loading the screens takes longer than a test may.
beforeAll(() => routeContext.keys().forEach((routePath) => routeContext(routePath)), ROUTE_LOAD_TIMEOUT_MS);

beforeEach(() => usePreferences.setState(usePreferences.getInitialState()));

const postSpy = jest.spyOn(client, 'post');
const patchSpy = jest.spyOn(client, 'patch');

let sendSocketTokenRequest: (() => void) | undefined;

/** Call it before `launchApp`. The app refetches its screen when the socket opens, which then waits for `openSocket`. */
export function delaySocket() {
  postSpy.mockImplementationOnce((options) => {
    expect(options.url).toBe('/auth/socket-token');
    return new Promise((resolve) => (sendSocketTokenRequest = () => resolve(client.post(options))));
  });
}

export function openSocket() {
  sendSocketTokenRequest?.();
  sendSocketTokenRequest = undefined;
}

// A save that is answered after its test has ended still navigates. It must do so before the next app launches.
afterEach(async () => {
  openSocket();
  await Promise.allSettled([...postSpy.mock.results, ...patchSpy.mock.results].map(({ value }) => value));
  await new Promise(setImmediate);
});

interface LaunchOptions {
  /** Starts with this user's session stored on the phone. */
  user?: ApiUser;
  path?: string;
  services?: ReturnType<typeof createFakeServices>;
  apiUrl?: string;
}

export async function launchApp({
  user,
  path = '/',
  services = createFakeServices(),
  apiUrl = user?.apiUrl,
}: LaunchOptions = {}) {
  if (user) {
    await services.tokenStorage.writeTokens(JSON.stringify(user.tokens));
    await AsyncStorage.setItem('account', JSON.stringify(await user.get('/me')));
  }
  // The router's queue is global, and would replay an unmounted app's last navigation in this one.
  routingQueue.queue = [];
  // expo-router's renderRouter is not used, because it forces fake timers.
  render(
    <AppProviders apiUrl={apiUrl ?? process.env.REAL_API_URL!} services={services}>
      <ExpoRoot context={routeContext} location={path} />
    </AppProviders>,
  );
  await screen.findAllByRole('button');
  return services;
}

export async function restartApp(services: ReturnType<typeof createFakeServices>, options: LaunchOptions = {}) {
  screen.unmount();
  await launchApp({ services, ...options });
}

export function openPath(path: string) {
  act(() => router.push(path));
}

export function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function setAirplaneMode(isOn: boolean) {
  act(() => setNetworkConnected(!isOn));
}

/** Reports the text on screen in place of the element tree, which is thousands of lines long. */
const WAIT_OPTIONS = {
  onTimeout(error: Error) {
    const texts = screen
      .queryAllByText(/./)
      .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
    error.stack = error.stack?.replace('\n', `\nOn screen: ${texts.join(' | ')}\n`);
    return error;
  },
};

type Element = ReturnType<typeof screen.getByText>;

/** Returns the last match, which is the one in the topmost screen or sheet. */
async function findTopmostElement(getElements: () => Element[]): Promise<Element> {
  const element = (await waitFor(getElements, WAIT_OPTIONS)).at(-1)!;
  // `waitFor` yields to the event loop before it resolves, and a response can then replace the element.
  const isMounted = screen.UNSAFE_root.findAll((node) => node === element).length > 0;
  return isMounted ? element : findTopmostElement(getElements);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await findTopmostElement(() => screen.getAllByRole(role, { name, disabled: false })));
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await findTopmostElement(() => screen.getAllByLabelText(label)), value);
  }
}

export async function pickDate(fieldName: string | RegExp, value: string) {
  await pressControl(fieldName);
  await fillFields({ 'Date picker': value });
}

export async function setSwitch(label: string, value: boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function expectText(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(await findTopmostElement(() => screen.getAllByText(text))).toBeOnTheScreen();
}

export async function expectNoText(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Retries an API read while the app keeps running, until it gives `expected`. */
export async function expectOnServer(readValue: () => Promise<unknown>, expected: object) {
  await waitFor(async () => expect(await readValue()).toMatchObject(expected));
}

/** Awaits work outside the app, such as another user's request, while the app keeps running. */
export function runBesideApp<Result>(work: Promise<Result>) {
  return waitFor(() => work);
}

export async function waitUntilStored(text: string) {
  await waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).includes(text)).toBe(true),
  );
}
