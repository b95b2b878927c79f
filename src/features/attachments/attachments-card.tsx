import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentRead } from '@/api/generated';
import { formatByteCount } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { usePermission } from '@/stores/membership';
import { SyncBadge } from '@/ui/badge';
import { IconButton, LinkButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { Text } from '@/ui/text';
import type { RecordReference } from '../records/record-types';
import { useDeleteRecord } from '../trash/deletion';
import { FilePickerSheet } from './file-picker';
import { useAttachFile, useAttachments, useOpenAttachment } from './queries';

function AttachmentRow({ attachment }: { attachment: Synced<AttachmentRead> }) {
  const { t } = useTranslation();
  const opening = useOpenAttachment();
  const deletion = useDeleteRecord('attachments', attachment.id, attachment.fileName);
  const isUploaded = !attachment.syncStatus;
  const canDelete = usePermission('record_delete') && isUploaded;
  return (
    <Row gap={0}>
      <Column grow>
        <ListRow
          leading={<IconTile icon={attachment.contentType.startsWith('image/') ? 'image' : 'document-text'} />}
          title={attachment.fileName}
          subtitle={opening.isRunning ? t('common.loading') : formatByteCount(attachment.byteCount)}
          trailing={<SyncBadge status={attachment.syncStatus} />}
          onPress={isUploaded ? () => opening.run(attachment) : undefined}
        />
      </Column>
      {canDelete && (
        <IconButton
          label={t('trash.deleteNamed', { title: attachment.fileName })}
          icon="trash-outline"
          onPress={deletion.run}
        />
      )}
    </Row>
  );
}

export function AttachmentsCard({ canAttach = true, ...record }: RecordReference & { canAttach?: boolean }) {
  const { t } = useTranslation();
  const attachments = useAttachments(record);
  const attachFile = useAttachFile(record);
  const [isPicking, setIsPicking] = useState(false);
  const isUnavailable = !attachments.data && attachments.status === 'offline';
  return (
    <TitledCard
      title={t('attachments.title')}
      action={canAttach && <LinkButton label={t('attachments.add')} onPress={() => setIsPicking(true)} />}
    >
      {isUnavailable ? (
        <Text size={13} color="muted">
          {t('common.notAvailableOffline')}
        </Text>
      ) : (
        <InlineList list={attachments} emptyState={null} skeleton={null}>
          {(items) => (
            <DividedList>
              {items.map((attachment) => (
                <AttachmentRow key={attachment.id} attachment={attachment} />
              ))}
            </DividedList>
          )}
        </InlineList>
      )}
      {isPicking && (
        <FilePickerSheet title={t('attachments.add')} onPick={attachFile} onClose={() => setIsPicking(false)} />
      )}
    </TitledCard>
  );
}
