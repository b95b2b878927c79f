import type { ParseKeys } from 'i18next';
import type { Mode, Permission } from '@/api/generated';
import type { Member } from '@/stores/membership';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

interface MenuEntry {
  labelKey: ParseKeys;
  icon: IconName;
  path: string;
  permission?: Permission;
}

interface MenuSection {
  titleKey: ParseKeys;
  tone: Tone;
  mode?: Mode;
  entries: MenuEntry[];
}

const MENU_SECTIONS: MenuSection[] = [
  {
    titleKey: 'companies.modes.insurance',
    tone: 'insurance',
    mode: 'insurance',
    entries: [
      { labelKey: 'renewals.title', icon: 'refresh-circle', path: '/renewals' },
      { labelKey: 'insurance.scan', icon: 'scan', path: '/policies/scan', permission: 'policy_write' },
      { labelKey: 'claims.title', icon: 'medkit', path: '/claims' },
      { labelKey: 'commissions.title', icon: 'ribbon', path: '/commissions', permission: 'commission_read' },
      { labelKey: 'insurance.policies', icon: 'shield-checkmark', path: '/policies' },
      { labelKey: 'renewals.premiumsDue', icon: 'calendar', path: '/premiums-due' },
      { labelKey: 'scan.idCard', icon: 'id-card', path: '/customers/scan' },
    ],
  },
  {
    titleKey: 'companies.modes.rental',
    tone: 'rental',
    mode: 'rental',
    entries: [
      { labelKey: 'assets.title', icon: 'laptop', path: '/equipment' },
      { labelKey: 'challans.title', icon: 'document-text', path: '/challans' },
      { labelKey: 'rentalBilling.title', icon: 'receipt', path: '/pending-billing' },
      { labelKey: 'reports.names.equipment', icon: 'list', path: '/equipment/report' },
    ],
  },
  {
    titleKey: 'more.money',
    tone: 'success',
    entries: [
      { labelKey: 'billing.invoices', icon: 'receipt', path: '/invoices' },
      { labelKey: 'billing.payments', icon: 'wallet', path: '/payments' },
      { labelKey: 'expenses.title', icon: 'card', path: '/expenses' },
      { labelKey: 'billing.kinds.quote.title', icon: 'document-text', path: '/quotes' },
      { labelKey: 'reports.names.dues', icon: 'hourglass', path: '/dues' },
      { labelKey: 'billing.advances.title', icon: 'cash', path: '/advances' },
      {
        labelKey: 'billing.creditNotes.title',
        icon: 'return-down-back',
        path: '/credit-notes',
        permission: 'books_manage',
      },
      { labelKey: 'books.title', icon: 'book', path: '/books', permission: 'books_manage' },
    ],
  },
  {
    titleKey: 'more.work',
    tone: 'info',
    entries: [
      { labelKey: 'leads.title', icon: 'funnel', path: '/leads', permission: 'lead_access' },
      { labelKey: 'common.today', icon: 'today', path: '/today' },
      { labelKey: 'tasks.title', icon: 'checkbox', path: '/tasks' },
      { labelKey: 'projects.title', icon: 'folder-open', path: '/projects' },
      { labelKey: 'tickets.title', icon: 'help-buoy', path: '/tickets' },
      { labelKey: 'campaigns.title', icon: 'megaphone', path: '/campaigns', permission: 'campaign_access' },
      { labelKey: 'automations.title', icon: 'flash', path: '/automations', permission: 'company_manage' },
      { labelKey: 'imports.title', icon: 'cloud-upload', path: '/imports' },
    ],
  },
  {
    titleKey: 'more.dataAndHelp',
    tone: 'warning',
    entries: [
      { labelKey: 'customReports.title', icon: 'bar-chart', path: '/reports' },
      { labelKey: 'dataExports.title', icon: 'download', path: '/exports', permission: 'bulk_export' },
      { labelKey: 'sync.title', icon: 'cloud-done', path: '/sync' },
      { labelKey: 'help.title', icon: 'help-circle', path: '/help' },
    ],
  },
];

/** What the member's role and the company's modes allow: the current mode's section first, and other modes' last. */
export function listMenuSections({ company, permissions }: Member, currentMode: Mode): MenuSection[] {
  return [
    ...MENU_SECTIONS.filter(({ mode }) => mode === currentMode),
    ...MENU_SECTIONS.filter(({ mode }) => !mode),
    ...MENU_SECTIONS.filter(({ mode }) => mode && mode !== currentMode && company.modes.includes(mode)),
  ]
    .map((section) => ({
      ...section,
      entries: section.entries.filter(({ permission }) => !permission || permissions.includes(permission)),
    }))
    .filter((section) => section.entries.length > 0);
}
