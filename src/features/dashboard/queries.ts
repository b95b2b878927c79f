import {
  getDashboardOptions,
  getHomeLayoutOptions,
  saveHomeLayout,
  type Dashboard,
  type HomeCard,
  type HomeLayout,
} from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';

/** The company's headline figures, for Home and for list headers. */
export function useDashboard(): ReadState<Dashboard> {
  return useRead(getDashboardOptions({ path: useCompanyPath() }));
}

export function useHomeLayout(): ReadState<HomeLayout> {
  return useRead(getHomeLayoutOptions({ path: useCompanyPath() }));
}

export async function saveHomeCards(path: { companyId: string }, cards: HomeCard[]): Promise<void> {
  const { data: layout } = await saveHomeLayout({ path, body: { cards } });
  queryClient.setQueryData(getHomeLayoutOptions({ path }).queryKey, layout);
}
