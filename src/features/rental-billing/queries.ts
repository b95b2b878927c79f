import { useEffect } from 'react';
import {
  getBillingRunOptions,
  getRentalSummaryOptions,
  listBillingRunItemsInfiniteOptions,
  listPendingBillingInfiniteOptions,
  summarizePendingBillingOptions,
  type BillingRunItemRead,
  type BillingRunRead,
  type PendingBillingTotals,
  type PendingCustomer,
  type RentalSummary,
  type SummarizePendingBillingData,
} from '@/api/generated';
import { invalidateServerData, refreshServerData } from '@/api/query-client';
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

/** Polls the run until it has finished, and refetches its items whenever it has advanced. */
export function useBillingRun(id: string): {
  run: BillingRunRead | undefined;
  items: ListState<BillingRunItemRead & Identified>;
} {
  const path = { ...useCompanyPath(), id };
  const run = useRead({
    ...getBillingRunOptions({ path }),
    refetchInterval: ({ state }) => (state.data?.waitingCount ? POLL_INTERVAL_MS : false),
  });
  const list = usePagedList(listBillingRunItemsInfiniteOptions({ path }));
  const waitingCount = run.data?.waitingCount;

  useEffect(() => {
    if (waitingCount === 0) void invalidateServerData();
    else if (waitingCount) void refreshServerData({ queryKey: [{ _id: 'listBillingRunItems' }] });
  }, [waitingCount]);

  return {
    run: run.data,
    items: {
      ...list,
      data: list.data?.map((item) => ({ ...item, id: item.customerId })),
      refetch: () => Promise.all([run.refetch(), list.refetch()]),
    },
  };
}
