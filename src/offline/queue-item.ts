import type { AttachmentRead, ErrorBody, SyncRequest } from '@/api/generated';

/** Queued like a mutation, but sent to its own multipart route. */
export interface UploadMutation {
  id: string;
  companyId: string;
  type: 'attachment.create';
  recordId: string;
  payload: Omit<AttachmentRead, 'id' | 'createdAt'>;
}

export type Mutation = SyncRequest['mutations'][number] | UploadMutation;

/** The stored form of a queued write. Later releases must keep reading it; see `docs/offline.md`. */
export interface QueueItem {
  formatVersion: 1;
  sequence: number;
  queuedAt: string;
  /** Names the record on the Sync screen. */
  title: string;
  mutation: Mutation;
  /** Set when the server refused the mutation. */
  error?: ErrorBody;
  /** Set when the server applied it. It is then overlaid only on data fetched before this time. */
  appliedAt?: number;
}

export type SyncStatus = 'pending' | 'needsAttention';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function isCreate(mutation: Mutation): boolean {
  return mutation.type.endsWith('.create');
}

export function isUnsynced(item: QueueItem): boolean {
  return item.appliedAt === undefined;
}

/** Returns the ids of the records that must exist on the server before `mutation` can apply. */
export function listDependencyIds(mutation: Mutation): string[] {
  const referencedIds = JSON.stringify(mutation.payload).match(UUID_PATTERN) ?? [];
  const otherIds = referencedIds.filter((id) => id !== mutation.recordId);
  return isCreate(mutation) ? otherIds : [mutation.recordId, ...otherIds];
}

/** Maps each unsynced mutation's id to its status. A refusal spreads to the items that depend on its record. */
export function getSyncStatuses(items: readonly QueueItem[]): Map<string, SyncStatus> {
  const missingRecordIds = new Set<string>();
  const statuses = new Map<string, SyncStatus>();
  for (const { mutation, error } of items.filter(isUnsynced)) {
    const isBlocked = missingRecordIds.size > 0 && listDependencyIds(mutation).some((id) => missingRecordIds.has(id));
    const needsAttention = error !== undefined || isBlocked;
    if (needsAttention && isCreate(mutation)) missingRecordIds.add(mutation.recordId);
    statuses.set(mutation.id, needsAttention ? 'needsAttention' : 'pending');
  }
  return statuses;
}
