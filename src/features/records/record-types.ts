import type { RecordType } from '@/api/generated';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

interface RecordTypeInfo {
  icon: IconName;
  tone: Tone;
  /** The record's screen is `<basePath>/<id>` and its form is `<basePath>/<id>/edit`. */
  basePath: string;
}

export const RECORD_TYPES: Record<RecordType, RecordTypeInfo> = {
  customer: { icon: 'person', tone: 'rental', basePath: '/customers' },
  expense: { icon: 'card', tone: 'insurance', basePath: '/expenses' },
  invoice: { icon: 'receipt', tone: 'warning', basePath: '/invoices' },
  lead: { icon: 'funnel', tone: 'info', basePath: '/leads' },
  payment: { icon: 'wallet', tone: 'success', basePath: '/payments' },
};

export function getRecordPath(recordType: RecordType, id: string): string {
  return `${RECORD_TYPES[recordType].basePath}/${id}`;
}

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORD_TYPES, name);
}
