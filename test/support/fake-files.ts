import type { FileService, LocalFile } from '@/services/files';

/** A file whose content is its URI, so that it needs no disk. */
export function createLocalFile(name: string, content: string | Buffer, type = 'application/octet-stream'): LocalFile {
  const bytes = Buffer.from(content);
  return { uri: bytes.toString('base64'), name, type, byteCount: bytes.length };
}

/** Script the picker with `pickFile.mockResolvedValue(createLocalFile(…))`. */
export function createFakeFiles() {
  const retainedUris = new Map<string, string>();
  const files = {
    pickFile: jest.fn(),
    shareContent: jest.fn(),
    shareDownload: jest.fn(),
    retainFile: async (key, { uri }) => void retainedUris.set(key, uri),
    findRetainedUri: async (key) => retainedUris.get(key) ?? null,
    releaseFile: async (key) => void retainedUris.delete(key),
    async buildFormData({ uri, name, type }, fields = {}) {
      const formData = new FormData();
      Object.entries(fields).forEach(([fieldName, value]) => formData.append(fieldName, value));
      formData.append('file', new Blob([Buffer.from(uri, 'base64')], { type }), name);
      return formData;
    },
  } satisfies FileService;
  return { ...files, retainedUris };
}
