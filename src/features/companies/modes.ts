import { Mode } from '@/api/generated';
import { i18n } from '@/i18n';
import type { Option } from '@/ui/chips';
import type { IconName } from '@/ui/icon';

const MODE_ICONS: Record<Mode, IconName> = {
  sales: 'trending-up',
  insurance: 'shield-checkmark',
  rental: 'laptop-outline',
};

export function listModeOptions(modes: Mode[] = Object.values(Mode)): Option<Mode>[] {
  return modes.map((mode) => ({ value: mode, label: i18n.t(`companies.modes.${mode}`), icon: MODE_ICONS[mode] }));
}
