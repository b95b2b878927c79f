import {
  getInvoiceOptions,
  getPaymentOptions,
  listBilledItemsOptions,
  listInvoices,
  listInvoicesInfiniteOptions,
  listPaymentsInfiniteOptions,
  type InvoiceRead,
  type InvoiceStatus,
  type ListInvoicesData,
  type ListPaymentsData,
  type PaymentRead,
} from '@/api/generated';
import { findLocalRecord } from '@/offline/cached-records';
import type { Synced } from '@/offline/entity';
import type { ListState, ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { hasSameFilters, useRecordList } from '@/offline/use-record-list';
import { prefetchFirstPage, prefetchRead, prefetchWorkingSet } from '@/offline/working-set';
import { useCompanyPath, useMember, type Member } from '@/stores/membership';
import { invoiceEntity, paymentEntity } from './entities';

export type InvoiceQuery = NonNullable<ListInvoicesData['query']>;

export const UNPAID_STATUSES: InvoiceStatus[] = ['issued', 'partial'];

const WORKING_SET_QUERY: InvoiceQuery = { status: UNPAID_STATUSES, sort: 'newest' };

export function useInvoice(id: string): ReadState<Synced<InvoiceRead>> {
  return useRecord(invoiceEntity, id, getInvoiceOptions({ path: { ...useCompanyPath(), id } }));
}

export function useInvoiceList(query: InvoiceQuery): ListState<Synced<InvoiceRead>> {
  const includesDrafts = !query.dueBy && (query.status?.includes('draft') ?? true);
  return useRecordList(invoiceEntity, listInvoicesInfiniteOptions({ path: useCompanyPath(), query }), {
    matchesWorkingSet: hasSameFilters(query, WORKING_SET_QUERY),
    isUnfiltered: hasSameFilters(query, { sort: query.sort }),
    parentId: query.leadId ?? undefined,
    includesCreated: (draft) =>
      includesDrafts &&
      draft.kind === (query.kind ?? 'invoice') &&
      (!query.leadId || draft.leadId === query.leadId) &&
      (!query.customerId || draft.customerId === query.customerId),
  });
}

export function usePayment(id: string): ReadState<Synced<PaymentRead>> {
  return useRecord(paymentEntity, id, getPaymentOptions({ path: { ...useCompanyPath(), id } }));
}

export function usePaymentList(query: NonNullable<ListPaymentsData['query']>): ListState<Synced<PaymentRead>> {
  const member = useMember();
  return useRecordList(paymentEntity, listPaymentsInfiniteOptions({ path: useCompanyPath(), query }), {
    isUnfiltered: hasSameFilters(query, {}),
    includesCreated: ({ invoiceId }) =>
      (!query.invoiceId || invoiceId === query.invoiceId) &&
      (!query.customerId || findLocalRecord(invoiceEntity, member, invoiceId)?.customerId === query.customerId),
  });
}

export async function prefetchUnpaidInvoices({ companyId }: Member): Promise<void> {
  const path = { companyId };
  await Promise.all([
    prefetchWorkingSet(invoiceEntity, companyId, (page) =>
      listInvoices({ path, query: { ...WORKING_SET_QUERY, ...page } }),
    ),
    prefetchFirstPage(listInvoicesInfiniteOptions({ path, query: { sort: 'newest' } })),
    prefetchRead(listBilledItemsOptions({ path })),
    prefetchFirstPage(listPaymentsInfiniteOptions({ path, query: {} })),
  ]);
}
