import { useTranslation } from 'react-i18next';
import {
  getCampaignOptions,
  previewAudience,
  sendCampaignTest,
  type AudiencePreview,
  type AudienceRequest,
  type CampaignRead,
  type CampaignTest,
} from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { useCommand, type Command } from '@/ui/use-command';

export function useCampaign(id: string): ReadState<CampaignRead> {
  return useRead(getCampaignOptions({ path: { ...useCompanyPath(), id } }));
}

export function useAudiencePreview(body: AudienceRequest): ReadState<AudiencePreview> {
  const path = useCompanyPath();
  return useRead({
    queryKey: [{ _id: 'previewAudience', path, body }],
    queryFn: async ({ signal }) => (await previewAudience({ path, body, signal })).data,
  });
}

export function useSendTest(): Command<CampaignTest> {
  const { t } = useTranslation();
  const path = useCompanyPath();
  return useCommand(async (body: CampaignTest) => {
    await sendCampaignTest({ path, body });
    showToast('success', t('messaging.testSent'));
  });
}
