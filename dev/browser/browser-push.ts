import type { PushService } from '@/services/device-services';
import { fakeDeviceToken } from '../fake-device-token';

export const browserPush: PushService = {
  getDeviceToken: async () => fakeDeviceToken,
  addOpenListener: () => () => {},
  presentLiveNotification: async (content) => console.debug('Push:', content),
};
