import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaPeriod, type AgendaKind } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { formatDate } from '@/lib/dates';
import { useMember, useToday, type Member } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { AgendaRow } from './agenda-row';
import { PeriodTiles } from './period-tiles';
import { useAgenda, useAgendaCounts } from './queries';

function listKinds({ company }: Member): (AgendaKind | 'all')[] {
  const hasInsurance = company.modes.includes('insurance');
  return removeFalsy([
    'all',
    'follow_up',
    'task',
    hasInsurance && 'renewal',
    hasInsurance && 'premium',
    'due',
    'birthday',
  ]);
}

export function TodayScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<AgendaKind>();
  const [period, setPeriod] = useState<AgendaPeriod>();
  const kindOptions = listKinds(useMember()).map((value) => ({ value, label: t(`today.kinds.${value}`) }));
  const addAction = { label: t('tasks.add'), onPress: () => router.push('/tasks/new') };

  function clearFilters() {
    setKind(undefined);
    setPeriod(undefined);
  }

  return (
    <ListScreen
      title={t('common.today')}
      subtitle={formatDate(useToday())}
      actions={<HeaderButton isPrimary icon="add" {...addAction} />}
      headerContent={
        <>
          <PeriodTiles counts={useAgendaCounts(kind)} value={period} onChange={setPeriod} />
          <HeaderPills
            options={kindOptions}
            value={kind ?? 'all'}
            onChange={(value) => setKind(value === 'all' ? undefined : value)}
          />
        </>
      }
      list={useAgenda({ kind, period })}
      sections={{ getTitle: (item) => t(`today.periods.${item.period}`) }}
      renderItem={(item) => <AgendaRow item={item} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          message={t('today.empty')}
          action={{ ...addAction, label: t('tasks.new') }}
        />
      }
      onClearFilters={Boolean(kind ?? period) && clearFilters}
    />
  );
}
