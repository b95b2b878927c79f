import { Big } from 'big.js';
import { useTranslation } from 'react-i18next';
import type { InvoiceRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useCompany, usePermission } from '@/stores/membership';
import { formatState } from '@/ui/form/state-field';
import { HeaderAmount } from '@/ui/header/header-parts';
import { Card } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { Text } from '@/ui/text';
import { ActivityTimeline } from '../activity/activity-timeline';
import { AttachmentsCard } from '../attachments/attachments-card';
import { InvoiceChallans } from '../challans/invoice-challans';
import { useInvoiceFooter } from './invoice-actions';
import { InvoiceAmounts } from './invoice-amounts';
import { InvoiceMenu } from './invoice-menu';
import { HeldAdvanceNotice, InvoiceSettlements } from './invoice-settlements';
import { InvoiceStatusBadge, isIssued, isUnpaid, useDueStatus } from './invoice-status';
import { useInvoice } from './queries';
import { ShareCard } from './sharing/share-card';

function PaymentProgress({ invoice: { paid, credited, total } }: { invoice: InvoiceRead }) {
  const { t } = useTranslation();
  const netTotal = new Big(total).minus(credited);
  const amounts = { paid: formatExactMoney(paid), total: formatExactMoney(netTotal) };
  return (
    <>
      <ProgressBar fraction={Number(paid) / netTotal.toNumber()} trackColor="headerFill" />
      <Text size={13} color="headerMuted">
        {t(isZero(credited) ? 'billing.receivedOf' : 'billing.receivedOfCredited', amounts)}
      </Text>
    </>
  );
}

function InvoiceSummary({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  const due = useDueStatus(invoice.dueDate);
  const [label, amount] = isUnpaid(invoice) ? [due.text, invoice.amountDue] : [t('billing.total'), invoice.total];
  return (
    <>
      <HeaderAmount label={label} amount={formatExactMoney(amount)}>
        <InvoiceStatusBadge invoice={invoice} />
      </HeaderAmount>
      {!isZero(invoice.paid) && <PaymentProgress invoice={invoice} />}
    </>
  );
}

function InvoiceDetail({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  const hasRentals = useCompany().modes.includes('rental');
  const record = { recordType: invoice.kind, recordId: invoice.id };
  const title = invoice.number ?? t(`billing.kinds.${invoice.kind}.draft`);
  return (
    <DetailScreen
      title={title}
      subtitle={joinDetails(invoice.buyer?.name ?? invoice.customerName, formatDate(invoice.date))}
      actions={<InvoiceMenu invoice={invoice} />}
      summary={<InvoiceSummary invoice={invoice} />}
      footer={useInvoiceFooter(invoice)}
    >
      {isIssued(invoice) && <ShareCard record={record} number={title} buyer={invoice} />}
      {isUnpaid(invoice) && <HeldAdvanceNotice invoice={invoice} />}
      {invoice.isOpening && <Notice tone="muted" text={t('billing.opening.hint')} />}
      <Card gap={9}>
        <InvoiceAmounts lines={invoice.lines} totals={invoice} placeOfSupply={invoice.placeOfSupply} />
        <ValueRow
          label={t('billing.statuses.credited')}
          value={!isZero(invoice.credited) && formatExactMoney(invoice.credited)}
        />
      </Card>
      {invoice.kind === 'invoice' && invoice.status !== 'draft' && <InvoiceSettlements invoiceId={invoice.id} />}
      <Card gap={10}>
        <ValueRow label={t(`billing.kinds.${invoice.kind}.dueDate`)} value={formatDate(invoice.dueDate)} />
        <ValueRow label={t('fields.placeOfSupply')} value={formatState(invoice.placeOfSupply)} />
        <ValueRow label={t('billing.buyerGstin')} value={invoice.buyer?.gstin} />
        <ValueRow label={t('fields.notes')} value={invoice.notes} />
        <ValueRow label={t('fields.terms')} value={invoice.terms} />
      </Card>
      {hasRentals && isIssued(invoice) && <InvoiceChallans invoiceId={invoice.id} />}
      <AttachmentsCard {...record} canAttach={usePermission('invoice_write')} />
      <ActivityTimeline {...record} />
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
