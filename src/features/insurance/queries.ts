import {
  getPolicyOptions,
  listInsurersOptions,
  listPolicies,
  listPoliciesInfiniteOptions,
  listPremiumsDueInfiniteOptions,
  listRenewalsInfiniteOptions,
  PolicyStatus,
  ReminderKind,
  type ListPoliciesData,
  type ListRenewalsData,
  type PolicyRead,
} from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { getZonedDate } from '@/lib/dates';
import { sumAmounts } from '@/lib/money';
import { findLocalRecord } from '@/offline/cached-records';
import type { Entity, Synced } from '@/offline/entity';
import { useQueueStore } from '@/offline/queue-store';
import { useRead, type ListState, type ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { hasSameFilters, useRecordList } from '@/offline/use-record-list';
import { prefetchFirstPage, prefetchRead, prefetchWorkingSet } from '@/offline/working-set';
import { useCompanyPath, useMember, type Member } from '@/stores/membership';
import { mergeCustomValues } from '../custom-fields/values';
import { customerEntity } from '../customers/queries';
import { findCachedMemberName } from '../team/queries';
import { previewPolicyStatus } from './policy-display';

export type PolicyQuery = NonNullable<ListPoliciesData['query']>;
export type RenewalQuery = NonNullable<ListRenewalsData['query']>;

export const CURRENT_STATUSES: PolicyStatus[] = ['active', 'due', 'expired'];
const WORKING_SET_QUERY: PolicyQuery = { status: CURRENT_STATUSES, sort: 'end_date' };

export const policyEntity: Entity<PolicyRead> = {
  name: 'policy',
  operationIds: ['listPolicies', 'getPolicy', 'listRenewals', 'listPremiumsDue', 'listRenewalChain'],
  listSearchValues: (policy) => [
    policy.policyNo,
    policy.customerName,
    policy.customerPhone,
    policy.vehicleNo,
    policy.insurer,
  ],
  applyMutation(policy, { mutation, queuedAt }, member) {
    if (mutation.type !== 'policy.create' && !(policy && mutation.type === 'policy.update')) return policy;
    const queuedDate = getZonedDate(queuedAt, member.company.timeZone);
    const defaults = {
      agentId: member.userId,
      createdAt: queuedAt,
      premiumsPaidThrough: queuedDate,
      remindersPaused: false,
    };
    // The request types also allow numbers as amounts, but the app's forms send only decimal strings.
    const merged = { ...defaults, ...policy, ...mutation.payload, id: mutation.recordId } as PolicyRead;
    const customer = findLocalRecord(customerEntity, member, merged.customerId);
    return {
      ...merged,
      customerName: customer?.name ?? policy?.customerName ?? '',
      customerPhone: customer ? customer.phone : policy?.customerPhone,
      agentName: findCachedMemberName(member, merged.agentId) ?? '',
      status: policy?.status === 'renewed' ? 'renewed' : previewPolicyStatus(merged.endDate, queuedDate),
      totalPremium: sumAmounts([merged.premium, merged.premiumGst ?? 0]).toFixed(2),
      custom: mergeCustomValues(policy?.custom ?? {}, merged.custom),
    };
  },
};

export function usePolicy(id: string): ReadState<Synced<PolicyRead>> {
  return useRecord(policyEntity, id, getPolicyOptions({ path: { ...useCompanyPath(), id } }));
}

export function findLocalPolicy(member: Member, id: string): PolicyRead | undefined {
  return findLocalRecord(policyEntity, member, id);
}

export function usePolicyList(query: PolicyQuery): ListState<Synced<PolicyRead>> {
  return useRecordList(policyEntity, listPoliciesInfiniteOptions({ path: useCompanyPath(), query }), {
    matchesWorkingSet: hasSameFilters(query, WORKING_SET_QUERY),
    isUnfiltered: hasSameFilters(query, { sort: query.sort }),
    parentId: query.customerId ?? undefined,
    includesCreated: (policy) => !query.customerId || policy.customerId === query.customerId,
  });
}

/** The policies with a queued renewal, or premium payment, that data fetched at `fetchedAt` does not reflect. */
export function useQueuedPolicyIds(kind: ReminderKind, fetchedAt = Infinity): string[] {
  const mutations = useQueueStore((state) => state.items)
    .filter((item) => (item.appliedAt ?? Infinity) >= fetchedAt && !item.error)
    .map((item) => item.mutation);
  return removeFalsy(
    kind === 'expiry'
      ? mutations.map(({ type, payload }) => type === 'policy.create' && payload.renewedFromId)
      : mutations.map(({ type, payload }) => type === 'premium_payment.create' && payload.policyId),
  );
}

/** Leaves out the rows that a queued write has dealt with. */
function useOpenRows(list: ListState<Synced<PolicyRead>>, kind: ReminderKind): ListState<Synced<PolicyRead>> {
  const queuedIds = useQueuedPolicyIds(kind, list.fetchedAt);
  return { ...list, data: list.data?.filter((policy) => !policy.notRenewingReason && !queuedIds.includes(policy.id)) };
}

export function useRenewalList(query: RenewalQuery): ListState<Synced<PolicyRead>> {
  const options = listRenewalsInfiniteOptions({ path: useCompanyPath(), query });
  return useOpenRows(useRecordList(policyEntity, options, { includesCreated: () => false }), 'expiry');
}

export function usePremiumsDue(query: RenewalQuery): ListState<Synced<PolicyRead>> {
  const options = listPremiumsDueInfiniteOptions({ path: useCompanyPath(), query });
  return useOpenRows(useRecordList(policyEntity, options, { includesCreated: () => false }), 'instalment');
}

/** The insurers that the member's policies are with, most used first. */
export function useUsedInsurers(): string[] {
  return useRead(listInsurersOptions({ path: useCompanyPath() })).data?.items ?? [];
}

/** Whether the company uses insurance mode and the member may add policies. */
export function useCanAddPolicies(): boolean {
  const { company, permissions } = useMember();
  return company.modes.includes('insurance') && permissions.includes('policy_write');
}

export async function prefetchPolicies({ companyId, company }: Member): Promise<void> {
  if (!company.modes.includes('insurance')) return;
  const path = { companyId };
  await Promise.all([
    prefetchWorkingSet(policyEntity, companyId, (page) =>
      listPolicies({ path, query: { ...WORKING_SET_QUERY, ...page } }),
    ),
    prefetchFirstPage(listRenewalsInfiniteOptions({ path, query: {} })),
    prefetchFirstPage(listPremiumsDueInfiniteOptions({ path, query: {} })),
    prefetchRead(listInsurersOptions({ path })),
  ]);
}
