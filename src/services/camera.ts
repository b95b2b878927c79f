import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './files';

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

/** In pixels. */
export interface CropArea {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export interface CameraHandle {
  /** Resolves to the photo's URI. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onFailure: () => void;
}

export interface CameraService {
  /** Asks the first time. Resolves to whether the camera is allowed. */
  requestPermission(): Promise<boolean>;
  /** Resolves to whether the camera is allowed, without asking. */
  checkPermission(): Promise<boolean>;
  /** Fills its parent with the back camera's view. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Writes an upright JPEG copy that is small enough to upload. `rotation` is clockwise, in degrees. */
  editImage(uri: string, edit?: { rotation?: number; crop?: CropArea }): Promise<LocalImage>;
  /** Deletes the app's own copy of a photo or a picked file. */
  deleteCachedFile(uri: string): void;
}
