import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanAddPolicies } from './queries';

/** False if the member may not add policies. */
export function useAddPolicyAction(customerId?: string): { label: string; onPress: () => void } | false {
  const { t } = useTranslation();
  const path = customerId ? `/policies/new?customerId=${customerId}` : '/policies/new';
  return useCanAddPolicies() && { label: t('insurance.add'), onPress: () => router.push(path) };
}
