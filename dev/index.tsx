import { AppRoot } from '@/root';

import { setPreferences } from '@/stores/preferences';
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { browserServices } from './browser/browser-services';
import { fakeCrashReporter } from './fake-crash-reporter';
import { browserPush } from './browser/browser-push';

/** Native modules warn or throw when a browser evaluates them, so only a phone loads these. */
function loadPhoneServices() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('./phone-dev-services') as typeof import('./phone-dev-services')).phoneDevServices;
}

const isBrowser = Platform.OS === 'web';
// A phone reaches the API on the host that serves its bundle.
const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
// The browser tests build the preview once and point it at a server on a free port.
const storedApiUrl = isBrowser ? localStorage.getItem('triveni.apiUrl') : null;
const apiUrl = storedApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${apiHost}:8000`;
const platformServices = isBrowser ? { ...browserServices, push: browserPush } : loadPhoneServices();
const services = { ...platformServices, crashReporter: fakeCrashReporter };

// Lets the browser console and the screenshots switch language or theme on any screen.
Object.assign(globalThis, { setPreferences });

registerRootComponent(function DevApp() {
  return <AppRoot apiUrl={apiUrl} services={services} />;
});
