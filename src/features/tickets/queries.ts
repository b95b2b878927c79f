import {
  getTicketOptions,
  listTickets,
  listTicketsInfiniteOptions,
  type ListTicketsData,
  type TicketRead,
} from '@/api/generated';
import { findLocalRecord } from '@/offline/cached-records';
import type { Entity, Synced } from '@/offline/entity';
import type { ListState, ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { hasSameFilters, useRecordList } from '@/offline/use-record-list';
import { prefetchWorkingSet } from '@/offline/working-set';
import { useCompanyPath, type Member } from '@/stores/membership';
import { mergeCustomValues } from '../custom-fields/values';
import { customerEntity } from '../customers/queries';
import { findCachedMemberName } from '../team/queries';
import { UNRESOLVED_STATUSES } from './status';

export type TicketQuery = NonNullable<ListTicketsData['query']>;

const WORKING_SET_QUERY: TicketQuery = { status: UNRESOLVED_STATUSES, sort: 'newest' };

export const ticketEntity: Entity<TicketRead> = {
  name: 'ticket',
  operationIds: ['listTickets', 'getTicket'],
  listSearchValues: (ticket) => [ticket.number, ticket.subject, ticket.customerName],
  applyMutation(ticket, { mutation, queuedAt }, member) {
    if (mutation.type === 'ticket.create') {
      const { assigneeId = member.userId, custom, ...fields } = mutation.payload;
      const customer = findLocalRecord(customerEntity, member, fields.customerId);
      return {
        priority: 'medium',
        status: 'open',
        ...fields,
        id: mutation.recordId,
        createdAt: queuedAt,
        // The server assigns the number.
        number: '',
        reopenCount: 0,
        customerName: customer?.name ?? '',
        customerPhone: customer?.phone,
        assigneeId,
        assigneeName: findCachedMemberName(member, assigneeId),
        custom: mergeCustomValues({}, custom),
      };
    }
    if (!ticket || mutation.type !== 'ticket.update') return ticket;
    const merged = { ...ticket, ...mutation.payload };
    return {
      ...merged,
      assigneeName: findCachedMemberName(member, merged.assigneeId),
      recordTitle: merged.recordId === ticket.recordId ? ticket.recordTitle : null,
      resolvedAt: UNRESOLVED_STATUSES.includes(merged.status) ? null : (ticket.resolvedAt ?? queuedAt),
      custom: mergeCustomValues(ticket.custom, mutation.payload.custom),
    };
  },
};

export function useTicket(id: string): ReadState<Synced<TicketRead>> {
  return useRecord(ticketEntity, id, getTicketOptions({ path: { ...useCompanyPath(), id } }));
}

/** The working set has every unresolved ticket, so the customer and assignee filters are applied again on the phone. */
export function useTicketList(query: TicketQuery): ListState<Synced<TicketRead>> {
  const { customerId, assigneeId, status = UNRESOLVED_STATUSES, sort = 'newest', ...otherFilters } = query;
  const list = useRecordList(ticketEntity, listTicketsInfiniteOptions({ path: useCompanyPath(), query }), {
    matchesWorkingSet: hasSameFilters({ status, sort, ...otherFilters }, WORKING_SET_QUERY),
    parentId: customerId ?? undefined,
    includesCreated: (ticket) => query.status?.includes(ticket.status) ?? true,
  });
  const matchesQuery = (ticket: TicketRead) =>
    (!customerId || ticket.customerId === customerId) && (!assigneeId || ticket.assigneeId === assigneeId);
  return { ...list, data: list.data?.filter(matchesQuery) };
}

export function prefetchOpenTickets({ companyId }: Member): Promise<void> {
  return prefetchWorkingSet(ticketEntity, companyId, (page) =>
    listTickets({ path: { companyId }, query: { ...WORKING_SET_QUERY, ...page } }),
  );
}
