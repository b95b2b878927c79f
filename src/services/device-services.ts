import { createContext, use, type ComponentType, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { CameraService } from './camera';
import type { BarcodeScannerProps } from './barcode-scanner';
import type { PickContact } from './contacts';
import type { FileService } from './files';
import type { ReminderService } from './reminders';

export interface TokenStorage {
  readTokens(): Promise<string | null>;
  writeTokens(serializedTokens: string): Promise<void>;
  deleteTokens(): Promise<void>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
}

export interface PushService {
  /** Asks for permission the first time. Resolves to null if it is denied. */
  getDeviceToken(): Promise<{ token: string; platform: 'android' | 'ios' } | null>;
  /** Reports the `data` of each notification that the user taps, including the one that launched the app. */
  addOpenListener(listener: (data: unknown) => void): () => void;
  /** Shows a notification that arrived on the socket. A service that gets real pushes leaves this out. */
  presentLiveNotification?(content: { title: string; body: string; data: Record<string, unknown> }): Promise<void>;
}

export interface Biometrics {
  /** Whether the phone has a fingerprint, face or screen lock set up. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
}

/** The picker opens when it mounts. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  colorScheme: 'light' | 'dark';
  colors: { card: string; backdrop: string; info: string };
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** What the phone itself provides. */
export interface PlatformServices {
  tokenStorage: TokenStorage;
  files: FileService;
  camera: CameraService;
  biometrics: Biometrics;
  reminders: ReminderService;
  pickContact: PickContact;
  /** Prints `html` to an A4 PDF and opens the system's share sheet. */
  sharePdf: (document: { baseName: string; html: string }) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}

/** Everything that an entry point hands to `AppRoot`. */
export interface DeviceServices extends PlatformServices {
  crashReporter: CrashReporter;
  push: PushService;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
