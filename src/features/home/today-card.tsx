import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { DividedList, ListRow } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { AgendaRow } from '../today/agenda-row';
import { formatAgendaCount, useAgenda, useAgendaCounts } from '../today/queries';

const MAX_ROW_COUNT = 3;

/** The start of the Today screen's list. */
export function TodayCard() {
  const { t } = useTranslation();
  const agenda = useAgenda();
  const counts = useAgendaCounts();
  const itemCount = counts ? counts.overdue + counts.today + counts.upcoming : 0;
  const linkLabel =
    itemCount > MAX_ROW_COUNT ? t('today.seeAllCount', { total: formatAgendaCount(itemCount) }) : t('today.seeAll');

  return (
    <TitledCard
      title={t('common.today')}
      action={<LinkButton label={linkLabel} onPress={() => router.push('/today')} />}
    >
      {agenda.data ? (
        <DividedList>
          {agenda.data.length === 0 && (
            <ListRow
              leading={<IconTile icon="checkmark-done" tone="success" />}
              title={t('today.allDone')}
              subtitle={t('today.empty')}
            />
          )}
          {agenda.data.slice(0, MAX_ROW_COUNT).map((item) => (
            <AgendaRow key={item.id} item={item} />
          ))}
        </DividedList>
      ) : (
        <ReadFallback state={agenda} skeleton={<ListSkeleton rowCount={2} />} />
      )}
    </TitledCard>
  );
}
