import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { reversePayment, type PaymentRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, isZero } from '@/lib/money';
import type { Synced } from '@/offline/entity';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { HeaderAmount } from '@/ui/header/header-parts';
import { IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { ActivityTimeline } from '../../activity/activity-timeline';
import { AttachmentsCard } from '../../attachments/attachments-card';
import { useInvoice, usePayment } from '../queries';
import { ReverseButton } from '../reverse-button';
import { DocumentMenu } from '../sharing/document-menu';
import { ShareCard } from '../sharing/share-card';
import { PaymentBadge } from './payment-row';

function PaymentDetail({ payment }: { payment: Synced<PaymentRead> }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: payment.id };
  const invoice = useInvoice(payment.invoiceId).data;
  const hasReceipt = !payment.reversedAt && !payment.syncStatus;
  const canReverse = usePermission('books_manage') && hasReceipt;
  const summary = (
    <HeaderAmount label={t('billing.amountReceived')} amount={formatExactMoney(payment.amount)}>
      <PaymentBadge payment={payment} />
    </HeaderAmount>
  );
  return (
    <DetailScreen
      title={t('records.types.payment')}
      subtitle={payment.customerName}
      summary={summary}
      actions={<DocumentMenu title={t('records.types.payment')} recordId={payment.id} hasLink={!payment.syncStatus} />}
      footer={
        canReverse && (
          <ReverseButton
            label={t('billing.reversePayment')}
            amount={payment.amount}
            message={t('billing.reverseMessage')}
            onReverse={() => reversePayment({ path })}
          />
        )
      }
    >
      {hasReceipt && invoice && (
        <ShareCard
          record={{ recordType: 'payment', recordId: payment.id }}
          number={payment.invoiceNumber}
          buyer={invoice}
        />
      )}
      <ListCard
        hasChevron
        leading={<IconTile icon="receipt" tone="warning" />}
        title={payment.invoiceNumber}
        subtitle={payment.customerName}
        onPress={() => router.push(`/invoices/${payment.invoiceId}`)}
      />
      <Card gap={10}>
        <ValueRow label={t('fields.date')} value={formatDate(payment.date)} />
        <ValueRow label={t('fields.mode')} value={t(`billing.modes.${payment.mode}`)} />
        <ValueRow label={t('fields.ref')} value={payment.ref} />
        <ValueRow
          label={t('fields.tdsAmount')}
          value={!isZero(payment.tdsAmount) && formatExactMoney(payment.tdsAmount)}
        />
      </Card>
      <AttachmentsCard recordType="payment" recordId={payment.id} canAttach={usePermission('payment_create')} />
      <ActivityTimeline recordType="payment" recordId={payment.id} />
    </DetailScreen>
  );
}

export function PaymentDetailScreen() {
  const { t } = useTranslation();
  const payment = usePayment(useRouteId());
  return payment.data ? (
    <PaymentDetail payment={payment.data} />
  ) : (
    <FallbackScreen title={t('records.types.payment')} state={payment} />
  );
}
