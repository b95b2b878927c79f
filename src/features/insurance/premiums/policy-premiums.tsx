import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listPremiumPaymentsInfiniteOptions, type PolicyRead, type PremiumPaymentRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Entity, Synced } from '@/offline/entity';
import { useRecordList } from '@/offline/use-record-list';
import { useCompanyPath, usePermission, useToday } from '@/stores/membership';
import { SyncBadge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { useDeleteRecord } from '../../trash/deletion';
import { PremiumPaymentSheet } from './premium-payment-sheet';

const premiumPaymentEntity: Entity<PremiumPaymentRead> = {
  name: 'premium_payment',
  operationIds: ['listPremiumPayments'],
  listSearchValues: (payment) => [payment.ref],
  applyMutation: (payment, { mutation }) =>
    mutation.type === 'premium_payment.create'
      ? { ...mutation.payload, id: mutation.recordId, amount: String(mutation.payload.amount) }
      : payment,
};

function PremiumPaymentRow({ payment }: { payment: Synced<PremiumPaymentRead> }) {
  const { t } = useTranslation();
  const title = formatMoney(payment.amount);
  const deletion = useDeleteRecord('premium-payments', payment.id, title);
  const canDelete = usePermission('record_delete') && !payment.syncStatus;
  return (
    <Row gap={0}>
      <Column grow>
        <ListRow
          leading={<IconTile icon="wallet" tone="success" />}
          title={joinDetails(title, formatDate(payment.date))}
          subtitle={joinDetails(
            t(`billing.modes.${payment.mode}`),
            payment.ref,
            payment.dueDate && t('insurance.dueOn', { date: formatDate(payment.dueDate) }),
          )}
          trailing={<SyncBadge status={payment.syncStatus} />}
        />
      </Column>
      {canDelete && (
        <IconButton label={t('trash.deleteNamed', { title })} icon="trash-outline" onPress={deletion.run} />
      )}
    </Row>
  );
}

export function PolicyPremiums({ policy }: { policy: PolicyRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const canWrite = usePermission('policy_write');
  const [isRecording, setIsRecording] = useState(false);
  const payments = useRecordList(
    premiumPaymentEntity,
    listPremiumPaymentsInfiniteOptions({ path: useCompanyPath(), query: { policyId: policy.id } }),
    {
      parentId: policy.id,
      includesCreated: (payment) => payment.policyId === policy.id,
    },
  );
  return (
    <>
      {policy.nextPremiumDate ? (
        <Notice
          tone={policy.nextPremiumDate < today ? 'warning' : 'info'}
          text={t('insurance.nextPremium', {
            amount: formatMoney(policy.totalPremium),
            date: formatDate(policy.nextPremiumDate),
          })}
        />
      ) : null}
      {canWrite && (
        <Button variant="tinted" icon="add" label={t('insurance.recordPremium')} onPress={() => setIsRecording(true)} />
      )}
      <InlineList
        list={payments}
        emptyState={<EmptyState icon="wallet" tone="success" message={t('insurance.noPayments')} />}
      >
        {(items) => (
          <Card>
            <DividedList>
              {items.map((payment) => (
                <PremiumPaymentRow key={payment.id} payment={payment} />
              ))}
            </DividedList>
          </Card>
        )}
      </InlineList>
      {isRecording && <PremiumPaymentSheet policy={policy} onClose={() => setIsRecording(false)} />}
    </>
  );
}
