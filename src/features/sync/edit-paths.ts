import type { Mutation, SyncStatus } from '@/offline/queue-item';
import { getRecordPath, isRecordType } from '../records/record-types';

/** Returns the form that edits a queued write, if it has one. */
export function getEditPath({ type, recordId }: Mutation, status: SyncStatus): string | undefined {
  const [recordType = '', action] = type.split('.');
  // A payment has no update, and a pending one may already be on the server.
  if (type === 'payment.create' && status === 'pending') return undefined;
  if (!isRecordType(recordType) || (action !== 'create' && action !== 'update')) return undefined;
  const recordPath = getRecordPath({ recordType, recordId });
  return recordPath && `${recordPath}/edit`;
}
