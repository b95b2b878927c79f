import { DownloadError, type FileService, type FileSource, type LocalFile } from '@/services/files';

const RETAINED_CACHE_NAME = 'triveni-uploads';

function pickFile(source: FileSource): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: source === 'document' ? '' : 'image/*',
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), name: file.name, type: file.type, byteCount: file.size } : null);
    };
    input.click();
  });
}

export const browserFiles: FileService = {
  pickFile,
  retainFile: async (key, { uri }) => (await caches.open(RETAINED_CACHE_NAME)).put(`/${key}`, await fetch(uri)),
  async findRetainedUri(key) {
    const response = await caches.match(`/${key}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  releaseFile: async (key) => void (await (await caches.open(RETAINED_CACHE_NAME)).delete(`/${key}`)),
  async buildFormData({ uri, name }, fields = {}) {
    const formData = new FormData();
    Object.entries(fields).forEach(([fieldName, value]) => formData.append(fieldName, value));
    formData.append('file', await (await fetch(uri)).blob(), name);
    return formData;
  },
  async shareContent({ name, type, content }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(content)], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  async shareDownload({ name, type, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new DownloadError(`Downloading name=${name} answered status=${response.status}`);
    await browserFiles.shareContent({ name, type, content: new Uint8Array(await response.arrayBuffer()) });
  },
};
