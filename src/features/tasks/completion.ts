import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import type { TaskStatus } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { findLocalRecord } from '@/offline/cached-records';
import { useSave } from '@/offline/use-save';
import { useMember } from '@/stores/membership';
import { useCommand, type Command } from '@/ui/use-command';
import { taskEntity } from './queries';

/** A completed task leaves its list, so completing one offers Undo. */
export function useSetTaskStatus(taskId: string, title: string): Command<TaskStatus> {
  const { t } = useTranslation();
  const member = useMember();
  const save = useSave();
  const saveStatus = (status: TaskStatus) =>
    save({ type: 'task.update', recordId: taskId, payload: { status } }, { title });

  return useCommand(async (status) => {
    const previousStatus = findLocalRecord(taskEntity, member, taskId)?.status ?? 'todo';
    await saveStatus(status);
    if (status !== 'done') return;
    showToast('success', t('tasks.completed', { title }), {
      label: t('trash.undo'),
      onPress: () => saveStatus(previousStatus).catch((error) => showToast('error', describeError(error))),
    });
  });
}
