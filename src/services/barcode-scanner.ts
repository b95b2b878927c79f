/** A live camera view that fills its parent and asks for permission when it mounts. */
export interface BarcodeScannerProps {
  /** Called once each time that a barcode comes into view. */
  onScan: (text: string) => void;
  /** Called when permission is denied or the camera fails to start. */
  onUnavailable: () => void;
}
