import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useMode, usePermission } from '@/stores/membership';
import type { Tab } from '@/ui/tab-bar';
import { AssetListScreen } from '../assets/asset-list-screen';
import { InvoiceListScreen } from '../billing/invoice-list-screen';
import { PolicyListScreen } from '../insurance/policy-list-screen';
import { LeadListScreen } from '../leads/lead-list-screen';
import { TicketListScreen } from '../tickets/ticket-list-screen';

interface MainList extends Omit<Tab, 'name'> {
  ListComponent: ComponentType;
}

/** The second tab: the mode's main list, or another one for a role that lacks it. */
export function useMainList(): MainList {
  const { t } = useTranslation();
  const mode = useMode();
  const canAccessLeads = usePermission('lead_access');
  const canInvoice = usePermission('invoice_write');
  if (mode === 'insurance')
    return {
      label: t('insurance.policies'),
      icon: 'shield-checkmark-outline',
      activeIcon: 'shield-checkmark',
      ListComponent: PolicyListScreen,
    };
  if (mode === 'rental')
    return { label: t('assets.title'), icon: 'laptop-outline', activeIcon: 'laptop', ListComponent: AssetListScreen };
  if (canAccessLeads)
    return { label: t('leads.title'), icon: 'funnel-outline', activeIcon: 'funnel', ListComponent: LeadListScreen };
  if (!canInvoice)
    return {
      label: t('tickets.title'),
      icon: 'help-buoy-outline',
      activeIcon: 'help-buoy',
      ListComponent: TicketListScreen,
    };
  return {
    label: t('billing.invoices'),
    icon: 'receipt-outline',
    activeIcon: 'receipt',
    ListComponent: InvoiceListScreen,
  };
}

export function MainListScreen() {
  const { ListComponent } = useMainList();
  return <ListComponent />;
}
