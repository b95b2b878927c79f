import {
  getBillingRunOptions,
  getRentalSummaryOptions,
  listPendingBillingInfiniteOptions,
  type BillingRunRead,
  type ListPendingBillingData,
  type PendingBilling,
  type PendingCustomer,
  type RentalSummary,
} from '@/api/generated';
import { queryClient } from '@/api/query-client';
import type { Identified } from '@/offline/entity';
import { usePagedList, useRead, type ListState, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';

const POLL_INTERVAL_MS = 1000;

/** `totals` is the first page, which has the figures of every page. */
export function usePendingBilling(query: ListPendingBillingData['query']): {
  totals: PendingBilling | undefined;
  customers: ListState<PendingCustomer & Identified>;
} {
  const { queryKey, queryFn, initialPageParam } = listPendingBillingInfiniteOptions({ path: useCompanyPath(), query });
  const list = usePagedList({ queryKey, queryFn, initialPageParam, getNextPageParam: (page) => page.nextCursor });
  return {
    totals: list.data && queryClient.getQueryData(queryKey)?.pages[0],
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
