import { ImportEntity, type Mode, type Permission } from '@/api/generated';
import type { Member } from '@/stores/membership';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

interface EntityDetails {
  icon: IconName;
  tone: Tone;
  listPath: string;
  permission?: Permission;
  mode?: Mode;
}

export const ENTITY_DETAILS: Record<ImportEntity, EntityDetails> = {
  customers: { icon: 'people', tone: 'info', listPath: '/customers' },
  leads: { icon: 'funnel', tone: 'info', listPath: '/leads', permission: 'lead_access' },
  policies: {
    icon: 'shield-checkmark',
    tone: 'insurance',
    listPath: '/policies',
    permission: 'policy_write',
    mode: 'insurance',
  },
  assets: { icon: 'laptop', tone: 'rental', listPath: '/equipment', permission: 'rental_write', mode: 'rental' },
  rentals: { icon: 'document-text', tone: 'rental', listPath: '/challans', permission: 'rental_write', mode: 'rental' },
  opening_invoices: { icon: 'receipt', tone: 'success', listPath: '/invoices', permission: 'books_manage' },
};

/** The `kind` parameter of `/imports/new`. */
export type ImportKind = ImportEntity | 'invoices';

export function getImportEntity(kind: ImportKind): ImportEntity {
  return kind === 'invoices' ? 'opening_invoices' : kind;
}

export function listImportableEntities({ company, permissions }: Member): ImportEntity[] {
  return Object.values(ImportEntity).filter((entity) => {
    const { permission, mode } = ENTITY_DETAILS[entity];
    return (!permission || permissions.includes(permission)) && (!mode || company.modes.includes(mode));
  });
}
