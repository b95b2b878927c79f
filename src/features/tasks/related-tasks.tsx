import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { TaskRead } from '@/api/generated';
import { LinkButton } from '@/ui/button';
import { DividedList } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { Text } from '@/ui/text';
import type { RecordReference } from '../records/record-types';
import { useTaskList, type TaskQuery } from './queries';
import { TaskRow } from './task-row';

type TaskParent = RecordReference | { projectId: string };

export function openNewTask(parent: TaskParent): void {
  router.push({ pathname: '/tasks/new', params: { ...parent } });
}

function renderTasks(tasks: TaskRead[]) {
  return (
    <DividedList>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </DividedList>
  );
}

/** The open and the completed tasks of a record or project. A new task gets `parent`. */
export function RelatedTasks({ query, parent }: { query: TaskQuery; parent: TaskParent }) {
  const { t } = useTranslation();
  const openTasks = useTaskList(query);
  const doneTasks = useTaskList({ ...query, done: true });

  return (
    <>
      <TitledCard
        title={t('tasks.statuses.todo')}
        action={<LinkButton label={t('tasks.add')} onPress={() => openNewTask(parent)} />}
      >
        <InlineList
          list={openTasks}
          emptyState={
            <Text size={14} color="muted">
              {t('tasks.empty')}
            </Text>
          }
        >
          {renderTasks}
        </InlineList>
      </TitledCard>
      {Boolean(doneTasks.data?.length) && (
        <TitledCard title={t('tasks.statuses.done')}>
          <InlineList list={doneTasks} emptyState={null}>
            {renderTasks}
          </InlineList>
        </TitledCard>
      )}
    </>
  );
}
