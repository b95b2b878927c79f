import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PolicyRead } from '@/api/generated';
import { useToday } from '@/stores/membership';
import { EmptyState } from '@/ui/states/empty-state';
import { getRenewalGroup } from '../policy-display';
import { NO_POLICY_FILTERS, toFilterQuery } from '../policy-filters';
import { usePremiumsDue } from '../queries';
import { useAddPolicyAction } from '../use-add-policy-action';
import { DueListScreen } from './due-list-screen';
import { getPolicyDueDate } from './due-policy-card';

export function PremiumsDueScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [filters, setFilters] = useState(NO_POLICY_FILTERS);
  const query = toFilterQuery(filters);
  const addAction = useAddPolicyAction();

  function formatGroupTitle(policy: PolicyRead) {
    const dueDate = getPolicyDueDate(policy, 'instalment');
    return dueDate < today ? t('renewals.overdue') : t(`renewals.groups.${getRenewalGroup(dueDate, today)}`);
  }

  return (
    <DueListScreen
      kind="instalment"
      title={t('renewals.premiumsDue')}
      subtitle={t('renewals.toCollect')}
      query={query}
      list={usePremiumsDue(query)}
      sections={{ hasSeparateCards: true, getTitle: formatGroupTitle }}
      emptyState={
        <EmptyState icon="calendar" tone="insurance" message={t('renewals.noPremiumsDue')} action={addAction} />
      }
      filters={filters}
      onFilter={setFilters}
    />
  );
}
