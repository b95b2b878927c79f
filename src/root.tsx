import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders, type AppEnvironment } from '@/features/shell/app-providers';

const routeContext = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

export function AppRoot(environment: AppEnvironment) {
  return (
    <AppProviders {...environment}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
