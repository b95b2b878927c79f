import {
  getChallanOptions,
  getChallanQueryKey,
  listChallans,
  listChallansInfiniteOptions,
  type ChallanRead,
  type ListChallansData,
} from '@/api/generated';
import { invalidateServerData, queryClient } from '@/api/query-client';
import type { Entity } from '@/offline/entity';
import type { ListState, ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { hasSameFilters, useRecordList } from '@/offline/use-record-list';
import { prefetchWorkingSet } from '@/offline/working-set';
import { playSuccessHaptic } from '@/services/haptics';
import { useCompanyPath, type Member } from '@/stores/membership';
import { listAssetSearchValues } from '../assets/serials';

export type ChallanQuery = NonNullable<ListChallansData['query']>;

export const OPEN_CHALLANS_QUERY: ChallanQuery = { status: ['open'] };

export const challanEntity: Entity<ChallanRead> = {
  name: 'challan',
  operationIds: ['listChallans', 'getChallan'],
  listSearchValues: ({ number, customerName, lines }) => [
    number,
    customerName,
    ...lines.flatMap((line) => listAssetSearchValues(line.asset)),
  ],
  // Challans need a connection, so no write is ever queued.
  applyMutation: (challan) => challan,
};

export function useChallan(id: string): ReadState<ChallanRead> {
  return useRecord(challanEntity, id, getChallanOptions({ path: { ...useCompanyPath(), id } }));
}

export function useChallanList(query: ChallanQuery): ListState<ChallanRead> {
  return useRecordList(challanEntity, listChallansInfiniteOptions({ path: useCompanyPath(), query }), {
    matchesWorkingSet: hasSameFilters(query, OPEN_CHALLANS_QUERY),
    isUnfiltered: hasSameFilters(query, {}),
    parentId: query.customerId ?? undefined,
  });
}

/** Shows the challan that a write returned at once, and refetches everything else. */
export function storeChallan(companyId: string, challan: ChallanRead): void {
  playSuccessHaptic();
  void invalidateServerData();
  queryClient.setQueryData(getChallanQueryKey({ path: { companyId, id: challan.id } }), challan);
}

export async function prefetchOpenChallans({ companyId, company }: Member): Promise<void> {
  if (!company.modes.includes('rental')) return;
  await prefetchWorkingSet(challanEntity, companyId, (page) =>
    listChallans({ path: { companyId }, query: { ...OPEN_CHALLANS_QUERY, ...page } }),
  );
}
