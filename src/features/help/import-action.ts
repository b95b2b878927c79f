import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMember, type Member } from '@/stores/membership';

export function canImport({ role }: Member): boolean {
  return role === 'admin' || role === 'manager';
}

/** The second action of an empty list. */
export function useImportAction(
  kind: 'customers' | 'leads' | 'policies' | 'assets' | 'rentals',
): { label: string; onPress: () => void } | false {
  const { t } = useTranslation();
  return (
    canImport(useMember()) && {
      label: t('help.importFromExcel'),
      onPress: () => router.push(`/imports/new?kind=${kind}`),
    }
  );
}
