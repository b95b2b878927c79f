import { listNotesInfiniteOptions, type NoteRead } from '@/api/generated';
import type { Entity, Synced } from '@/offline/entity';
import type { ListState } from '@/offline/read-state';
import { useRecordList } from '@/offline/use-record-list';
import { useCompanyPath } from '@/stores/membership';
import type { RecordReference } from '../records/record-types';

const noteEntity: Entity<NoteRead> = {
  name: 'note',
  operationIds: ['listNotes'],
  listSearchValues: (note) => [note.body],
  applyMutation(note, { mutation, queuedAt }, { account }) {
    if (mutation.type !== 'note.create') return note;
    return { ...mutation.payload, id: mutation.recordId, createdAt: queuedAt, authorName: account.name };
  },
};

/** Newest first. A customer's notes include those of the leads that were converted to it. */
export function useNoteList(record: RecordReference): ListState<Synced<NoteRead>> {
  return useRecordList(noteEntity, listNotesInfiniteOptions({ path: useCompanyPath(), query: record }), {
    parentId: record.recordId,
    includesCreated: (note) => note.recordId === record.recordId,
  });
}
