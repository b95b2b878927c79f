import type { DatasetFieldRead, Vocabulary } from '@/api/generated';
import { i18n } from '@/i18n';
import * as en from '@/i18n/en';
import * as hi from '@/i18n/hi';

type Labels = Record<string, string>;

function getCatalog(): typeof en {
  return i18n.language === 'hi' ? hi : en;
}

/** Maps each stored value of the vocabulary to its label in the current language. */
export function getValueLabels(vocabulary: Vocabulary | null): Labels {
  if (!vocabulary) return {};
  const { assets, billing, challans, claims, common, expenses, insurance, leads, states, tasks, tickets } =
    getCatalog();
  const labelsByVocabulary: Record<Vocabulary, Labels> = {
    asset_category: assets.categories,
    asset_status: assets.statuses,
    boolean: { true: common.yes, false: common.no },
    challan_status: { open: challans.views.open, ...challans.statuses },
    claim_status: claims.statuses,
    expense_category: expenses.categories,
    invoice_status: billing.statuses,
    lead_source: leads.sources,
    lead_stage: leads.stages,
    payment_mode: billing.modes,
    policy_status: insurance.statuses,
    policy_type: insurance.types,
    priority: tasks.priorities,
    rental_basis: challans.bases,
    state: states,
    task_status: tasks.statuses,
    ticket_status: tickets.statuses,
  };
  return labelsByVocabulary[vocabulary];
}

export function getFieldLabel({ key, label }: Pick<DatasetFieldRead, 'key' | 'label'>): string {
  const { fields, datasets }: { fields: Labels; datasets: { fields: Labels } } = getCatalog();
  return label ?? datasets.fields[key] ?? fields[key] ?? key;
}
