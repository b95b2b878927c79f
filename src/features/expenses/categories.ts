import { i18n } from '@/i18n';
import type { Option } from '@/ui/chips';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

interface CategoryStyle {
  icon: IconName;
  tone: Tone;
}

/** The categories that the app offers. The API takes any text, which is then shown as it is. */
const CATEGORY_STYLES = {
  travel: { icon: 'car', tone: 'info' },
  food: { icon: 'restaurant', tone: 'danger' },
  office: { icon: 'print', tone: 'insurance' },
  rent: { icon: 'business', tone: 'warning' },
  salaries: { icon: 'people', tone: 'info' },
  phone: { icon: 'wifi', tone: 'success' },
  utilities: { icon: 'flash', tone: 'warning' },
  marketing: { icon: 'megaphone', tone: 'rental' },
  purchases: { icon: 'cart', tone: 'success' },
  repairs: { icon: 'construct', tone: 'insurance' },
  other: { icon: 'card', tone: 'muted' },
} satisfies Record<string, CategoryStyle>;

function isBuiltInCategory(category: string): category is keyof typeof CATEGORY_STYLES {
  return Object.hasOwn(CATEGORY_STYLES, category);
}

export function getCategoryLabel(category: string): string {
  return isBuiltInCategory(category) ? i18n.t(`expenses.categories.${category}`) : category;
}

export function getCategoryStyle(category: string): CategoryStyle {
  return CATEGORY_STYLES[isBuiltInCategory(category) ? category : 'other'];
}

/** `currentCategory` is included even if it is not a built-in one. */
export function listCategoryOptions(currentCategory = 'other'): Option<string>[] {
  const categories = new Set([...Object.keys(CATEGORY_STYLES), currentCategory]);
  return [...categories].map((category) => ({ value: category, label: getCategoryLabel(category) }));
}
