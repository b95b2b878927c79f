import { useTranslation } from 'react-i18next';
import type { InvoiceRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { usePermission } from '@/stores/membership';
import { formatState } from '@/ui/form/state-field';
import { HeaderAmount } from '@/ui/header/header-parts';
import { Card, Divider } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { ProgressBar } from '@/ui/progress-bar';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { TitledCard, ValueRow } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { Text } from '@/ui/text';
import { ActivityTimeline } from '../activity/activity-timeline';
import { AttachmentsCard } from '../attachments/attachments-card';
import { InvoiceMenu, useInvoiceFooter } from './invoice-actions';
import { InvoiceStatusBadge, isUnpaid, useDueStatus } from './invoice-status';
import { LineRow } from './line-row';
import { PaymentRow } from './payments/payment-row';
import { useInvoice, usePaymentList } from './queries';
import { TaxRows } from './tax-rows';

function InvoiceSummary({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  const due = useDueStatus(invoice.dueDate);
  const [label, amount] = isUnpaid(invoice) ? [due.text, invoice.amountDue] : [t('billing.total'), invoice.total];
  return (
    <>
      <HeaderAmount label={label} amount={formatExactMoney(amount)}>
        <InvoiceStatusBadge invoice={invoice} />
      </HeaderAmount>
      {!isZero(invoice.paid) && (
        <>
          <ProgressBar fraction={Number(invoice.paid) / Number(invoice.total)} trackColor="headerFill" />
          <Text size={13} color="headerMuted">
            {t('billing.receivedOf', { paid: formatExactMoney(invoice.paid), total: formatExactMoney(invoice.total) })}
          </Text>
        </>
      )}
    </>
  );
}

function InvoicePayments({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const payments = usePaymentList({ invoiceId });
  if (!payments.data?.length) return null;
  return (
    <TitledCard title={t('billing.payments')}>
      <InlineList list={payments} emptyState={null}>
        {(items) => (
          <DividedList>
            {items.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} title={formatDate(payment.date)} />
            ))}
          </DividedList>
        )}
      </InlineList>
    </TitledCard>
  );
}

function InvoiceDetail({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={invoice.number ?? t('billing.draftInvoice')}
      subtitle={joinDetails(invoice.buyer?.name ?? invoice.customerName, formatDate(invoice.date))}
      actions={<InvoiceMenu invoice={invoice} />}
      summary={<InvoiceSummary invoice={invoice} />}
      footer={useInvoiceFooter(invoice)}
    >
      <Card gap={9}>
        <DividedList>
          {invoice.lines.map((line, index) => (
            <LineRow key={index} line={line} />
          ))}
        </DividedList>
        <Divider />
        <TaxRows totals={invoice} placeOfSupply={invoice.placeOfSupply} />
        <ValueRow isTotal label={t('billing.total')} value={formatExactMoney(invoice.total)} />
      </Card>
      {invoice.status !== 'draft' && <InvoicePayments invoiceId={invoice.id} />}
      <Card gap={10}>
        <ValueRow label={t('fields.dueDate')} value={formatDate(invoice.dueDate)} />
        <ValueRow label={t('fields.placeOfSupply')} value={formatState(invoice.placeOfSupply)} />
        <ValueRow label={t('billing.buyerGstin')} value={invoice.buyer?.gstin} />
        <ValueRow label={t('fields.notes')} value={invoice.notes} />
        <ValueRow label={t('fields.terms')} value={invoice.terms} />
      </Card>
      <AttachmentsCard recordType="invoice" recordId={invoice.id} canAttach={usePermission('invoice_write')} />
      <ActivityTimeline recordType="invoice" recordId={invoice.id} />
    </DetailScreen>
  );
}

export function InvoiceDetailScreen() {
  const { t } = useTranslation();
  const invoice = useInvoice(useRouteId());
  return invoice.data ? (
    <InvoiceDetail invoice={invoice.data} />
  ) : (
    <FallbackScreen title={t('records.types.invoice')} state={invoice} />
  );
}
