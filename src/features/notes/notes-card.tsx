import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteRead } from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import { getFirstName, joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useCompany, useToday } from '@/stores/membership';
import { SyncBadge } from '@/ui/badge';
import { LinkButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { ListSkeleton } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import { getNoteKind, NoteSheet, type NoteTarget } from './note-sheet';
import { useNoteList } from './queries';

function NoteRow({ note }: { note: Synced<NoteRead> }) {
  const { t } = useTranslation();
  const time = formatInstant(note.createdAt, useCompany().timeZone, useToday());
  const { callOutcome, body } = note;

  return (
    <Row align="flex-start">
      <IconTile icon={callOutcome ? 'call' : 'document-text'} tone={callOutcome ? 'info' : 'warning'} size={36} />
      <Column grow gap={2} align="flex-start">
        {callOutcome ? (
          <Text weight="medium">{t('calls.logged', { outcome: t(`calls.outcomes.${callOutcome}`) })}</Text>
        ) : null}
        {body ? (
          <Text selectable size={14} style={{ alignSelf: 'stretch' }}>
            {body}
          </Text>
        ) : null}
        <Text size={13} color="muted">
          {joinDetails(getFirstName(note.authorName), time)}
        </Text>
        <SyncBadge status={note.syncStatus} />
      </Column>
    </Row>
  );
}

/** A record's notes and logged calls. */
export function NotesCard({ recordTitle, ...record }: NoteTarget) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const kind = getNoteKind(record.recordType);

  return (
    <TitledCard
      title={t(`notes.${kind}.title`)}
      action={<LinkButton label={t(`notes.${kind}.add`)} onPress={() => setIsAdding(true)} />}
    >
      <InlineList
        list={useNoteList(record)}
        skeleton={<ListSkeleton rowCount={1} />}
        emptyState={
          <Text size={14} color="muted">
            {t(`notes.${kind}.empty`)}
          </Text>
        }
      >
        {(notes) => (
          <DividedList>
            {notes.map((note) => (
              <NoteRow key={note.id} note={note} />
            ))}
          </DividedList>
        )}
      </InlineList>
      {isAdding && <NoteSheet {...record} recordTitle={recordTitle} onClose={() => setIsAdding(false)} />}
    </TitledCard>
  );
}
