import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listJournalsInfiniteOptions } from '@/api/generated';
import { formatDate, formatMonth } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { usePagedList } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';

export function JournalListScreen() {
  const { t } = useTranslation();
  const journals = usePagedList(listJournalsInfiniteOptions({ path: useCompanyPath() }));
  const addAction = { label: t('books.newJournal'), onPress: () => router.push('/journals/new') };
  return (
    <ListScreen
      title={t('books.journals')}
      actions={usePermission('books_manage') && <HeaderButton isPrimary icon="add" {...addAction} />}
      list={journals}
      sections={{ getTitle: (journal) => formatMonth(journal.date) }}
      renderItem={({ id, kind, note, date, amount, reversedAt }) => (
        <ListRow
          leading={<IconTile icon={kind === 'opening' ? 'flag' : 'create'} tone={reversedAt ? 'muted' : 'info'} />}
          title={note ?? t(`books.kinds.${kind}`)}
          subtitle={formatDate(date)}
          amount={formatMoney(amount)}
          trailing={reversedAt && <Badge label={t('billing.reversed')} tone="danger" />}
          onPress={() => router.push(`/journals/${id}`)}
        />
      )}
      emptyState={<EmptyState icon="create" message={t('books.noJournals')} action={addAction} />}
    />
  );
}
