import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { DownloadError, PermissionDeniedError, type FileService, type LocalFile } from './files';

const IMAGE_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // Converts HEIC, which the server and many recipients cannot read.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

// A document number has slashes. `File` leaves brackets and carets unescaped, and Android's URI parser rejects them.
const UNSAFE_NAME_CHARACTERS = /[/\\:*?"<>|%#[\]^]/g;

function describeFile(uri: string, name: string | null | undefined, type = 'application/octet-stream'): LocalFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, type, byteCount: file.size };
}

/** Android re-encodes a HEIC or AVIF image as JPEG, but reports the name and MIME type of the original. */
function describeImage({ uri, fileName, mimeType }: ImagePickerAsset): LocalFile {
  const isReencoded = uri.endsWith('.jpeg') && mimeType !== 'image/jpeg';
  if (isReencoded) return describeFile(uri, fileName?.replace(/\.\w+$/, '.jpg'), 'image/jpeg');
  return describeFile(uri, fileName, mimeType);
}

async function launchCamera(options: ImagePickerOptions): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new PermissionDeniedError('Camera permission was denied');
  return launchCameraAsync(options).catch((error: { code?: string }) => {
    // Before Android 10, the library also asks for the storage permission at this point.
    const isDenied = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw isDenied ? new PermissionDeniedError('Storage permission was denied') : error;
  });
}

async function pickImage(source: 'camera' | 'gallery'): Promise<LocalFile | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibraryAsync;
  const asset = (await launchPicker(IMAGE_OPTIONS)).assets?.[0];
  return asset ? describeImage(asset) : null;
}

async function pickDocument(): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  return asset ? describeFile(asset.uri, asset.name, asset.mimeType) : null;
}

function openDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

function getRetainedFile(key: string): File {
  return new File(openDirectory(Paths.document, 'uploads'), key);
}

function getSharedFile(name: string): File {
  return new File(openDirectory(Paths.cache, 'sharing'), name.replace(UNSAFE_NAME_CHARACTERS, '-'));
}

export const nativeFiles: FileService = {
  pickFile: (source) => (source === 'document' ? pickDocument() : pickImage(source)),
  retainFile: (key, { uri }) => new File(uri).copy(getRetainedFile(key)),
  async findRetainedUri(key) {
    const file = getRetainedFile(key);
    return file.exists ? file.uri : null;
  },
  async releaseFile(key) {
    const file = getRetainedFile(key);
    if (file.exists) file.delete();
  },
  async buildFormData({ uri, name, type }, fields = {}) {
    const formData = new FormData();
    Object.entries(fields).forEach(([fieldName, value]) => formData.append(fieldName, value));
    // React Native streams a part of this shape from its URI. The DOM types do not know it.
    formData.append('file', { uri, name, type } as unknown as Blob);
    return formData;
  },
  async shareContent({ name, type, content }) {
    const file = getSharedFile(name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: type });
  },
  async shareDownload({ name, type, url, headers }) {
    const file = getSharedFile(name);
    await File.downloadFileAsync(url, file, { headers, idempotent: true }).catch((cause: unknown) => {
      throw new DownloadError(`Downloading name=${name} failed`, { cause });
    });
    await shareAsync(file.uri, { mimeType: type });
  },
};
