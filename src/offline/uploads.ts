/** Attachments in the queue. The item holds the details, and the file service retains the content under its id. */
import { getErrorBody, getErrorStatus } from '@/api/errors';
import { createAttachment, type MutationResult } from '@/api/generated';
import { createMultipartOptions } from '@/api/uploads';
import type { FileService } from '@/services/files';
import { isUnsynced, type QueueItem, type UploadMutation } from './queue-item';
import { useQueueStore } from './queue-store';

/** Uploads the file and reports the outcome as `/sync` would. */
export async function sendUpload(
  files: FileService,
  userId: string,
  { id, companyId, recordId, payload }: UploadMutation,
): Promise<MutationResult> {
  const uri = await files.findRetainedUri(recordId);
  if (!uri)
    return {
      id,
      status: 422,
      error: { code: 'invalid_input', message: `key=${recordId} has no retained file`, fields: { file: 'file_empty' } },
    };
  const file = { uri, name: payload.fileName, type: payload.contentType, byteCount: payload.byteCount };
  const formData = await files.buildFormData(file, {
    id: recordId,
    recordType: payload.recordType,
    recordId: payload.recordId,
  });
  const request = { path: { companyId }, sessionUserId: userId, ...createMultipartOptions(formData) };
  try {
    return { id, status: (await createAttachment(request)).status };
  } catch (error) {
    const [status, body] = [getErrorStatus(error), getErrorBody(error)];
    if (!status || !body) throw error;
    return { id, status, error: body };
  }
}

function listRetainedKeys(items: QueueItem[]): string[] {
  return items
    .filter((item) => item.mutation.type === 'attachment.create' && isUnsynced(item))
    .map((item) => item.mutation.recordId);
}

/** Deletes each retained file once it is uploaded or discarded, until the returned function is called. */
export function releaseFinishedUploads(files: FileService): () => void {
  return useQueueStore.subscribe((state, previous) => {
    if (state.userId !== previous.userId || state.items === previous.items) return;
    const retainedKeys = listRetainedKeys(state.items);
    listRetainedKeys(previous.items)
      .filter((key) => !retainedKeys.includes(key))
      .forEach((key) => void files.releaseFile(key));
  });
}
