import { format, parseISO } from 'date-fns';
import { PolicyStatus, PolicyType, RenewalGroup, type PolicyRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { countDaysBetween } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import type { Option } from '@/ui/chips';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

const URGENT_DAY_COUNT = 7;
const DUE_DAY_COUNT = 30;
const GRACE_DAY_COUNT = 30;

export const POLICY_ICONS: Record<PolicyType, IconName> = {
  motor: 'car',
  health: 'medkit',
  life: 'heart',
  travel: 'airplane',
  wc: 'construct',
};
export const POLICY_STATUS_TONES: Record<PolicyStatus, Tone> = {
  active: 'success',
  due: 'warning',
  expired: 'danger',
  renewed: 'info',
  lapsed: 'muted',
};
export const RENEWAL_GROUP_TONES: Record<RenewalGroup, Tone> = {
  lapsed: 'danger',
  expired: 'danger',
  within_7_days: 'warning',
  within_30_days: 'info',
};

export function listPolicyTypeOptions(): Option<PolicyType>[] {
  return Object.values(PolicyType).map((value) => ({ value, label: i18n.t(`insurance.types.${value}`) }));
}

/** The group of a date that is at most 30 days away. */
export function getRenewalGroup(dueDate: string, today: string): RenewalGroup {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return dayCount < -GRACE_DAY_COUNT ? 'lapsed' : 'expired';
  return dayCount <= URGENT_DAY_COUNT ? 'within_7_days' : 'within_30_days';
}

/** The status of a queued policy until the server has given it one. */
export function previewPolicyStatus(endDate: string, today: string): PolicyStatus {
  if (countDaysBetween(today, endDate) > DUE_DAY_COUNT) return 'active';
  const group = getRenewalGroup(endDate, today);
  return group === 'lapsed' || group === 'expired' ? group : 'due';
}

/** Today, In 5 days or 3 days ago. */
export function formatDaysUntil(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return i18n.t('common.today');
  return i18n.t(dayCount > 0 ? 'insurance.inDays' : 'insurance.daysAgo', { count: Math.abs(dayCount) });
}

/** 13 Jan, or Jan 2028 for a date more than half a year away. Both fit a header figure. */
export function formatNearDate(date: string, today: string): string {
  return format(parseISO(date), Math.abs(countDaysBetween(today, date)) > 182 ? 'MMM yyyy' : 'd MMM');
}

/** MH 12 AB 1234 */
export function formatVehicleNo(vehicleNo: string): string {
  return (
    vehicleNo
      .toUpperCase()
      .match(/[A-Z]+|\d+/g)
      ?.join(' ') ?? vehicleNo
  );
}

/** The vehicle, the plan or the type. */
export function getCoverName({ vehicleNo, planName, type }: PolicyRead): string {
  if (vehicleNo) return formatVehicleNo(vehicleNo);
  return planName ?? i18n.t(type === 'wc' ? 'insurance.wcLong' : `insurance.types.${type}`);
}

export function describeCover(policy: PolicyRead): string {
  return joinDetails(policy.insurer, getCoverName(policy));
}
