import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { queryClient } from '@/api/query-client';
import { ServicesContext, type DeviceServices } from '@/services/device-services';
import { restoreAppState, startBackgroundWork } from './start-app';

export interface AppEnvironment {
  apiUrl: string;
  services: DeviceServices;
}

export function AppProviders({ apiUrl, services, children }: AppEnvironment & { children: ReactNode }) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreAppState(apiUrl, services).then(() => setIsRestored(true));
  }, [apiUrl, services]);

  useEffect(() => {
    if (!isRestored) return;
    hideSplashScreen();
    return startBackgroundWork(services);
  }, [isRestored, services]);

  if (!isRestored) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <StatusBar style="light" />
            {children}
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
