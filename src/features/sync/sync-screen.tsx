import { useTranslation } from 'react-i18next';
import type { SyncStatus } from '@/offline/queue-item';
import { flushQueue } from '@/offline/queue-sender';
import { useQueueStore, useSyncCount } from '@/offline/queue-store';
import { createLocalList } from '@/offline/read-state';
import { Button } from '@/ui/button';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { QueueItemCard } from './queue-item-card';

const STATUS_ORDER: SyncStatus[] = ['needsAttention', 'pending'];

export function SyncScreen() {
  const { t } = useTranslation();
  const { items, statuses, isSyncing } = useQueueStore();
  const pendingCount = useSyncCount('pending');
  const rows = STATUS_ORDER.flatMap((status) =>
    items
      .filter((item) => statuses.get(item.mutation.id) === status)
      .map((item) => ({ id: item.mutation.id, item, status })),
  );
  return (
    <ListScreen
      title={t('sync.title')}
      subtitle={rows.length > 0 ? t('sync.unsyncedCount', { count: rows.length }) : undefined}
      list={createLocalList(rows)}
      sections={{ getTitle: ({ status }) => t(`sync.${status}`), hasSeparateCards: true }}
      renderItem={({ id, item, status }) => <QueueItemCard key={id} item={item} status={status} />}
      emptyState={<EmptyState icon="cloud-done" tone="success" message={t('sync.empty')} />}
      footer={
        pendingCount > 0 && (
          <Button needsConnection icon="sync" label={t('sync.syncNow')} isLoading={isSyncing} onPress={flushQueue} />
        )
      }
    />
  );
}
