import { listCreditNotesInfiniteOptions, type CreditNoteRead, type ListCreditNotesData } from '@/api/generated';
import { usePagedList, type ListState } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';

/** An invoice's list is not requested for a role that cannot read credit notes. */
export function useCreditNoteList(query: NonNullable<ListCreditNotesData['query']>): ListState<CreditNoteRead> {
  return usePagedList({
    ...listCreditNotesInfiniteOptions({ path: useCompanyPath(), query }),
    enabled: usePermission('books_manage') || !query.invoiceId,
  });
}
