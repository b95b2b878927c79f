import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RecordType } from '@/api/generated';
import { useSave } from '@/offline/use-save';
import { createRequiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import type { RecordReference } from '../records/record-types';

const noteSchema = z.object({ body: createRequiredText(2000) });

export interface NoteTarget extends RecordReference {
  recordTitle: string;
}

/** Users call a ticket's notes comments. */
export function getNoteKind(recordType: RecordType): 'note' | 'comment' {
  return recordType === 'ticket' ? 'comment' : 'note';
}

export function NoteSheet({ recordTitle, onClose, ...record }: NoteTarget & { onClose: () => void }) {
  const { t } = useTranslation();
  const save = useSave();
  const noteId = useRecordId();
  const { control, createSubmitHandler } = useAppForm(noteSchema, { body: '' });
  const kind = getNoteKind(record.recordType);

  const saveNote = createSubmitHandler(async ({ body }) => {
    await save({ type: 'note.create', recordId: noteId, payload: { ...record, body } }, { title: recordTitle });
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t(`notes.${kind}.add`)}
      subtitle={recordTitle}
      icon="document-text-outline"
      submitLabel={t('common.save')}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <TextField control={control} name="body" label={t(`notes.${kind}.label`)} kind="multiline" />
    </FormSheet>
  );
}
