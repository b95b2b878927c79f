import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { CustomerRead } from '@/api/generated';
import { useCompany, usePermission } from '@/stores/membership';
import { ActionSheet } from '@/ui/sheets/action-sheet';
import { useCanAddPolicies } from '../insurance/queries';
import { openNewTask } from '../tasks/related-tasks';

interface AddSheetProps {
  customer: CustomerRead;
  onAddNote: () => void;
  onClose: () => void;
}

export function AddSheet({ customer: { id, name }, onAddNote, onClose }: AddSheetProps) {
  const { t } = useTranslation();
  const { modes } = useCompany();
  const canIssueChallans = usePermission('rental_write') && modes.includes('rental');
  return (
    <ActionSheet
      title={t('home.addNew')}
      subtitle={name}
      icon="add"
      onClose={onClose}
      actions={[
        { label: t('fields.note'), icon: 'document-text', tone: 'warning', onPress: onAddNote },
        {
          label: t('records.types.task'),
          icon: 'checkbox',
          onPress: () => openNewTask({ recordType: 'customer', recordId: id }),
        },
        {
          label: t('records.types.ticket'),
          icon: 'help-buoy',
          tone: 'rental',
          onPress: () => router.push(`/tickets/new?customerId=${id}`),
        },
        useCanAddPolicies() && {
          label: t('records.types.policy'),
          icon: 'shield-checkmark',
          tone: 'insurance',
          onPress: () => router.push(`/policies/new?customerId=${id}`),
        },
        canIssueChallans && {
          label: t('records.types.challan'),
          icon: 'laptop',
          tone: 'rental',
          onPress: () => router.push(`/challans/new?customerId=${id}`),
        },
      ]}
    />
  );
}
