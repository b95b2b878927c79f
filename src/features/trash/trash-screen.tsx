import { useTranslation } from 'react-i18next';
import { listTrashInfiniteOptions, restoreRecord, type TrashItem } from '@/api/generated';
import { countDaysBetween, getZonedDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/lib/toast';
import { usePagedList } from '@/offline/read-state';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { useCommand } from '@/ui/use-command';
import { formatRecordTitle, RECORD_TYPES } from '../records/record-types';

function TrashCard({ item }: { item: TrashItem }) {
  const { t } = useTranslation();
  const company = useCompany();
  const remainingDayCount = countDaysBetween(useToday(), getZonedDate(item.restorableUntil, company.timeZone));
  const title = formatRecordTitle(item);
  const restoration = useCommand(async () => {
    await restoreRecord({ path: { companyId: company.id, collection: item.collection, id: item.id } });
    showToast('success', t('trash.restored', { title }));
  });
  return (
    <Card>
      <ListRow
        leading={<IconTile {...RECORD_TYPES[item.recordType]} />}
        title={title}
        subtitle={joinDetails(
          t(`records.types.${item.recordType}`),
          item.amount && formatMoney(item.amount),
          t('trash.daysLeft', { count: remainingDayCount }),
        )}
        trailing={
          <Button
            variant="tinted"
            label={t('trash.restore')}
            isLoading={restoration.isRunning}
            onPress={restoration.run}
          />
        }
      />
    </Card>
  );
}

export function TrashScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('trash.title')}
      subtitle={t('trash.subtitle')}
      list={usePagedList(listTrashInfiniteOptions({ path: useCompanyPath() }))}
      renderItem={(item) => <TrashCard key={item.id} item={item} />}
      emptyState={<EmptyState icon="trash" tone="muted" message={t('trash.empty')} />}
    />
  );
}
