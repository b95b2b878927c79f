import { TextInput } from 'react-native';
import type { BarcodeScannerProps } from '@/services/barcode-scanner';

export const DENY_CAMERA = 'deny camera';

/** Scans whatever is typed into it. `DENY_CAMERA` acts as a denied permission. */
export function FakeBarcodeScanner({ onScan, onUnavailable }: BarcodeScannerProps) {
  return (
    <TextInput
      aria-label="Barcode scanner"
      onChangeText={(text) => (text === DENY_CAMERA ? onUnavailable() : onScan(text))}
    />
  );
}
