import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeRenewalsOptions, type PolicyRead } from '@/api/generated';
import { formatMoney, sumAmounts } from '@/lib/money';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, useToday } from '@/stores/membership';
import { HeaderPills } from '@/ui/header/header-pills';
import { EmptyState } from '@/ui/states/empty-state';
import { getRenewalGroup } from '../policy-display';
import { NO_POLICY_FILTERS, toFilterQuery } from '../policy-filters';
import { useRenewalList } from '../queries';
import { useAddPolicyAction } from '../use-add-policy-action';
import { DueListScreen } from './due-list-screen';

const VIEWS = ['all', 'expired', 'within_7_days', 'within_30_days', 'lapsed'] as const;

export function RenewalsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const addAction = useAddPolicyAction();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [filters, setFilters] = useState(NO_POLICY_FILTERS);
  const query = toFilterQuery(filters);
  const listQuery = { ...query, group: view === 'all' ? undefined : [view] };
  const renewals = useRenewalList(listQuery);
  const totals = useRead(summarizeRenewalsOptions({ path: useCompanyPath(), query })).data?.items;
  const shownAmounts = totals
    ?.filter(({ group }) => (view === 'all' ? group !== 'lapsed' : group === view))
    .map((total) => total.totalPremium);
  const findTotal = (policy: PolicyRead) =>
    totals?.find(({ group }) => group === getRenewalGroup(policy.endDate, today));

  function formatGroupTitle(policy: PolicyRead) {
    const title = t(`renewals.groups.${getRenewalGroup(policy.endDate, today)}`);
    const total = findTotal(policy);
    return total ? `${title} (${total.count})` : title;
  }

  function formatGroupPremium(policy: PolicyRead) {
    const total = findTotal(policy);
    return total && formatMoney(total.totalPremium);
  }

  return (
    <DueListScreen
      kind="expiry"
      title={t('renewals.title')}
      subtitle={shownAmounts && t('renewals.summary', { amount: formatMoney(sumAmounts(shownAmounts)) })}
      headerContent={
        <HeaderPills
          options={VIEWS.map((value) => ({ value, label: t(`renewals.groups.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      query={listQuery}
      list={renewals}
      sections={{ hasSeparateCards: true, getTitle: formatGroupTitle, getDetail: formatGroupPremium }}
      emptyState={
        <EmptyState
          icon="refresh-circle"
          tone="insurance"
          message={t(view === 'all' ? 'renewals.empty' : 'renewals.emptyGroup')}
          action={view === 'all' && addAction}
        />
      }
      filters={filters}
      onFilter={setFilters}
    />
  );
}
