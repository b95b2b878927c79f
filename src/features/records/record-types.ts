import type { RecordType } from '@/api/generated';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';
import { getCategoryLabel } from '../expenses/categories';

export interface RecordReference {
  recordType: RecordType;
  recordId: string;
}

interface RecordTypeInfo {
  icon: IconName;
  tone: Tone;
  /** The record's screen is `<basePath>/<id>` and its form is `<basePath>/<id>/edit`. Some types have neither. */
  basePath?: string;
}

export const RECORD_TYPES: Record<RecordType, RecordTypeInfo> = {
  advance: { icon: 'cash', tone: 'success', basePath: '/advances' },
  deposit: { icon: 'lock-closed', tone: 'rental', basePath: '/advances' },
  credit_note: { icon: 'return-down-back', tone: 'warning', basePath: '/credit-notes' },
  journal: { icon: 'create', tone: 'info', basePath: '/journals' },
  quote: { icon: 'document-text', tone: 'info', basePath: '/invoices' },
  // Metro serves its own files under /assets.
  asset: { icon: 'laptop', tone: 'rental', basePath: '/equipment' },
  challan: { icon: 'document-text', tone: 'rental', basePath: '/challans' },
  attachment: { icon: 'attach', tone: 'info' },
  automation: { icon: 'flash', tone: 'warning', basePath: '/automations' },
  campaign: { icon: 'megaphone', tone: 'info', basePath: '/campaigns' },
  company: { icon: 'business', tone: 'info' },
  custom_field: { icon: 'options', tone: 'insurance' },
  customer: { icon: 'person', tone: 'rental', basePath: '/customers' },
  expense: { icon: 'card', tone: 'insurance', basePath: '/expenses' },
  invitation: { icon: 'mail', tone: 'info' },
  invoice: { icon: 'receipt', tone: 'warning', basePath: '/invoices' },
  lead: { icon: 'funnel', tone: 'info', basePath: '/leads' },
  lead_source: { icon: 'magnet', tone: 'info', basePath: '/settings/lead-sources' },
  member: { icon: 'people', tone: 'rental' },
  payment: { icon: 'wallet', tone: 'success', basePath: '/payments' },
  claim: { icon: 'medkit', tone: 'insurance', basePath: '/claims' },
  commission: { icon: 'ribbon', tone: 'success' },
  policy: { icon: 'shield-checkmark', tone: 'insurance', basePath: '/policies' },
  premium_payment: { icon: 'wallet', tone: 'success' },
  project: { icon: 'folder-open', tone: 'info', basePath: '/projects' },
  task: { icon: 'checkbox', tone: 'info', basePath: '/tasks' },
  template: { icon: 'flash', tone: 'info', basePath: '/templates' },
  ticket: { icon: 'help-buoy', tone: 'insurance', basePath: '/tickets' },
};

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORD_TYPES, name);
}

export function getRecordPath({ recordType, recordId }: RecordReference): string | undefined {
  const { basePath } = RECORD_TYPES[recordType];
  return basePath && `${basePath}/${recordId}`;
}

/** The server titles an expense with its category, which the app translates. */
export function formatRecordTitle({ recordType, title }: { recordType: RecordType; title: string | null }): string {
  return recordType === 'expense' ? getCategoryLabel(title ?? '') : (title ?? '');
}
