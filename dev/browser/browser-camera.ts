import { createCameraService } from '@/services/camera-service';

/** Uses the computer's webcam. Images are blobs, because a browser has no cache directory. */
export const browserCamera = createCameraService({
  getByteCount: async (uri) => (await (await fetch(uri)).blob()).size,
  deleteCachedFile: (uri) => URL.revokeObjectURL(uri),
});
