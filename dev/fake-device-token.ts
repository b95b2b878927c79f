import { createId } from '@/lib/ids';

export const fakeDeviceToken = { platform: 'android', token: `fake-${createId()}` } as const;
