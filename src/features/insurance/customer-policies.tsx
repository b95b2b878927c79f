import { useTranslation } from 'react-i18next';
import type { CustomerPolicySummary } from '@/api/generated';
import { useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { PolicyCard } from './policy-card';
import { formatNearDate } from './policy-display';
import { usePolicyList } from './queries';
import { useAddPolicyAction } from './use-add-policy-action';

/** The header figures of a customer who has policies, otherwise undefined. */
export function usePolicyFigures(
  summary: CustomerPolicySummary | undefined,
): { label: string; value: string | undefined }[] | undefined {
  const { t } = useTranslation();
  const today = useToday();
  if (!summary?.count) return undefined;
  return [
    { label: t('insurance.policies'), value: String(summary.count) },
    {
      label: t('insurance.nextRenewal'),
      value: summary.nextRenewalDate ? formatNearDate(summary.nextRenewalDate, today) : undefined,
    },
  ];
}

export function CustomerPolicies({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const addAction = useAddPolicyAction(customerId);
  return (
    <InlineList
      list={usePolicyList({ customerId })}
      emptyState={
        <EmptyState
          icon="shield-checkmark"
          tone="insurance"
          message={t('insurance.noneForCustomer')}
          action={addAction}
        />
      }
    >
      {(policies) => (
        <>
          {policies.map((policy) => (
            <PolicyCard key={policy.id} isCustomerHidden policy={policy} />
          ))}
          {addAction && <Button variant="tinted" icon="add" {...addAction} />}
        </>
      )}
    </InlineList>
  );
}
