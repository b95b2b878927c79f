import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TaskRead } from '@/api/generated';
import { getFirstName, joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useMember } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useFollowUpStatus } from '../leads/follow-up';
import { useSetTaskStatus } from './completion';
import { PriorityBadge } from './priority';

function TaskBadge({ task }: { task: Synced<TaskRead> }) {
  const { t } = useTranslation();
  if (task.syncStatus) return <SyncBadge status={task.syncStatus} />;
  if (task.status === 'doing') return <Badge label={t('tasks.statuses.doing')} tone="info" />;
  return task.status === 'todo' && <PriorityBadge priority={task.priority} />;
}

export function TaskRow({ task }: { task: Synced<TaskRead> }) {
  const { t } = useTranslation();
  const { userId } = useMember();
  const statusChange = useSetTaskStatus(task.id, task.title);
  const due = useFollowUpStatus(task.dueAt);
  const isDone = task.status === 'done';
  const dueText = task.dueAt && !isDone ? due.text : '';
  const details = joinDetails(
    task.contactName ?? task.projectName,
    task.assigneeId !== userId && getFirstName(task.assigneeName),
  );

  return (
    <Row gap={4}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        label={t('tasks.completeNamed', { title: task.title })}
        onPress={() => statusChange.run(isDone ? 'todo' : 'done')}
        style={styles.checkbox}
      >
        <Icon name={isDone ? 'checkmark-circle' : 'ellipse-outline'} color={isDone ? 'success' : 'muted'} size={26} />
      </Touchable>
      <Touchable
        label={joinDetails(task.title, dueText, details)}
        onPress={() => router.push(`/tasks/${task.id}`)}
        style={styles.content}
      >
        <Column grow>
          <Text weight="medium" color={isDone ? 'muted' : 'text'} numberOfLines={2} style={isDone && styles.done}>
            {task.title}
          </Text>
          {details ? (
            <Text size={13} color="muted" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
          {dueText ? (
            <Text size={13} weight="medium" color={due.tone}>
              {dueText}
            </Text>
          ) : null}
        </Column>
        <TaskBadge task={task} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', marginLeft: -8 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  done: { textDecorationLine: 'line-through' },
});
