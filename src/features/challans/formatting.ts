import type { BigSource } from 'big.js';
import type { Basis, ChallanActionKind, ChallanLineRead, ChallanRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { countDaysBetween } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { Option } from '@/ui/chips';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export const EWAY_BILL_THRESHOLD = 50_000;
const CONTRACT_WARNING_DAY_COUNT = 30;
// Stored in English, which is the language of printed documents.
const COMMON_ACCESSORIES = ['Charger', 'Bag', 'Mouse', 'Keyboard', 'Power cable'] as const;

export const ACTION_ICONS: Record<ChallanActionKind, IconName> = {
  return: 'return-down-back',
  replace: 'swap-horizontal',
  upgrade: 'arrow-up',
  extend: 'calendar-outline',
};

export function formatRent(amount: BigSource, basis: Basis): string {
  return i18n.t(basis === 'daily' ? 'assets.perDay' : 'assets.perMonth', { amount: formatMoney(amount) });
}

export function listOpenLines({ lines }: ChallanRead): ChallanLineRead[] {
  return lines.filter((line) => !line.endDate);
}

export function listAccessoryOptions(accessories: readonly string[]): Option<string>[] {
  return [...new Set(accessories)].map((value) => {
    const commonName = COMMON_ACCESSORIES.find((name) => name === value);
    return { value, label: commonName ? i18n.t(`challans.accessoryNames.${commonName}`) : value };
  });
}

export function listSuggestedAccessories(chosenAccessories: string[]): Option<string>[] {
  return listAccessoryOptions([...COMMON_ACCESSORIES, ...chosenAccessories]);
}

export function formatAccessories(accessories: string[]): string {
  return listAccessoryOptions(accessories)
    .map((option) => option.label)
    .join(', ');
}

/** Describes the end of an open contract, if it is near or past. */
export function getContractWarning(
  contractEnd: string | null,
  today: string,
): { label: string; tone: Tone } | undefined {
  if (!contractEnd) return undefined;
  const dayCount = countDaysBetween(today, contractEnd);
  if (dayCount > CONTRACT_WARNING_DAY_COUNT) return undefined;
  if (dayCount < 0) return { label: i18n.t('challans.endedDaysAgo', { count: -dayCount }), tone: 'danger' };
  return {
    label: dayCount ? i18n.t('challans.endsInDays', { count: dayCount }) : i18n.t('challans.endsToday'),
    tone: 'warning',
  };
}
