import { i18n } from '@/i18n';
import type { Option } from '@/ui/chips';
import type { IconName } from '@/ui/icon';

const CATEGORY_ICONS = {
  laptop: 'laptop-outline',
  desktop: 'desktop-outline',
  printer: 'print-outline',
  monitor: 'tv-outline',
  server: 'server-outline',
  tablet: 'tablet-portrait-outline',
  projector: 'videocam-outline',
  network: 'wifi-outline',
  ups: 'battery-charging-outline',
} satisfies Record<string, IconName>;

export const BUILT_IN_ASSET_CATEGORIES = Object.keys(CATEGORY_ICONS);

function isBuiltIn(name: string): name is keyof typeof CATEGORY_ICONS {
  return Object.hasOwn(CATEGORY_ICONS, name);
}

export function getAssetIcon(category: string): IconName {
  const name = category.toLowerCase();
  return isBuiltIn(name) ? CATEGORY_ICONS[name] : 'cube-outline';
}

export function getAssetCategoryLabel(category: string): string {
  const name = category.toLowerCase();
  return isBuiltIn(name) ? i18n.t(`assets.categories.${name}`) : category;
}

/** Of two spellings of a category, the later one is kept. */
export function listAssetCategoryOptions(categories: string[]): Option<string>[] {
  const spellings = new Map(categories.map((category) => [category.toLowerCase(), category]));
  return [...spellings.values()].map((value) => ({ value, label: getAssetCategoryLabel(value) }));
}
