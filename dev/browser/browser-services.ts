import { TextInput } from 'react-native';
import type { PlatformServices } from '@/services/device-services';
import { browserCamera } from './browser-camera';
import { BrowserBarcodeScanner } from './browser-barcode-scanner';
import { pickBrowserContact } from './browser-contacts';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFiles } from './browser-files';
import { printInBrowser } from './browser-pdf';
import { browserReminders } from './browser-reminders';

const TOKEN_KEY = 'triveni.tokens';

/** Stand-ins for the native modules that throw or do nothing in a browser. */
export const browserServices: PlatformServices = {
  tokenStorage: {
    readTokens: async () => localStorage.getItem(TOKEN_KEY),
    writeTokens: async (value) => localStorage.setItem(TOKEN_KEY, value),
    deleteTokens: async () => localStorage.removeItem(TOKEN_KEY),
  },
  files: browserFiles,
  camera: browserCamera,
  biometrics: { isAvailable: async () => true, authenticate: async (promptMessage) => confirm(promptMessage) },
  reminders: browserReminders,
  pickContact: pickBrowserContact,
  sharePdf: printInBrowser,
  shareText: async (text) => void prompt('Copy to share', text),
  BarcodeScanner: BrowserBarcodeScanner,
  DatePicker: BrowserDatePicker,
  SheetTextInput: TextInput,
};
