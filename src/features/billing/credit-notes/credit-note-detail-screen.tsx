import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { cancelCreditNote, getCreditNoteOptions, type CreditNoteRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatDecimal, formatExactMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useRead } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { HeaderAmount } from '@/ui/header/header-parts';
import { IconTile } from '@/ui/icon';
import { Card, Divider } from '@/ui/layout';
import { DividedList, ListCard, ListRow } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { useConfirmation } from '@/ui/sheets/use-confirmation';
import { ActivityTimeline } from '../../activity/activity-timeline';
import { DocumentMenu } from '../sharing/document-menu';
import { ShareCard } from '../sharing/share-card';
import { TaxRows } from '../tax-rows';

function CreditNoteMenu({ note }: { note: CreditNoteRead }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: note.id };
  const label = t('billing.creditNotes.cancel');
  const cancellation = useConfirmation(
    {
      title: t('billing.cancelTitle', { number: note.number }),
      message: t('billing.kinds.invoice.cancelMessage'),
      confirmLabel: label,
    },
    () => cancelCreditNote({ path }),
  );
  return (
    <>
      <DocumentMenu
        title={note.number}
        recordId={note.id}
        actions={[
          !note.cancelledAt && { label, icon: 'close-circle', tone: 'danger', onPress: cancellation.openSheet },
        ]}
      />
      {cancellation.sheet}
    </>
  );
}

export function CreditNoteDetailScreen() {
  const { t } = useTranslation();
  const state = useRead(getCreditNoteOptions({ path: { ...useCompanyPath(), id: useRouteId() } }));
  const note = state.data;
  if (!note) return <FallbackScreen title={t('records.types.credit_note')} state={state} />;
  const record = { recordType: 'credit_note', recordId: note.id } as const;
  return (
    <DetailScreen
      title={note.number}
      subtitle={joinDetails(note.invoice.customerName, formatDate(note.date))}
      actions={<CreditNoteMenu note={note} />}
      summary={
        <HeaderAmount label={t('records.types.credit_note')} amount={formatExactMoney(note.total)}>
          {note.cancelledAt && <Badge label={t('billing.statuses.cancelled')} tone="danger" />}
        </HeaderAmount>
      }
    >
      {!note.cancelledAt && <ShareCard record={record} number={note.number} buyer={note.invoice} />}
      <Card gap={9}>
        <DividedList>
          {note.lines.map((line) => (
            <ListRow
              key={line.lineIndex}
              title={line.desc}
              subtitle={joinDetails(
                !isZero(line.qty) && t('billing.creditNotes.returned', { quantity: formatDecimal(line.qty) }),
                `${formatDecimal(line.gstPct)}%`,
              )}
              amount={formatExactMoney(line.amount)}
            />
          ))}
        </DividedList>
        <Divider />
        <TaxRows totals={note} placeOfSupply={note.invoice.placeOfSupply} />
        <ValueRow isTotal label={t('billing.total')} value={formatExactMoney(note.total)} />
        <ValueRow
          label={t('billing.creditNotes.excess')}
          value={!isZero(note.excess) && formatExactMoney(note.excess)}
        />
        <ValueRow label={t('billing.creditNotes.reason')} value={note.reason} />
      </Card>
      <ListCard
        hasChevron
        leading={<IconTile icon="receipt" tone="warning" />}
        title={note.invoice.number}
        subtitle={note.invoice.customerName}
        onPress={() => router.push(`/invoices/${note.invoiceId}`)}
      />
      <ActivityTimeline {...record} />
    </DetailScreen>
  );
}
