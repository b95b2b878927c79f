import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMember, type Member } from '@/stores/membership';
import { getImportEntity, listImportableEntities, type ImportKind } from '../imports/entities';

export function canImport(member: Member, kind: ImportKind = 'customers'): boolean {
  return listImportableEntities(member).includes(getImportEntity(kind));
}

/** The second action of an empty list. */
export function useImportAction(kind: ImportKind): { label: string; onPress: () => void } | false {
  const { t } = useTranslation();
  return (
    canImport(useMember(), kind) && {
      label: t('help.importFromExcel'),
      onPress: () => router.push(`/imports/new?kind=${kind}`),
    }
  );
}
