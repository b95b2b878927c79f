export interface LocalFile {
  uri: string;
  name: string;
  type: string;
  byteCount: number;
}

export type FileSource = 'camera' | 'gallery' | 'document';

export class PermissionDeniedError extends Error {}

export class DownloadError extends Error {}

export interface FileService {
  /** Resolves to null if the user cancels. Throws `PermissionDeniedError` if the camera is not allowed. */
  pickFile(source: FileSource): Promise<LocalFile | null>;
  /** Copies the file to where the system will not clear it, under `key`. */
  retainFile(key: string, file: LocalFile): Promise<void>;
  /** The URI is looked up each time, because the app's directory moves when iOS updates the app. */
  findRetainedUri(key: string): Promise<string | null>;
  releaseFile(key: string): Promise<void>;
  /** Builds a multipart body with the file in the `file` field. */
  buildFormData(file: LocalFile, fields?: Record<string, string>): Promise<FormData>;
  /** Opens the system's share sheet, from which the user can view, send or save the content. */
  shareContent(file: { name: string; type: string; content: Uint8Array }): Promise<void>;
  /** Streams `url` to disk, without holding it in memory, and shares it. Throws `DownloadError` if the transfer fails. */
  shareDownload(file: { name: string; type: string; url: string; headers: Record<string, string> }): Promise<void>;
}
