import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Share } from 'react-native';
import type { PlatformServices } from './device-services';
import { NativeBarcodeScanner } from './native-barcode-scanner';
import { nativeBiometrics } from './native-biometrics';
import { nativeCamera } from './native-camera';
import { pickNativeContact } from './native-contacts';
import { NativeDatePicker } from './native-date-picker';
import { nativeFiles } from './native-files';
import { shareNativePdf } from './native-pdf';
import { nativeReminders } from './native-reminders';
import { secureTokenStorage } from './secure-token-storage';

export const phoneServices: PlatformServices = {
  tokenStorage: secureTokenStorage,
  files: nativeFiles,
  camera: nativeCamera,
  biometrics: nativeBiometrics,
  reminders: nativeReminders,
  pickContact: pickNativeContact,
  sharePdf: shareNativePdf,
  shareText: async (message) => void (await Share.share({ message })),
  BarcodeScanner: NativeBarcodeScanner,
  DatePicker: NativeDatePicker,
  // The library types its ref as gesture-handler's wrapper of the same native input.
  SheetTextInput: BottomSheetTextInput as PlatformServices['SheetTextInput'],
};
