import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TaskStatus, type TaskRead } from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import type { Synced } from '@/offline/entity';
import { useMember, useToday } from '@/stores/membership';
import { SyncBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderTitle } from '@/ui/header/header-title';
import { StageArrows } from '@/ui/header/stage-arrows';
import { IconTile } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { TitledCard, ValueRow } from '@/ui/sections';
import { Text } from '@/ui/text';
import { ActivityTimeline } from '../activity/activity-timeline';
import { startCall } from '../calls/start-call';
import { useFollowUpStatus } from '../leads/follow-up';
import { LinkedRecordCard } from '../records/linked-record-card';
import { useDeleteAction } from '../trash/deletion';
import { useSetTaskStatus } from './completion';
import { useTask } from './queries';

function TaskFacts({ task }: { task: TaskRead }) {
  const { t } = useTranslation();
  const { company } = useMember();
  const today = useToday();
  return (
    <Card gap={10}>
      <ValueRow label={t('fields.assigneeId')} value={task.assigneeName} />
      <ValueRow label={t('fields.priority')} value={t(`tasks.priorities.${task.priority}`)} />
      <ValueRow
        label={t('fields.remindAt')}
        value={task.remindAt && formatInstant(task.remindAt, company.timeZone, today)}
      />
      <ValueRow
        label={t('tasks.completedAt')}
        value={task.completedAt && formatInstant(task.completedAt, company.timeZone, today)}
      />
    </Card>
  );
}

function CallButton({ task: { recordType, recordId, contactName, contactPhone } }: { task: TaskRead }) {
  const { t } = useTranslation();
  if (!recordType || !recordId || !contactName || !contactPhone) return null;
  const call = { recordType, recordId, name: contactName, phone: contactPhone };
  return <Button variant="outline" icon="call-outline" label={t('common.call')} onPress={() => startCall(call)} />;
}

function TaskDetail({ task }: { task: Synced<TaskRead> }) {
  const { t } = useTranslation();
  const statusChange = useSetTaskStatus(task.id, task.title);
  const due = useFollowUpStatus(task.dueAt);
  const deleteAction = useDeleteAction('tasks', task, {
    title: task.title,
    isOwn: task.createdById === useMember().userId,
    ownPermission: 'task_delete_own',
  });
  const isDone = task.status === 'done';
  const editTask = () => router.push(`/tasks/${task.id}/edit`);

  return (
    <DetailScreen
      title={t('records.types.task')}
      actions={
        <>
          <HeaderButton label={t('tasks.edit')} icon="create-outline" onPress={editTask} />
          <HeaderMenu title={task.title} icon="checkbox-outline" actions={[deleteAction]} />
        </>
      }
      summary={
        <>
          <HeaderTitle title={task.title}>
            <SyncBadge status={task.syncStatus} />
          </HeaderTitle>
          <StageArrows
            stages={Object.values(TaskStatus).map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
            value={task.status}
            onSelect={statusChange.run}
          />
        </>
      }
      footer={
        <Row align="stretch">
          <CallButton task={task} />
          <Button
            grow
            variant={isDone ? 'outline' : 'primary'}
            icon={isDone ? 'refresh' : 'checkmark'}
            label={t(isDone ? 'tasks.reopen' : 'tasks.complete')}
            isLoading={statusChange.isRunning}
            onPress={() => statusChange.run(isDone ? 'todo' : 'done')}
          />
        </Row>
      }
    >
      {task.dueAt && !isDone ? (
        <ListCard
          hasChevron
          leading={<IconTile icon="alarm" tone={due.tone} />}
          title={t('fields.dueAt')}
          subtitle={due.text}
          subtitleColor={due.tone}
          onPress={editTask}
        />
      ) : null}
      {task.note ? (
        <TitledCard title={t('fields.note')}>
          <Text selectable size={14}>
            {task.note}
          </Text>
        </TitledCard>
      ) : null}
      <TaskFacts task={task} />
      <LinkedRecordCard link={task} />
      {task.projectName ? (
        <LinkedRecordCard link={{ recordType: 'project', recordId: task.projectId, recordTitle: task.projectName }} />
      ) : null}
      <ActivityTimeline recordType="task" recordId={task.id} />
    </DetailScreen>
  );
}

export function TaskDetailScreen() {
  const { t } = useTranslation();
  const task = useTask(useRouteId());
  return task.data ? <TaskDetail task={task.data} /> : <FallbackScreen title={t('records.types.task')} state={task} />;
}
