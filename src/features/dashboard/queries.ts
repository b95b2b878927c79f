import {
  getDashboardOptions,
  getHomeLayoutOptions,
  getSetupChecklistOptions,
  saveHomeLayout,
  type Dashboard,
  type HomeCard,
  type HomeLayout,
  type SetupChecklist,
} from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';

/** The company's headline figures, for Home and for list headers. */
export function useDashboard(): ReadState<Dashboard> {
  return useRead(getDashboardOptions({ path: useCompanyPath() }));
}

/** It is undefined for a role that has no checklist. */
export function useSetupChecklist(): ReadState<SetupChecklist> | undefined {
  const enabled = usePermission('company_manage');
  const checklist = useRead({ ...getSetupChecklistOptions({ path: useCompanyPath() }), enabled });
  return enabled ? checklist : undefined;
}

export function useHomeLayout(): ReadState<HomeLayout> {
  return useRead(getHomeLayoutOptions({ path: useCompanyPath() }));
}

export async function saveHomeCards(path: { companyId: string }, cards: HomeCard[]): Promise<void> {
  const { data: layout } = await saveHomeLayout({ path, body: { cards } });
  const { queryKey } = getHomeLayoutOptions({ path });
  // A response that is in flight would restore the old layout.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, layout);
}
