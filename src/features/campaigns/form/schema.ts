import { z } from 'zod';
import {
  Channel,
  ContactType,
  LeadStage,
  PolicyType,
  type CampaignRead,
  type Segment,
  type TemplatePurpose,
} from '@/api/generated';
import { createRequiredText } from '@/ui/form/schemas';
import type { AppForm } from '@/ui/form/use-app-form';
import { CONTACT_PURPOSES } from '../../messaging/template-text';

const segmentSchema = z.object({
  contactType: z.enum(ContactType),
  leadStages: z.array(z.enum(LeadStage)),
  tags: z.array(z.string()),
  heldPolicyTypes: z.array(z.enum(PolicyType)),
  missingPolicyTypes: z.array(z.enum(PolicyType)),
  birthdayMonth: z.string(),
  renewalWithinDays: z.string(),
});

/** Leaves out the filters of the other contact type, which the form hides but keeps. */
export function buildSegment({ contactType, leadStages, ...filters }: z.input<typeof segmentSchema>): Segment {
  if (contactType === 'lead') return { contactType, leadStages };
  return {
    ...filters,
    contactType,
    birthdayMonth: Number(filters.birthdayMonth) || undefined,
    renewalWithinDays: Number(filters.renewalWithinDays) || undefined,
  };
}

export const TIMINGS = ['now', 'later', 'draft'] as const;

export const campaignSchema = z
  .object({
    channel: z.enum(Channel),
    segment: segmentSchema.transform(buildSegment),
    templateId: z.string().min(1, 'required'),
    name: createRequiredText(60),
    timing: z.enum(TIMINGS),
    scheduledAt: z.string(),
  })
  .refine(({ timing, scheduledAt }) => timing !== 'later' || scheduledAt, {
    path: ['scheduledAt'],
    message: 'required',
  });

export type CampaignForm = AppForm<z.input<typeof campaignSchema>, z.output<typeof campaignSchema>>;

export function getCampaignFormValues({
  segment = {},
  ...campaign
}: Partial<CampaignRead>): z.input<typeof campaignSchema> {
  return {
    channel: campaign.channel ?? 'chat',
    segment: {
      contactType: segment.contactType ?? 'customer',
      leadStages: segment.leadStages ?? [],
      tags: segment.tags ?? [],
      heldPolicyTypes: segment.heldPolicyTypes ?? [],
      missingPolicyTypes: segment.missingPolicyTypes ?? [],
      birthdayMonth: String(segment.birthdayMonth ?? ''),
      renewalWithinDays: String(segment.renewalWithinDays ?? ''),
    },
    templateId: campaign.templateId ?? '',
    name: campaign.name ?? '',
    timing: campaign.scheduledAt ? 'later' : 'now',
    scheduledAt: campaign.scheduledAt ?? '',
  };
}

/** A renewal template names a policy, which only a renewal window provides. */
export function listTemplatePurposes({ renewalWithinDays }: Segment): TemplatePurpose[] {
  return renewalWithinDays ? ['renewal', ...CONTACT_PURPOSES] : CONTACT_PURPOSES;
}
