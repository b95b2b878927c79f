import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PolicyRead } from '@/api/generated';
import { formatCompactMoney } from '@/lib/money';
import type { Synced } from '@/offline/entity';
import { useSave } from '@/offline/use-save';
import { usePermission, useToday } from '@/stores/membership';
import { Button, LinkButton } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderActions, HeaderFigures, HeaderIdentity } from '@/ui/header/header-parts';
import { Row } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { UnderlineTabs } from '@/ui/underline-tabs';
import { useCommand } from '@/ui/use-command';
import { ActivityTimeline } from '../../activity/activity-timeline';
import { listContactActions } from '../../customers/contact';
import { useDeleteAction } from '../../trash/deletion';
import { PolicyClaims } from '../claims/claim-card';
import { PolicyStatusBadge } from '../policy-card';
import { describeCover, formatNearDate } from '../policy-display';
import { PolicyPremiums } from '../premiums/policy-premiums';
import { usePolicy, useQueuedPolicyIds } from '../queries';
import { NotRenewingSheet } from '../renewals/not-renewing-sheet';
import { useSendReminders } from '../renewals/reminders';
import { PolicyFacts } from './policy-facts';

function PolicySummary({ policy, onRemind }: { policy: Synced<PolicyRead>; onRemind: (() => void) | false }) {
  const { t } = useTranslation();
  const today = useToday();
  const { customerId, customerPhone, nextPremiumDate } = policy;
  return (
    <>
      <HeaderIdentity name={policy.customerName} subtitle={describeCover(policy)}>
        <PolicyStatusBadge policy={policy} />
      </HeaderIdentity>
      <HeaderFigures
        figures={[
          { label: t('insurance.premium'), value: formatCompactMoney(policy.totalPremium) },
          {
            label: t('fields.sumInsured'),
            value: policy.sumInsured ? formatCompactMoney(policy.sumInsured) : undefined,
          },
          {
            label: t(nextPremiumDate ? 'insurance.nextDue' : 'fields.endDate'),
            value: formatNearDate(nextPremiumDate ?? policy.endDate, today),
          },
        ]}
      />
      <HeaderActions
        actions={[
          ...listContactActions(
            'customer',
            { id: customerId, name: policy.customerName, phone: customerPhone },
            { recordType: 'policy', recordId: policy.id },
          ),
          onRemind && {
            label: t('renewals.remind'),
            icon: 'notifications-outline',
            tone: 'warning',
            onPress: onRemind,
          },
          {
            label: t('records.types.customer'),
            icon: 'person-outline',
            tone: 'insurance',
            onPress: () => router.push(`/customers/${customerId}`),
          },
        ]}
      />
    </>
  );
}

/** Says why the policy gets no reminders, and lets a writer start them again. */
function ReminderNotice({ policy }: { policy: PolicyRead }) {
  const { t } = useTranslation();
  const save = useSave();
  const canWrite = usePermission('policy_write');
  const resuming = useCommand(() =>
    save(
      { type: 'policy.update', recordId: policy.id, payload: { notRenewingReason: null, remindersPaused: false } },
      { title: policy.policyNo },
    ),
  );
  if (!policy.notRenewingReason && !policy.remindersPaused) return null;
  return (
    <Notice
      tone="warning"
      text={
        policy.notRenewingReason
          ? t('renewals.notRenewingBecause', { reason: policy.notRenewingReason })
          : t('renewals.paused')
      }
    >
      {canWrite && <LinkButton label={t('renewals.resume')} onPress={resuming.run} />}
    </Notice>
  );
}

function PolicyDetail({ policy }: { policy: Synced<PolicyRead> }) {
  const { t } = useTranslation();
  const canWrite = usePermission('policy_write');
  const [selectedTab, setSelectedTab] = useState('details');
  const [isDeclining, setIsDeclining] = useState(false);
  const reminding = useSendReminders(policy.nextPremiumDate && policy.status === 'active' ? 'instalment' : 'expiry');
  const deleteAction = useDeleteAction('policies', policy, { title: policy.policyNo });
  const isRenewed = useQueuedPolicyIds('expiry').includes(policy.id) || policy.status === 'renewed';
  const canRenew = canWrite && !isRenewed;
  const renewAction = { label: t('renewals.renew'), onPress: () => router.push(`/policies/${policy.id}/renew`) };
  const declineAction = { label: t('renewals.notRenewing'), onPress: () => setIsDeclining(true) };
  const tabs = [
    { value: 'details', label: t('common.details'), content: <PolicyFacts policy={policy} /> },
    { value: 'premiums', label: t('insurance.premiums'), content: <PolicyPremiums policy={policy} /> },
    { value: 'claims', label: t('claims.title'), content: <PolicyClaims policyId={policy.id} /> },
    {
      value: 'activity',
      label: t('activity.title'),
      content: <ActivityTimeline recordType="policy" recordId={policy.id} />,
    },
  ];

  return (
    <DetailScreen
      isTitleInSummary
      title={policy.customerName}
      actions={
        <>
          {canWrite && (
            <HeaderButton
              label={t('insurance.edit')}
              icon="create-outline"
              onPress={() => router.push(`/policies/${policy.id}/edit`)}
            />
          )}
          <HeaderMenu
            title={policy.policyNo}
            icon="shield-checkmark-outline"
            actions={[
              canRenew && { ...renewAction, icon: 'refresh-circle' },
              canRenew && !policy.notRenewingReason && { ...declineAction, icon: 'close-circle', tone: 'warning' },
              !isRenewed && deleteAction,
            ]}
          />
        </>
      }
      summary={
        <PolicySummary
          policy={policy}
          onRemind={canRenew && !policy.notRenewingReason && !policy.syncStatus && (() => reminding.run([policy.id]))}
        />
      }
      tabs={<UnderlineTabs options={tabs} value={selectedTab} onChange={setSelectedTab} />}
      footer={
        canRenew &&
        policy.status !== 'active' && (
          <Row align="stretch">
            {!policy.notRenewingReason && <Button variant="outline" {...declineAction} />}
            <Button grow {...renewAction} />
          </Row>
        )
      }
    >
      {!isRenewed && <ReminderNotice policy={policy} />}
      {tabs.find((tab) => tab.value === selectedTab)?.content}
      {isDeclining && <NotRenewingSheet policy={policy} onClose={() => setIsDeclining(false)} />}
    </DetailScreen>
  );
}

export function PolicyDetailScreen() {
  const { t } = useTranslation();
  const policy = usePolicy(useRouteId());
  return policy.data ? (
    <PolicyDetail policy={policy.data} />
  ) : (
    <FallbackScreen title={t('records.types.policy')} state={policy} />
  );
}
