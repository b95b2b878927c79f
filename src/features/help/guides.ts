import type { Mode, Permission } from '@/api/generated';
import type { help } from '@/i18n/en';
import type { Member } from '@/stores/membership';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';
import { canImport } from './import-action';

/** A guide's text is in the `help` catalog, so it ships with the app and needs no network. */
export interface Guide {
  id: keyof typeof help.guides;
  icon: IconName;
  /** The screen on which the task starts. */
  path: string;
  /** Left out for a guide that applies to every mode. */
  mode?: Mode;
  permission?: Permission;
}

export const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

const MODE_TONES: Record<Mode, Tone> = { sales: 'info', insurance: 'insurance', rental: 'rental' };

const GUIDES: Guide[] = [
  { id: 'lead', mode: 'sales', icon: 'funnel', path: '/leads', permission: 'lead_access' },
  { id: 'followUp', mode: 'sales', icon: 'call', path: '/today' },
  { id: 'quote', mode: 'sales', icon: 'document-text', path: '/quotes', permission: 'invoice_write' },
  { id: 'leadSource', mode: 'sales', icon: 'magnet', path: '/settings/integrations', permission: 'company_manage' },
  { id: 'policy', mode: 'insurance', icon: 'scan', path: '/policies/scan', permission: 'policy_write' },
  { id: 'renewal', mode: 'insurance', icon: 'refresh-circle', path: '/renewals', permission: 'policy_write' },
  { id: 'claim', mode: 'insurance', icon: 'medkit', path: '/claims', permission: 'policy_write' },
  { id: 'commission', mode: 'insurance', icon: 'ribbon', path: '/commissions', permission: 'commission_manage' },
  { id: 'asset', mode: 'rental', icon: 'laptop', path: '/equipment', permission: 'rental_write' },
  { id: 'challan', mode: 'rental', icon: 'document-text', path: '/challans/new', permission: 'rental_write' },
  { id: 'assetReturn', mode: 'rental', icon: 'swap-horizontal', path: '/challans', permission: 'rental_write' },
  { id: 'rentalBilling', mode: 'rental', icon: 'hourglass', path: '/pending-billing', permission: 'invoice_write' },
  { id: 'import', icon: 'cloud-upload', path: '/imports' },
  { id: 'invoice', icon: 'receipt', path: '/invoices/new', permission: 'invoice_write' },
  { id: 'collection', icon: 'wallet', path: '/invoices?view=unpaid', permission: 'payment_create' },
  { id: 'ticket', icon: 'help-buoy', path: '/tickets' },
  { id: 'report', icon: 'bar-chart', path: '/reports' },
  { id: 'team', icon: 'people', path: '/settings/team', permission: 'company_manage' },
  { id: 'offline', icon: 'cloud-offline', path: '/sync' },
];

export function getGuideTone({ mode }: Guide): Tone {
  return mode ? MODE_TONES[mode] : 'success';
}

/** The guides to the tasks that the member's role and the company's modes allow. */
export function listGuides(member: Member): Guide[] {
  return GUIDES.filter(({ mode }) => !mode || member.company.modes.includes(mode))
    .filter(({ permission }) => !permission || member.permissions.includes(permission))
    .filter(({ id }) => id !== 'import' || canImport(member));
}
