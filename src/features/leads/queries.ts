import {
  getLeadOptions,
  listLeads,
  listLeadsInfiniteOptions,
  type LeadRead,
  type LeadUpdate,
  type ListLeadsData,
} from '@/api/generated';
import type { Entity, Synced } from '@/offline/entity';
import type { ListState, ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { hasSameFilters, useRecordList } from '@/offline/use-record-list';
import { prefetchWorkingSet } from '@/offline/working-set';
import { useCompanyPath, usePermission, type Member } from '@/stores/membership';
import { mergeCustomValues } from '../custom-fields/values';
import { findCachedMemberName } from '../team/queries';
import { OPEN_STAGES } from './stages';

export type LeadQuery = NonNullable<ListLeadsData['query']>;

const WORKING_SET_QUERY: LeadQuery = { stage: OPEN_STAGES, sort: 'newest' };

export const leadEntity: Entity<LeadRead> = {
  name: 'lead',
  operationIds: ['listLeads', 'getLead'],
  listSearchValues: (lead) => [lead.name, lead.phone, lead.email],
  applyMutation(lead, { mutation, queuedAt }, member) {
    const previewLead = (
      newLead: Omit<LeadRead, 'value' | 'custom'> & Pick<LeadUpdate, 'value' | 'custom'>,
    ): LeadRead => ({
      ...newLead,
      custom: mergeCustomValues(lead?.custom ?? {}, newLead.custom),
      value: newLead.value?.toString(),
      assigneeName: findCachedMemberName(member, newLead.assigneeId),
    });
    if (mutation.type === 'lead.create') {
      const defaults = { source: 'manual', stage: 'new', assigneeId: member.userId } as const;
      return previewLead({
        ...defaults,
        consentChannels: [],
        ...mutation.payload,
        id: mutation.recordId,
        createdAt: queuedAt,
      });
    }
    if (lead && mutation.type === 'lead.update') return previewLead({ ...lead, ...mutation.payload });
    if (lead && mutation.type === 'lead.convert')
      return { ...lead, stage: 'won', customerId: lead.customerId ?? mutation.payload.customerId };
    return lead;
  },
};

export function useLead(id: string): ReadState<Synced<LeadRead>> {
  return useRecord(leadEntity, id, getLeadOptions({ path: { ...useCompanyPath(), id } }));
}

/** The working set has every open lead, so a single stage is filtered again on the phone. */
export function useLeadList(query: LeadQuery): ListState<Synced<LeadRead>> {
  const options = {
    ...listLeadsInfiniteOptions({ path: useCompanyPath(), query }),
    enabled: usePermission('lead_access'),
  };
  const hasOnlyOpenStages = query.stage?.every((stage) => OPEN_STAGES.includes(stage));
  const list = useRecordList(leadEntity, options, {
    matchesWorkingSet: hasOnlyOpenStages && hasSameFilters({ ...query, stage: OPEN_STAGES }, WORKING_SET_QUERY),
    isUnfiltered: hasSameFilters(query, { sort: query.sort }),
    includesCreated: () => !query.customerId,
  });
  const onlyStage = query.stage?.length === 1 && query.stage[0];
  return onlyStage ? { ...list, data: list.data?.filter((lead) => lead.stage === onlyStage) } : list;
}

/** The visible leads with exactly this E.164 phone. */
export function useLeadsWithPhone(phone: string | null): LeadRead[] {
  const options = listLeadsInfiniteOptions({ path: useCompanyPath(), query: { q: phone } });
  const { data = [] } = useRecordList(leadEntity, { ...options, enabled: Boolean(phone) }, { isUnfiltered: true });
  return phone ? data.filter((lead) => lead.phone === phone) : [];
}

export async function prefetchOpenLeads({ companyId, permissions }: Member): Promise<void> {
  if (!permissions.includes('lead_access')) return;
  await prefetchWorkingSet(leadEntity, companyId, (page) =>
    listLeads({ path: { companyId }, query: { ...WORKING_SET_QUERY, ...page } }),
  );
}
