import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCompany, usePermission } from '@/stores/membership';
import type { ActionList } from '@/ui/action-grid';

/** The rental entries of Home's add button. */
export function useRentalAddActions(): ActionList {
  const { t } = useTranslation();
  const { modes } = useCompany();
  const canWrite = usePermission('rental_write');
  if (!canWrite || !modes.includes('rental')) return [];
  return [
    {
      label: t('records.types.challan'),
      icon: 'document-text',
      tone: 'rental',
      onPress: () => router.push('/challans/new'),
    },
    { label: t('records.types.asset'), icon: 'laptop', tone: 'rental', onPress: () => router.push('/equipment/new') },
  ];
}
