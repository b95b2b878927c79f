import {
  getTaskOptions,
  listTasks,
  listTasksInfiniteOptions,
  type ListTasksData,
  type TaskRead,
} from '@/api/generated';
import type { Entity, Synced } from '@/offline/entity';
import type { ListState, ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { useRecordList } from '@/offline/use-record-list';
import { prefetchWorkingSet } from '@/offline/working-set';
import { useCompanyPath, type Member } from '@/stores/membership';
import { findCachedMemberName } from '../team/queries';
import { findLocalProjectName } from './projects/queries';

export type TaskQuery = NonNullable<ListTasksData['query']>;

export const taskEntity: Entity<TaskRead> = {
  name: 'task',
  operationIds: ['listTasks', 'getTask'],
  listSearchValues: (task) => [task.title],
  applyMutation(task, { mutation, queuedAt }, member) {
    const previewTask = (newTask: Omit<TaskRead, 'assigneeName'>): TaskRead => ({
      ...newTask,
      ...(newTask.recordId !== task?.recordId && { recordTitle: null, contactName: null, contactPhone: null }),
      assigneeName: findCachedMemberName(member, newTask.assigneeId) ?? '',
      projectName: newTask.projectId && findLocalProjectName(member, newTask.projectId),
    });
    if (mutation.type === 'task.create') {
      return previewTask({
        priority: 'medium',
        status: 'todo',
        isFollowUp: false,
        ...mutation.payload,
        id: mutation.recordId,
        createdAt: queuedAt,
        createdById: member.userId,
        assigneeId: mutation.payload.assigneeId ?? member.userId,
      });
    }
    return task && mutation.type === 'task.update' ? previewTask({ ...task, ...mutation.payload }) : task;
  },
};

export function useTask(id: string): ReadState<Synced<TaskRead>> {
  return useRecord(taskEntity, id, getTaskOptions({ path: { ...useCompanyPath(), id } }));
}

function matchesQuery(task: TaskRead, { assigneeId, projectId, recordId }: TaskQuery): boolean {
  return (
    (!assigneeId || task.assigneeId === assigneeId) &&
    (!projectId || task.projectId === projectId) &&
    (!recordId || task.recordId === recordId)
  );
}

function getDueTime({ dueAt }: TaskRead): number {
  return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
}

/** The working set has every open task, so the filters and the order are applied again on the phone. */
export function useTaskList(query: TaskQuery): ListState<Synced<TaskRead>> {
  const list = useRecordList(taskEntity, listTasksInfiniteOptions({ path: useCompanyPath(), query }), {
    matchesWorkingSet: !query.done && !query.customerId,
    parentId: query.recordId ?? query.projectId ?? query.customerId ?? undefined,
    includesCreated: (task) => !query.done && (!query.customerId || task.recordId === query.customerId),
  });
  const tasks = list.data?.filter((task) => matchesQuery(task, query));
  return { ...list, data: query.done ? tasks : tasks?.sort((left, right) => getDueTime(left) - getDueTime(right)) };
}

export function prefetchOpenTasks({ companyId }: Member): Promise<void> {
  return prefetchWorkingSet(taskEntity, companyId, (query) => listTasks({ path: { companyId }, query }));
}
