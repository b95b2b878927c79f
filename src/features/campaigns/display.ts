import { format } from 'date-fns';
import type { CampaignCounts, Segment } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatCount, joinDetails } from '@/lib/text';

/** `month` is 1 for January. */
export function formatMonthName(month: number): string {
  return format(new Date(2000, month - 1), 'LLLL');
}

/** The recipients who have had, or will have, a message. */
export function countAddressed({ waiting, sent, failed }: CampaignCounts): number {
  return waiting + sent + failed;
}

export function describeRecipientCount({ contactType = 'customer' }: Segment, count: number): string {
  return i18n.t(`campaigns.contactCounts.${contactType}`, { count, total: formatCount(count) });
}

export function describeSegment(segment: Segment): string {
  const { t } = i18n;
  const { contactType = 'customer', birthdayMonth, renewalWithinDays } = segment;
  const tags = segment.tags?.join(', ');
  const heldTypes = segment.heldPolicyTypes?.map((type) => t(`insurance.types.${type}`)).join(', ');
  const missingTypes = segment.missingPolicyTypes?.map((type) => t(`insurance.types.${type}`)).join(', ');
  return joinDetails(
    t(`campaigns.contactTypes.${contactType}`),
    segment.leadStages?.map((stage) => t(`leads.stages.${stage}`)).join(', '),
    tags && t('campaigns.filters.tags', { tags }),
    heldTypes && t('campaigns.filters.held', { types: heldTypes }),
    missingTypes && t('campaigns.filters.missing', { types: missingTypes }),
    birthdayMonth ? t('campaigns.filters.birthday', { month: formatMonthName(birthdayMonth) }) : null,
    renewalWithinDays ? t('campaigns.filters.renewal', { dayCount: renewalWithinDays }) : null,
  );
}
