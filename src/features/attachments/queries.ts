import { downloadAttachment, listAttachmentsInfiniteOptions, type AttachmentRead } from '@/api/generated';
import { TRANSFER_TIMEOUT_MS } from '@/api/uploads';
import { createId } from '@/lib/ids';
import type { Entity, Synced } from '@/offline/entity';
import { enqueueWrite } from '@/offline/queue-actions';
import { flushQueue } from '@/offline/queue-sender';
import type { ListState } from '@/offline/read-state';
import { useRecordList } from '@/offline/use-record-list';
import { useServices } from '@/services/device-services';
import type { LocalFile } from '@/services/files';
import { useCompanyPath } from '@/stores/membership';
import { useCommand, type Command } from '@/ui/use-command';
import type { RecordReference } from '../records/record-types';

export const attachmentEntity: Entity<AttachmentRead> = {
  name: 'attachment',
  operationIds: ['listAttachments'],
  listSearchValues: (attachment) => [attachment.fileName],
  applyMutation: (attachment, { mutation, queuedAt }) =>
    mutation.type === 'attachment.create'
      ? { ...mutation.payload, id: mutation.recordId, createdAt: queuedAt }
      : attachment,
};

export function useAttachments(record: RecordReference): ListState<Synced<AttachmentRead>> {
  return useRecordList(attachmentEntity, listAttachmentsInfiniteOptions({ path: useCompanyPath(), query: record }), {
    parentId: record.recordId,
    includesCreated: (attachment) => attachment.recordId === record.recordId,
  });
}

/** Returns a function that queues the file's upload and resolves to the attachment's id. */
export function useAttachFile(record: RecordReference): (file: LocalFile) => Promise<string> {
  const { companyId } = useCompanyPath();
  const { files } = useServices();
  return async (file) => {
    const id = createId();
    await files.retainFile(id, file);
    const payload = { ...record, fileName: file.name, contentType: file.type, byteCount: file.byteCount };
    await enqueueWrite(companyId, { type: 'attachment.create', recordId: id, payload }, file.name);
    void flushQueue();
    return id;
  };
}

export function useOpenAttachment(): Command<Pick<AttachmentRead, 'id' | 'fileName' | 'contentType'>> {
  const { companyId } = useCompanyPath();
  const { files } = useServices();
  return useCommand(async ({ id, fileName, contentType }) => {
    const { data } = await downloadAttachment({
      path: { companyId, id },
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await files.shareContent({ name: fileName, type: contentType, content: new Uint8Array(data as ArrayBuffer) });
  });
}
