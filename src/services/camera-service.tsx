import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, CameraService } from './camera';

// An A4 page at 250 dots per inch. The server reads no better from more.
const MAX_LONG_SIDE = 2900;
const JPEG_QUALITY = 0.85;

function CameraPreview({ ref, isTorchOn, onReady, onFailure }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto was called while CameraView was not mounted');
      return (await viewRef.current.takePictureAsync({ shutterSound: false })).uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function limitImageSize(image: ImageRef): Promise<ImageRef> {
  const scale = MAX_LONG_SIDE / Math.max(image.width, image.height);
  if (scale >= 1) return image;
  return ImageManipulator.manipulate(image)
    .resize({ width: Math.round(image.width * scale) })
    .renderAsync();
}

interface CachedFiles extends Pick<CameraService, 'deleteCachedFile'> {
  getByteCount(uri: string): Promise<number>;
}

export function createCameraService({ getByteCount, deleteCachedFile }: CachedFiles): CameraService {
  return {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    checkPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    CameraPreview,
    deleteCachedFile,
    async editImage(sourceUri, { rotation, crop } = {}) {
      const context = ImageManipulator.manipulate(sourceUri);
      if (rotation) context.rotate(rotation);
      if (crop) context.crop(crop);
      const image = await limitImageSize(await context.renderAsync());
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      context.release();
      image.release();
      return { uri, width, height, name: 'scan.jpg', type: 'image/jpeg', byteCount: await getByteCount(uri) };
    },
  };
}
