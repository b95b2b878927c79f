import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { DownloadError, PermissionDeniedError } from './files';
import { nativeFiles } from './native-files';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(name = 'bill.jpg') {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write('photo');
  return { uri: file.uri, name, type: 'image/jpeg', byteCount: 5 };
}

test('a denied camera permission is reported as such', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  await expect(nativeFiles.pickFile('camera')).rejects.toThrow(PermissionDeniedError);
});

test('a storage permission that is denied before Android 10 is reported as a denied permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(nativeFiles.pickFile('camera')).rejects.toThrow(PermissionDeniedError);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickFile('document')).toBeNull();
});

test('a picked image without a name takes its name and size from the file', async () => {
  const file = createCachedFile();
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, mimeType: 'image/jpeg', width: 1, height: 1 }] });

  expect(await nativeFiles.pickFile('gallery')).toEqual(file);
});

test('a HEIC image that Android re-encoded is described as a JPEG', async () => {
  const { uri } = createCachedFile('0a1b.jpeg');
  const asset = { uri, fileName: 'bill.heic', mimeType: 'image/heic', width: 1, height: 1 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativeFiles.pickFile('gallery')).toMatchObject({ name: 'bill.jpg', type: 'image/jpeg' });
});

test('a retained file outlives its original', async () => {
  const file = createCachedFile();
  await nativeFiles.retainFile('retained', file);

  new File(file.uri).delete();

  expect(await new File((await nativeFiles.findRetainedUri('retained'))!).text()).toBe('photo');
});

test('a released file is gone', async () => {
  await nativeFiles.retainFile('released', createCachedFile());

  await nativeFiles.releaseFile('released');

  expect(await nativeFiles.findRetainedUri('released')).toBeNull();
});

test('a shared document has no slashes in its name', async () => {
  await nativeFiles.shareContent({ name: 'INV/26-27/0001.pdf', type: 'application/pdf', content: new Uint8Array([1]) });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/INV-26-27-0001\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

test('a shared file has no brackets in its URI', async () => {
  await nativeFiles.shareContent({ name: 'policy[1].pdf', type: 'application/pdf', content: new Uint8Array([1]) });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/policy-1-\.pdf$/), expect.anything());
});

const DOWNLOAD = {
  name: 'all.zip',
  type: 'application/zip',
  url: 'https://example.com/all',
  headers: { Authorization: 'Bearer a' },
};

test('a download goes to disk with its headers and is shared from there', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file as File);

  await nativeFiles.shareDownload(DOWNLOAD);

  expect(downloadFile).toHaveBeenCalledWith(DOWNLOAD.url, expect.any(File), {
    headers: DOWNLOAD.headers,
    idempotent: true,
  });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/all\.zip$/), { mimeType: 'application/zip' });
});

test('a failed download is reported as such', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('status 404'));

  await expect(nativeFiles.shareDownload(DOWNLOAD)).rejects.toThrow(DownloadError);
});
