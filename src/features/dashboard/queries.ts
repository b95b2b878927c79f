import { getDashboardOptions, type Dashboard } from '@/api/generated';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';

/** The company's headline figures, for Home and for list headers. */
export function useDashboard(): ReadState<Dashboard> {
  return useRead(getDashboardOptions({ path: useCompanyPath() }));
}
