import { listAdvancesInfiniteOptions, type AdvanceRead, type ListAdvancesData } from '@/api/generated';
import { usePagedList, type ListState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';

export function useAdvanceList(query: ListAdvancesData['query']): ListState<AdvanceRead> {
  return usePagedList(listAdvancesInfiniteOptions({ path: useCompanyPath(), query }));
}
