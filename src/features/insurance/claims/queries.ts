import { getClaimOptions, listClaimsInfiniteOptions, type ClaimRead, type ListClaimsData } from '@/api/generated';
import type { Entity, Synced } from '@/offline/entity';
import type { ListState, ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { hasSameFilters, useRecordList } from '@/offline/use-record-list';
import { useCompanyPath } from '@/stores/membership';
import { findLocalPolicy } from '../queries';

export const claimEntity: Entity<ClaimRead> = {
  name: 'claim',
  operationIds: ['listClaims', 'getClaim'],
  listSearchValues: (claim) => [claim.claimNo, claim.customerName, claim.policyNo],
  applyMutation(claim, { mutation }, member) {
    if (mutation.type === 'claim.create') {
      const { payload } = mutation;
      const policy = findLocalPolicy(member, payload.policyId);
      return {
        status: 'filed',
        ...payload,
        id: mutation.recordId,
        amount: String(payload.amount),
        settledAmount: payload.settledAmount?.toString(),
        policyNo: policy?.policyNo ?? '',
        policyType: policy?.type ?? 'health',
        insurer: policy?.insurer ?? '',
        customerName: policy?.customerName ?? '',
      };
    }
    if (!claim || mutation.type !== 'claim.update') return claim;
    const merged = { ...claim, ...mutation.payload };
    return {
      ...merged,
      amount: String(merged.amount),
      settledAmount: merged.status === 'settled' ? merged.settledAmount?.toString() : null,
    };
  },
};

export function useClaim(id: string): ReadState<Synced<ClaimRead>> {
  return useRecord(claimEntity, id, getClaimOptions({ path: { ...useCompanyPath(), id } }));
}

export function useClaimList(query: NonNullable<ListClaimsData['query']>): ListState<Synced<ClaimRead>> {
  return useRecordList(claimEntity, listClaimsInfiniteOptions({ path: useCompanyPath(), query }), {
    isUnfiltered: hasSameFilters(query, {}),
    parentId: query.policyId ?? undefined,
    includesCreated: (claim) => !query.policyId || claim.policyId === query.policyId,
  });
}
