import { registerRootComponent } from 'expo';
import { requireHttpsUrl } from '@/lib/url';
import { AppRoot } from '@/root';
import { createCrashlyticsReporter } from '@/services/crashlytics';
import { nativePush } from '@/services/native-push';
import { phoneServices } from '@/services/phone-services';

const apiUrl = requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);
const services = { ...phoneServices, crashReporter: createCrashlyticsReporter(), push: nativePush };

registerRootComponent(function App() {
  return <AppRoot apiUrl={apiUrl} services={services} />;
});
