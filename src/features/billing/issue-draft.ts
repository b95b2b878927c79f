import { getInvoiceQueryKey, issueInvoice } from '@/api/generated';
import { invalidateServerData, queryClient } from '@/api/query-client';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';

export async function issueDraft(companyId: string, id: string): Promise<void> {
  const request = { path: { companyId, id } };
  const { data: invoice } = await issueInvoice(request);
  // First, because it cancels any request for the draft that is still in flight.
  void invalidateServerData();
  queryClient.setQueryData(getInvoiceQueryKey(request), invoice);
  showToast('success', i18n.t('billing.issued', { number: invoice.number }));
}
