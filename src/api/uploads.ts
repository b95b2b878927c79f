export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
// A large file on a mobile network needs more than the usual 15 seconds.
export const TRANSFER_TIMEOUT_MS = 120_000;

interface MultipartOptions {
  body: never;
  bodySerializer: () => FormData;
  timeout: number;
}

/** Request options that send `formData` as it is. The generated serializer would JSON-encode React Native's file part. */
export function createMultipartOptions(formData: FormData): MultipartOptions {
  return { body: {} as never, bodySerializer: () => formData, timeout: TRANSFER_TIMEOUT_MS };
}
