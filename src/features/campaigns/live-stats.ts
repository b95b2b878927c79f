import { getCampaignQueryKey, type CampaignRead, type CampaignStatsEvent } from '@/api/generated';
import { queryClient, refreshServerData } from '@/api/query-client';

const LIST_OPERATION_IDS = ['listCampaigns', 'listCampaignRecipients'];

/** Touches only campaign queries, so that a running campaign does not keep refetching other screens. */
export function applyCampaignStats({ companyId, campaignId, status, stopReason, counts }: CampaignStatsEvent): void {
  const queryKey = getCampaignQueryKey({ path: { companyId, id: campaignId } });
  queryClient.setQueryData<CampaignRead>(
    queryKey,
    (campaign) => campaign && { ...campaign, status, stopReason, counts },
  );
  // A response that is in flight may be older than the event.
  if (queryClient.isFetching({ queryKey })) void refreshServerData({ queryKey });
  for (const _id of LIST_OPERATION_IDS) void refreshServerData({ queryKey: [{ _id }] });
}
