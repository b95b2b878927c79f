import { parse } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import type { DatePickerProps, DeviceServices } from '@/services/device-services';
import { createFakeCamera } from './fake-camera';
import { FakeBarcodeScanner } from './fake-barcode-scanner';
import { createFakeFiles } from './fake-files';
import { createFakeReminders } from './fake-reminders';

/** Confirms whatever is typed into it: `yyyy-MM-dd` or `HH:mm`. */
function FakeDatePicker({ mode, value, onConfirm }: DatePickerProps) {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={(text) => onConfirm(parse(text, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', value))}
    />
  );
}

/** One phone's services. Reuse the object to restart the app on the same phone. */
export function createFakeServices() {
  let storedTokens: string | null = null;
  const pushToken = randomUUID();
  return {
    tokenStorage: {
      readTokens: async () => storedTokens,
      writeTokens: async (value) => void (storedTokens = value),
      deleteTokens: async () => void (storedTokens = null),
    },
    crashReporter: { setUserId: jest.fn(), recordError: (error) => console.error(error) },
    push: {
      getDeviceToken: async () => ({ platform: 'android' as const, token: pushToken }),
      addOpenListener: jest.fn((_listener: (data: unknown) => void) => () => {}),
    },
    files: createFakeFiles(),
    camera: createFakeCamera(),
    biometrics: { isAvailable: async () => true, authenticate: jest.fn(async () => true) },
    reminders: createFakeReminders(),
    pickContact: jest.fn(),
    sharePdf: jest.fn(),
    shareText: jest.fn(),
    BarcodeScanner: FakeBarcodeScanner,
    DatePicker: FakeDatePicker,
    SheetTextInput: TextInput,
  } satisfies DeviceServices;
}
