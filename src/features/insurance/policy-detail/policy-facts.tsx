import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listCommissionsInfiniteOptions,
  listRenewalChainOptions,
  type CommissionRead,
  type PolicyRead,
} from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { usePagedList, useRead } from '@/offline/read-state';
import { useIsLocalOnly } from '@/offline/use-record';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Card, Divider } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { TitledCard, ValueRow } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { AttachmentsCard } from '../../attachments/attachments-card';
import { CustomValueRows } from '../../custom-fields/custom-inputs';
import { CommissionBadge } from '../commissions/commission-badge';
import { CommissionSheet } from '../commissions/commission-sheet';
import { toDecimalText } from '../form-values';
import { PolicyStatusBadge } from '../policy-card';

function RenewalChain({ policy }: { policy: PolicyRead }) {
  const { t } = useTranslation();
  const isLocalOnly = useIsLocalOnly(policy.id);
  const chain = useRead({
    ...listRenewalChainOptions({ path: { ...useCompanyPath(), id: policy.id } }),
    enabled: !isLocalOnly && (policy.status === 'renewed' || Boolean(policy.renewedFromId)),
  }).data?.items;
  if (!chain || chain.length < 2) return null;
  return (
    <TitledCard title={t('insurance.renewalHistory')}>
      <DividedList>
        {chain.map((term) => (
          <ListRow
            key={term.id}
            title={`${formatDate(term.startDate)} – ${formatDate(term.endDate)}`}
            subtitle={term.id === policy.id ? t('insurance.thisPolicy') : joinDetails(term.insurer, term.policyNo)}
            subtitleColor={term.id === policy.id ? 'muted' : 'info'}
            amount={formatMoney(term.totalPremium)}
            trailing={<PolicyStatusBadge policy={term} />}
            onPress={term.id === policy.id ? undefined : () => router.push(`/policies/${term.id}`)}
          />
        ))}
      </DividedList>
    </TitledCard>
  );
}

function PolicyCommissions({ policy }: { policy: PolicyRead }) {
  const { t } = useTranslation();
  const isLocalOnly = useIsLocalOnly(policy.id);
  const commissions = usePagedList({
    ...listCommissionsInfiniteOptions({ path: useCompanyPath(), query: { policyId: policy.id, limit: 3 } }),
    enabled: !isLocalOnly,
  });
  const [openCommission, setOpenCommission] = useState<CommissionRead | null>(null);
  return (
    <TitledCard title={t('records.types.commission')}>
      <ValueRow label={t('fields.commissionPct')} value={toDecimalText(policy.commissionPct)} />
      <ValueRow label={t('fields.thirdPartyCommissionPct')} value={toDecimalText(policy.thirdPartyCommissionPct)} />
      <ValueRow label={t('fields.renewalCommissionPct')} value={toDecimalText(policy.renewalCommissionPct)} />
      {commissions.data && (
        <InlineList list={commissions} emptyState={null}>
          {(items) =>
            items.map((commission) => (
              <ListRow
                key={commission.id}
                title={t(commission.premiumPaymentId ? 'insurance.instalment' : 'insurance.firstPremium')}
                subtitle={formatDate(commission.date)}
                amount={formatMoney(commission.amount)}
                trailing={<CommissionBadge commission={commission} />}
                onPress={() => setOpenCommission(commission)}
              />
            ))
          }
        </InlineList>
      )}
      {openCommission && <CommissionSheet commission={openCommission} onClose={() => setOpenCommission(null)} />}
    </TitledCard>
  );
}

export function PolicyFacts({ policy }: { policy: PolicyRead }) {
  const { t } = useTranslation();
  const canWrite = usePermission('policy_write');
  const canReadCommissions = usePermission('commission_read');
  return (
    <>
      <Card gap={10}>
        <ValueRow label={t('fields.policyNo')} value={policy.policyNo} />
        <ValueRow label={t('fields.type')} value={joinDetails(t(`insurance.types.${policy.type}`), policy.planName)} />
        <ValueRow
          label={t('common.period')}
          value={`${formatDate(policy.startDate)} – ${formatDate(policy.endDate)}`}
        />
        <ValueRow label={t('fields.sumInsured')} value={policy.sumInsured && formatMoney(policy.sumInsured)} />
        <ValueRow label={t('fields.noClaimBonusPct')} value={toDecimalText(policy.noClaimBonusPct)} />
        <ValueRow label={t('fields.agentId')} value={policy.agentName} />
        <ValueRow label={t('fields.note')} value={policy.note} />
        <CustomValueRows entity="policy" values={policy.custom} />
        <Divider />
        <ValueRow
          label={t('fields.premiumFrequency')}
          value={policy.premiumFrequency && t(`insurance.frequencies.${policy.premiumFrequency}`)}
        />
        <ValueRow label={t('fields.premium')} value={formatExactMoney(policy.premium)} />
        <ValueRow
          label={t('fields.thirdPartyPremium')}
          value={policy.thirdPartyPremium && formatExactMoney(policy.thirdPartyPremium)}
        />
        <ValueRow label={t('fields.premiumGst')} value={policy.premiumGst && formatExactMoney(policy.premiumGst)} />
        <ValueRow isTotal label={t('insurance.customerPays')} value={formatExactMoney(policy.totalPremium)} />
      </Card>
      <AttachmentsCard recordType="policy" recordId={policy.id} canAttach={canWrite} />
      <RenewalChain policy={policy} />
      {canReadCommissions && <PolicyCommissions policy={policy} />}
    </>
  );
}
