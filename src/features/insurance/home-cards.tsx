import { useTranslation } from 'react-i18next';
import { RenewalGroup, type InsuranceSummary } from '@/api/generated';
import { usePermission } from '@/stores/membership';
import { FigureCard } from '../dashboard/figure-card';

function countGroup({ renewals }: InsuranceSummary, group: RenewalGroup): number {
  return renewals.find((total) => total.group === group)?.count ?? 0;
}

/** The policies to renew in the next 30 days. */
export function countRenewalsDue(summary: InsuranceSummary): number {
  return countGroup(summary, 'within_7_days') + countGroup(summary, 'within_30_days');
}

export function InsuranceCards({ summary }: { summary: InsuranceSummary }) {
  const { t } = useTranslation();
  const canWrite = usePermission('policy_write');
  const expiredCount = countGroup(summary, 'expired');
  return (
    <>
      <FigureCard
        label={t('renewals.due')}
        icon="shield-checkmark"
        tone="insurance"
        figure={String(countRenewalsDue(summary))}
        footnote={expiredCount > 0 ? t('renewals.alsoExpired', { expiredCount }) : t('renewals.next30Days')}
        footnoteTone={expiredCount > 0 ? 'danger' : 'muted'}
        path="/renewals"
        prompt={!summary.hasPolicies && canWrite && { label: t('insurance.addFirst'), path: '/policies/scan' }}
      />
      {summary.hasPolicies && (
        <FigureCard
          label={t('renewals.premiumsDue')}
          icon="calendar"
          tone="success"
          figure={String(summary.premiumDueCount)}
          footnote={t('renewals.toCollect')}
          path="/premiums-due"
        />
      )}
    </>
  );
}
