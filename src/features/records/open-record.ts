import { router } from 'expo-router';
import { getRecordPath, type RecordReference } from './record-types';

/** Does nothing for a type that has no screen. */
export function openRecord(record: RecordReference): void {
  const path = getRecordPath(record);
  if (path) router.push(path);
}
