import type { Permission } from '@/api/generated';
import { i18n } from '@/i18n';
import type { Member } from '@/stores/membership';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';
import type { Report } from '../custom-reports/queries';
import { BUILT_IN_CARD_KEYS, getReportCardKey, type BuiltInCardKey } from '../dashboard/home-layout';
import { DATASET_STYLES } from '../datasets/dataset-styles';

export interface CardOption {
  key: string;
  label: string;
  icon: IconName;
  tone: Tone;
}

const BUILT_IN_CARDS: Record<BuiltInCardKey, { icon: IconName; tone: Tone; permission?: Permission }> = {
  figures: { icon: 'speedometer', tone: 'info' },
  setup: { icon: 'checkmark-circle', tone: 'success', permission: 'company_manage' },
  today: { icon: 'today', tone: 'warning' },
  pipeline: { icon: 'funnel', tone: 'info', permission: 'lead_access' },
  // The other roles have their tickets among the key figures.
  tickets: { icon: 'help-buoy', tone: 'insurance', permission: 'lead_access' },
  totals: { icon: 'people', tone: 'rental' },
};

export function isCardPermitted({ permissions }: Member, key: BuiltInCardKey): boolean {
  const { permission } = BUILT_IN_CARDS[key];
  return !permission || permissions.includes(permission);
}

/** Every card that the member can put on Home. */
export function listCardOptions(member: Member, reports: Report[]): CardOption[] {
  return [
    ...BUILT_IN_CARD_KEYS.filter((key) => isCardPermitted(member, key)).map((key) => ({
      ...BUILT_IN_CARDS[key],
      key,
      label: i18n.t(`home.cards.${key}`),
    })),
    ...reports.map((report) => ({
      ...DATASET_STYLES[report.dataset.name],
      key: getReportCardKey(report),
      label: report.name,
    })),
  ];
}
