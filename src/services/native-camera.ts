import { File, Paths } from 'expo-file-system';
import { createCameraService } from './camera-service';

export const nativeCamera = createCameraService({
  getByteCount: async (uri) => new File(uri).size,
  deleteCachedFile(uri) {
    // A file outside the app's cache is the user's original.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
});
