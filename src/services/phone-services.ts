import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { PlatformServices } from './device-services';
import { NativeDatePicker } from './native-date-picker';
import { secureTokenStorage } from './secure-token-storage';

export const phoneServices: PlatformServices = {
  tokenStorage: secureTokenStorage,
  DatePicker: NativeDatePicker,
  // The library types its ref as gesture-handler's wrapper of the same native input.
  SheetTextInput: BottomSheetTextInput as PlatformServices['SheetTextInput'],
};
