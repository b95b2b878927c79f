import { render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';
import type { CameraHandle } from './camera';
import { nativeCamera } from './native-camera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createPhoto(directory = Paths.cache) {
  const file = new File(directory, 'photo.jpg');
  file.create({ overwrite: true });
  file.write('photo');
  return file;
}

function mockManipulator(size: { width: number; height: number }) {
  const image = { ...size, release() {}, saveAsync: async () => ({ ...size, uri: createPhoto().uri }) };
  const context = { resize: jest.fn().mockReturnThis(), release() {}, renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

test("takePhoto resolves to the photo's URI", async () => {
  const ref = createRef<CameraHandle>();
  render(<nativeCamera.CameraPreview ref={ref} isTorchOn={false} onReady={jest.fn()} onFailure={jest.fn()} />, {
    createNodeMock: () => ({ takePictureAsync: async () => ({ uri: 'file:///photo.jpg' }) }),
  });

  expect(await ref.current?.takePhoto()).toBe('file:///photo.jpg');
});

test('an image with a long side over 2900 pixels is scaled down', async () => {
  const context = mockManipulator({ width: 4000, height: 5800 });

  await nativeCamera.editImage('file:///large.jpg');

  expect(context.resize).toHaveBeenCalledWith({ width: 2000 });
});

test('a small image is not scaled up', async () => {
  const context = mockManipulator({ width: 800, height: 600 });

  await nativeCamera.editImage('file:///small.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});

test('a photo in the cache is deleted', () => {
  const photo = createPhoto();

  nativeCamera.deleteCachedFile(photo.uri);

  expect(photo.exists).toBe(false);
});

test('a photo outside the cache is not deleted', () => {
  const photo = createPhoto(Paths.document);

  nativeCamera.deleteCachedFile(photo.uri);

  expect(photo.exists).toBe(true);
});
