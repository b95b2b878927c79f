import type { CompanyRead, DatasetName, Mode } from '@/api/generated';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export const DATASET_STYLES: Record<DatasetName, { icon: IconName; tone: Tone; mode?: Mode }> = {
  leads: { icon: 'funnel', tone: 'info' },
  customers: { icon: 'people', tone: 'rental' },
  policies: { icon: 'shield-checkmark', tone: 'insurance', mode: 'insurance' },
  renewal_outcomes: { icon: 'refresh-circle', tone: 'insurance', mode: 'insurance' },
  claims: { icon: 'medkit', tone: 'insurance', mode: 'insurance' },
  commissions: { icon: 'ribbon', tone: 'insurance', mode: 'insurance' },
  assets: { icon: 'laptop', tone: 'rental', mode: 'rental' },
  challans: { icon: 'document-text', tone: 'rental', mode: 'rental' },
  rental_charges: { icon: 'laptop', tone: 'rental', mode: 'rental' },
  invoices: { icon: 'receipt', tone: 'success' },
  sales: { icon: 'trending-up', tone: 'success' },
  quotes: { icon: 'document-text', tone: 'success' },
  payments: { icon: 'wallet', tone: 'success' },
  expenses: { icon: 'card', tone: 'warning' },
  tasks: { icon: 'checkbox', tone: 'info' },
  tickets: { icon: 'help-buoy', tone: 'info' },
};

/** It is false for a dataset that a newer server has and this version of the app does not know. */
export function isDatasetInUse(name: DatasetName, { modes }: CompanyRead): boolean {
  if (!Object.hasOwn(DATASET_STYLES, name)) return false;
  const { mode } = DATASET_STYLES[name];
  return !mode || modes.includes(mode);
}
