import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getAdvanceOptions,
  reverseAdvance,
  reverseAllocation,
  type AdvanceRead,
  type AllocationRead,
} from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, isZero } from '@/lib/money';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Button, IconButton } from '@/ui/button';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderAmount } from '@/ui/header/header-parts';
import { Card, Column, Row } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { TitledCard, ValueRow } from '@/ui/sections';
import { ActivityTimeline } from '../../activity/activity-timeline';
import { useReversal } from '../reverse-button';
import { AdvanceBadge, AllocationRow } from './advance-parts';
import { ApplyToInvoiceSheet, RefundSheet } from './allocation-sheets';

function ReversibleAllocation({ allocation }: { allocation: AllocationRead }) {
  const { t } = useTranslation();
  const { id, amount, invoiceId, invoiceNumber } = allocation;
  const path = { ...useCompanyPath(), id };
  const canReverse = usePermission('books_manage') && !allocation.reversedAt;
  const reversal = useReversal({
    amount,
    message: t('billing.advances.reverseAllocationMessage'),
    onReverse: () => reverseAllocation({ path }),
  });
  return (
    <Row gap={4}>
      <Column grow>
        <AllocationRow
          allocation={allocation}
          title={invoiceNumber ?? t('billing.advances.refund')}
          onPress={invoiceId ? () => router.push(`/invoices/${invoiceId}`) : undefined}
        />
      </Column>
      {canReverse && <IconButton label={t('billing.reverse')} icon="arrow-undo-outline" onPress={reversal.openSheet} />}
      {reversal.sheet}
    </Row>
  );
}

function AdvanceMenu({ advance }: { advance: AdvanceRead }) {
  const { t } = useTranslation();
  const { id, amount, customerId, creditNoteId } = advance;
  const path = { ...useCompanyPath(), id };
  const canManageBooks = usePermission('books_manage');
  const isUnused = advance.balance === amount;
  const reversal = useReversal({
    amount,
    message: t('billing.advances.reverseMessage'),
    onReverse: () => reverseAdvance({ path }),
  });
  return (
    <>
      <HeaderMenu
        title={advance.customerName}
        icon="cash-outline"
        actions={[
          {
            label: t('records.types.customer'),
            icon: 'person',
            tone: 'rental',
            onPress: () => router.push(`/customers/${customerId}`),
          },
          canManageBooks &&
            creditNoteId && {
              label: t('records.types.credit_note'),
              icon: 'return-down-back',
              tone: 'warning',
              onPress: () => router.push(`/credit-notes/${creditNoteId}`),
            },
          canManageBooks &&
            !creditNoteId &&
            isUnused && {
              label: t('billing.reverse'),
              icon: 'arrow-undo',
              tone: 'danger',
              onPress: reversal.openSheet,
            },
        ]}
      />
      {reversal.sheet}
    </>
  );
}

function AdvanceButtons({ advance }: { advance: AdvanceRead }) {
  const { t } = useTranslation();
  const canRefund = usePermission('books_manage');
  const [openSheet, setOpenSheet] = useState<'apply' | 'refund' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row align="stretch">
      {canRefund && (
        <Button variant="outline" label={t('billing.advances.refund')} onPress={() => setOpenSheet('refund')} />
      )}
      <Button grow label={t('billing.advances.applyToInvoice')} onPress={() => setOpenSheet('apply')} />
      {openSheet === 'apply' && <ApplyToInvoiceSheet advance={advance} onClose={closeSheet} />}
      {openSheet === 'refund' && <RefundSheet advance={advance} onClose={closeSheet} />}
    </Row>
  );
}

export function AdvanceDetailScreen() {
  const { t } = useTranslation();
  const state = useRead(getAdvanceOptions({ path: { ...useCompanyPath(), id: useRouteId() } }));
  const canAllocate = usePermission('payment_create');
  const advance = state.data;
  if (!advance) return <FallbackScreen title={t('records.types.advance')} state={state} />;
  return (
    <DetailScreen
      title={t(`billing.advances.kinds.${advance.kind}`)}
      subtitle={advance.customerName}
      actions={<AdvanceMenu advance={advance} />}
      summary={
        <HeaderAmount label={t('billing.advances.held')} amount={formatExactMoney(advance.balance)}>
          {isZero(advance.balance) && <AdvanceBadge advance={advance} />}
        </HeaderAmount>
      }
      footer={canAllocate && !isZero(advance.balance) && <AdvanceButtons advance={advance} />}
    >
      <Card gap={10}>
        <ValueRow label={t('fields.amount')} value={formatExactMoney(advance.amount)} />
        <ValueRow label={t('fields.date')} value={formatDate(advance.date)} />
        <ValueRow label={t('fields.mode')} value={advance.mode && t(`billing.modes.${advance.mode}`)} />
        <ValueRow label={t('fields.ref')} value={advance.ref} />
      </Card>
      {advance.allocations.length > 0 && (
        <TitledCard title={t('billing.advances.allocations')}>
          <DividedList>
            {advance.allocations.map((allocation) => (
              <ReversibleAllocation key={allocation.id} allocation={allocation} />
            ))}
          </DividedList>
        </TitledCard>
      )}
      <ActivityTimeline recordType="advance" recordId={advance.id} />
    </DetailScreen>
  );
}
