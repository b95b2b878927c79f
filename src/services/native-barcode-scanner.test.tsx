import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { NativeBarcodeScanner } from './native-barcode-scanner';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: 'CameraView' }));

function renderScanner(granted: boolean) {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
  const props = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<NativeBarcodeScanner {...props} />);
  return props;
}

test('a barcode that stays in view is reported once', async () => {
  const { onScan } = renderScanner(true);
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));

  for (const data of ['A1', 'A1', 'A2', 'A1']) fireEvent(camera, 'barcodeScanned', { data });

  expect(onScan.mock.calls).toEqual([['A1'], ['A2']]);
});

test('a denied permission is reported', async () => {
  const { onUnavailable } = renderScanner(false);

  await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
});
