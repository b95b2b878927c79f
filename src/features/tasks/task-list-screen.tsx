import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskRead } from '@/api/generated';
import { formatRelativeDay, getZonedDate } from '@/lib/dates';
import { useMember, useToday } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { ListExportButton } from '../exports/list-export-button';
import { getPeriod } from '../today/periods';
import { useTaskList } from './queries';
import { TaskRow } from './task-row';

const VIEWS = ['mine', 'team', 'done'] as const;

export function TaskListScreen() {
  const { t } = useTranslation();
  const { userId, company } = useMember();
  const today = useToday();
  const search = useSearch();
  const [view, setView] = useState<(typeof VIEWS)[number]>('mine');
  const query = {
    q: search.query,
    done: view === 'done',
    assigneeId: view === 'mine' ? userId : undefined,
  };
  const tasks = useTaskList(query);
  const addAction = { label: t('tasks.add'), onPress: () => router.push('/tasks/new') };

  function getSectionTitle({ completedAt, dueAt }: TaskRead) {
    if (completedAt) return formatRelativeDay(getZonedDate(completedAt, company.timeZone), today);
    return dueAt ? t(`today.periods.${getPeriod(dueAt, company.timeZone, today)}`) : t('tasks.noDueDate');
  }

  return (
    <ListScreen
      title={t('tasks.title')}
      actions={
        <>
          <ListExportButton kind="tasks" query={query} />
          <HeaderButton
            label={t('projects.title')}
            icon="folder-open-outline"
            onPress={() => router.push('/projects')}
          />
          <HeaderButton isPrimary icon="add" {...addAction} />
        </>
      }
      headerContent={
        <>
          <SearchBar search={search} placeholder={t('tasks.searchPlaceholder')} />
          <HeaderPills
            options={VIEWS.map((value) => ({ value, label: t(`tasks.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={tasks}
      sections={{ getTitle: getSectionTitle }}
      renderItem={(task) => <TaskRow key={task.id} task={task} />}
      emptyState={
        <EmptyState
          icon="checkbox"
          message={t(view === 'done' ? 'tasks.noneDone' : 'tasks.empty')}
          action={view !== 'done' && { ...addAction, label: t('tasks.new') }}
        />
      }
      onClearFilters={Boolean(search.query) && (() => search.setText(''))}
    />
  );
}
