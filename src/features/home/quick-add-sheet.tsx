import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/stores/membership';
import { ActionSheet } from '@/ui/sheets/action-sheet';
import { useCanAddPolicies } from '../insurance/queries';
import { useRentalAddActions } from '../rental-billing/use-rental-add-actions';

export function QuickAddSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const canAddPolicies = useCanAddPolicies();
  const canAccessLeads = usePermission('lead_access');
  const canInvoice = usePermission('invoice_write');
  const rentalActions = useRentalAddActions();
  return (
    <ActionSheet
      title={t('home.addNew')}
      icon="add"
      onClose={onClose}
      actions={[
        canAddPolicies && {
          label: t('insurance.scan'),
          icon: 'scan',
          tone: 'insurance',
          onPress: () => router.push('/policies/scan'),
        },
        canAddPolicies && {
          label: t('records.types.policy'),
          icon: 'shield-checkmark',
          tone: 'insurance',
          onPress: () => router.push('/policies/new'),
        },
        canAccessLeads && {
          label: t('records.types.lead'),
          icon: 'funnel',
          onPress: () => router.push('/leads/new'),
        },
        {
          label: t('records.types.customer'),
          icon: 'person',
          tone: 'rental',
          onPress: () => router.push('/customers/new'),
        },
        ...rentalActions,
        canInvoice && {
          label: t('records.types.quote'),
          icon: 'document-text',
          onPress: () => router.push('/invoices/new?kind=quote'),
        },
        canInvoice && {
          label: t('records.types.invoice'),
          icon: 'receipt',
          tone: 'warning',
          onPress: () => router.push('/invoices/new'),
        },
        {
          label: t('records.types.expense'),
          icon: 'card',
          tone: 'insurance',
          onPress: () => router.push('/expenses/new'),
        },
        { label: t('records.types.task'), icon: 'checkbox', onPress: () => router.push('/tasks/new') },
        {
          label: t('records.types.ticket'),
          icon: 'help-buoy',
          tone: 'rental',
          onPress: () => router.push('/tickets/new'),
        },
      ]}
    />
  );
}
