import { getProjectOptions, listProjects, listProjectsInfiniteOptions, type ProjectRead } from '@/api/generated';
import { findLocalRecord } from '@/offline/cached-records';
import type { Entity, Synced } from '@/offline/entity';
import type { ListState, ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { useRecordList } from '@/offline/use-record-list';
import { prefetchWorkingSet } from '@/offline/working-set';
import { useCompanyPath, type Member } from '@/stores/membership';
import type { Option } from '@/ui/chips';

const PAGE_SIZE = 200;

const projectEntity: Entity<ProjectRead> = {
  name: 'project',
  operationIds: ['listProjects', 'getProject'],
  listSearchValues: (project) => [project.name],
  applyMutation(project, { mutation, queuedAt }) {
    if (mutation.type === 'project.create')
      return { ...mutation.payload, id: mutation.recordId, createdAt: queuedAt, taskCount: 0, doneCount: 0 };
    return project && mutation.type === 'project.update' ? { ...project, ...mutation.payload } : project;
  },
};

export function useProject(id: string): ReadState<Synced<ProjectRead>> {
  return useRecord(projectEntity, id, getProjectOptions({ path: { ...useCompanyPath(), id } }));
}

export function useProjectList(searchText?: string): ListState<Synced<ProjectRead>> {
  const options = listProjectsInfiniteOptions({ path: useCompanyPath(), query: { q: searchText, limit: PAGE_SIZE } });
  return useRecordList(projectEntity, options, { matchesWorkingSet: true });
}

/** The newest 200 projects. */
export function useProjectOptions(): Option<string>[] {
  return useProjectList().data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
}

export function findLocalProjectName(member: Member, id: string): string | undefined {
  return findLocalRecord(projectEntity, member, id)?.name;
}

export function prefetchProjects({ companyId }: Member): Promise<void> {
  return prefetchWorkingSet(projectEntity, companyId, (query) => listProjects({ path: { companyId }, query }));
}
