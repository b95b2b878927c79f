import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { CameraPreviewProps, CameraService } from '@/services/camera';

/** Script the shutter with `takePhoto.mockResolvedValue(createLocalFile(…).uri)`. Edits leave the content as it is. */
export function createFakeCamera() {
  const takePhoto = jest.fn();
  const camera = {
    requestPermission: jest.fn(async (): Promise<boolean> => true),
    checkPermission: async () => true,
    CameraPreview({ ref, onReady }: CameraPreviewProps) {
      const reportReady = useEffectEvent(onReady);
      useImperativeHandle(ref, () => ({ takePhoto }));
      useEffect(() => reportReady(), []);
      return null;
    },
    editImage: async (uri) => ({
      uri,
      name: 'scan.jpg',
      type: 'image/jpeg',
      byteCount: uri.length,
      width: 1500,
      height: 2000,
    }),
    deleteCachedFile: jest.fn(),
  } satisfies CameraService;
  return { ...camera, takePhoto };
}
