import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { deleteRecord, restoreRecord, type Collection, type Permission } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { showToast } from '@/lib/toast';
import type { Identified, Synced } from '@/offline/entity';
import { useCompanyPath, usePermission } from '@/stores/membership';
import type { Action } from '@/ui/action-grid';
import { goBack } from '@/ui/navigation';
import { useCommand, type Command } from '@/ui/use-command';

/** Deletes without a confirmation and offers Undo. */
export function useDeleteRecord(collection: Collection, id: string, title: string, onDeleted?: () => void): Command {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), collection, id };
  // This outlives the screen that deleted the record, so it cannot be a command.
  function undoDeletion() {
    restoreRecord({ path }).then(invalidateServerData, (error) => showToast('error', describeError(error)));
  }
  return useCommand(async () => {
    await deleteRecord({ path });
    onDeleted?.();
    showToast('success', t('trash.deleted', { title }), { label: t('trash.undo'), onPress: undoDeletion });
  });
}

/** The Delete entry of a record's menu, or false if the role may not delete it. It leaves the screen afterwards. */
export function useDeleteAction(
  collection: Collection,
  record: Synced<Identified>,
  {
    title,
    isOwn = false,
    ownPermission = 'record_delete_own',
  }: { title: string; isOwn?: boolean; ownPermission?: Permission },
): Action | false {
  const { t } = useTranslation();
  const deletion = useDeleteRecord(collection, record.id, title, goBack);
  const canDeleteAny = usePermission('record_delete');
  const canDeleteOwn = usePermission(ownPermission);
  // A record with queued writes is discarded from the Sync screen instead.
  const canDelete = !record.syncStatus && (canDeleteAny || (isOwn && canDeleteOwn));
  return canDelete && { label: t('trash.delete'), icon: 'trash', tone: 'danger', onPress: deletion.run };
}
