import { useTranslation } from 'react-i18next';
import type { TaskRead } from '@/api/generated';
import { useMember } from '@/stores/membership';
import { IconTile } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { findLocalTitle } from '../search/local-search';
import { openRecord } from './open-record';
import { RECORD_TYPES } from './record-types';

export type RecordLink = Pick<TaskRead, 'recordType' | 'recordId' | 'recordTitle'>;

/** A link that has not synced has no `recordTitle` yet, so it is looked up on the phone. */
export function useLinkTitle({ recordType, recordId, recordTitle }: RecordLink): string | undefined {
  const { t } = useTranslation();
  const member = useMember();
  if (!recordType || !recordId) return undefined;
  return recordTitle ?? findLocalTitle(member, { recordType, recordId }) ?? t(`records.types.${recordType}`);
}

/** The record that a task or ticket is about. It renders nothing without one. */
export function LinkedRecordCard({ link }: { link: RecordLink }) {
  const { t } = useTranslation();
  const title = useLinkTitle(link);
  const { recordType, recordId } = link;
  if (!recordType || !recordId || !title) return null;

  return (
    <ListCard
      hasChevron
      leading={<IconTile {...RECORD_TYPES[recordType]} />}
      title={title}
      subtitle={t(`records.types.${recordType}`)}
      onPress={() => openRecord({ recordType, recordId })}
    />
  );
}
