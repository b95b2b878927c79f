import { useRef } from 'react';
import type { z } from 'zod';
import { cancelCampaign, createCampaign, scheduleCampaign, updateCampaign, type CampaignRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useCompanyPath } from '@/stores/membership';
import { useRecordId } from '@/ui/form/use-app-form';
import type { campaignSchema } from './schema';

type CampaignValues = z.output<typeof campaignSchema>;

/** Returns a function that stores the campaign, applies its timing and resolves to its id. */
export function useSaveCampaign(existingId: string | undefined): (values: CampaignValues) => Promise<string> {
  const id = useRecordId(existingId);
  const path = { ...useCompanyPath(), id };
  const hasAttemptedRef = useRef(false);

  async function storeCampaign(body: Omit<CampaignValues, 'timing' | 'scheduledAt'>): Promise<CampaignRead> {
    if (!existingId) {
      const isFirstAttempt = !hasAttemptedRef.current;
      hasAttemptedRef.current = true;
      const { data: campaign } = await createCampaign({ path, body: { id, ...body } });
      // A repeated create returns the first attempt's draft, without the edits made since.
      if (isFirstAttempt) return campaign;
    }
    return (await updateCampaign({ path, body })).data;
  }

  return async ({ timing, scheduledAt, ...body }) => {
    try {
      const { status } = await storeCampaign(body);
      if (timing !== 'draft')
        await scheduleCampaign({ path, body: { scheduledAt: timing === 'later' ? scheduledAt : null } });
      else if (status === 'scheduled') await cancelCampaign({ path });
      return id;
    } finally {
      void invalidateServerData();
    }
  };
}
