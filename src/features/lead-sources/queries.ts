import { getLeadSourceOptions, type LeadSourceRead } from '@/api/generated';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';

export function useLeadSource(id: string): ReadState<LeadSourceRead> {
  return useRead(getLeadSourceOptions({ path: { ...useCompanyPath(), id } }));
}
