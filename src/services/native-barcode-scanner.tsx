import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScannerProps } from './barcode-scanner';

// EAN and UPC are left out: the one on a carton names the product, and would be read in place of the serial.
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['code128', 'code39', 'code93', 'datamatrix', 'qr'] };
// The camera reports a barcode on every frame, so one counts again only after this long out of view.
const REPEAT_INTERVAL_MS = 2000;

export function NativeBarcodeScanner({ onScan, onUnavailable }: BarcodeScannerProps) {
  const [isGranted, setIsGranted] = useState(false);
  const lastSeenTimesRef = useRef(new Map<string, number>());
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsGranted(true) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  function handleBarcode({ data }: BarcodeScanningResult) {
    const lastSeenTime = lastSeenTimesRef.current.get(data) ?? 0;
    lastSeenTimesRef.current.set(data, Date.now());
    if (Date.now() - lastSeenTime > REPEAT_INTERVAL_MS) onScan(data);
  }

  if (!isGranted) return null;
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
