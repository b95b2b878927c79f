import { useState } from 'react';
import { TextInput } from 'react-native';
import type { BarcodeScannerProps } from '@/services/barcode-scanner';

/** Typing a code and pressing Enter stands in for a barcode coming into view. */
export function BrowserBarcodeScanner({ onScan }: BarcodeScannerProps) {
  const [text, setText] = useState('');

  function submitText() {
    onScan(text);
    setText('');
  }

  return (
    <TextInput
      aria-label="Simulated barcode"
      placeholder="Simulated camera: type a code"
      placeholderTextColor="#B6C3D6"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitText}
      style={{ flex: 1, color: '#FFFFFF', textAlign: 'center' }}
    />
  );
}
