import { useTranslation } from 'react-i18next';
import { isUnsynced } from '@/offline/queue-item';
import { useQueueStore } from '@/offline/queue-store';
import { useIsSyncDelayed } from '@/offline/use-is-sync-delayed';
import { useMember } from '@/stores/membership';
import { Notice } from '@/ui/notice';

/** The server computes Home's figures, so they lack the company's queued writes. */
export function UnsyncedNotice() {
  const { t } = useTranslation();
  const { companyId } = useMember();
  const hasQueuedWrites = useQueueStore(({ items }) =>
    items.some((item) => isUnsynced(item) && item.mutation.companyId === companyId),
  );
  return useIsSyncDelayed(hasQueuedWrites) && <Notice text={t('home.unsyncedNotice')} />;
}
