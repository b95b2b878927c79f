import {
  getBillingRunOptions,
  getRentalSummaryOptions,
  listPendingBillingInfiniteOptions,
  summarizePendingBillingOptions,
  type BillingRunRead,
  type PendingBillingTotals,
  type PendingCustomer,
  type RentalSummary,
  type SummarizePendingBillingData,
} from '@/api/generated';
import type { Identified } from '@/offline/entity';
import { usePagedList, useRead, type ListState, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';

const POLL_INTERVAL_MS = 1000;
// Each customer comes with a charge per asset and month.
const CUSTOMER_PAGE_SIZE = 20;

export function usePendingBilling(query: SummarizePendingBillingData['query']): {
  totals: PendingBillingTotals | undefined;
  customers: ListState<PendingCustomer & Identified>;
} {
  const path = useCompanyPath();
  const list = usePagedList(
    listPendingBillingInfiniteOptions({ path, query: { ...query, limit: CUSTOMER_PAGE_SIZE } }),
  );
  return {
    totals: useRead(summarizePendingBillingOptions({ path, query })).data,
    customers: { ...list, data: list.data?.map((customer) => ({ ...customer, id: customer.customerId })) },
  };
}

export function useRentalSummary(): ReadState<RentalSummary> {
  return useRead(getRentalSummaryOptions({ path: useCompanyPath() }));
}

/** Polls until the run has finished. */
export function useBillingRun(id: string): ReadState<BillingRunRead> {
  return useRead({
    ...getBillingRunOptions({ path: { ...useCompanyPath(), id } }),
    refetchInterval: ({ state }) => (state.data?.items.some((item) => !item.isDone) ? POLL_INTERVAL_MS : false),
  });
}
