import { useTranslation } from 'react-i18next';
import { getJournalOptions, reverseJournal, type JournalLineRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, formatMoney, isZero } from '@/lib/money';
import { useRead } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { HeaderAmount } from '@/ui/header/header-parts';
import { Card } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ActivityTimeline } from '../activity/activity-timeline';
import { AttachmentsCard } from '../attachments/attachments-card';
import { ReverseButton } from '../billing/reverse-button';
import { translateTerm } from '../reports/terms';

function JournalLineRow({ line }: { line: JournalLineRead }) {
  const { t } = useTranslation();
  const side = isZero(line.debit) ? 'credit' : 'debit';
  return (
    <ListRow
      title={translateTerm(line.account)}
      amount={t(`reports.sides.${side}`, { amount: formatMoney(line[side]) })}
    />
  );
}

export function JournalDetailScreen() {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: useRouteId() };
  const state = useRead(getJournalOptions({ path }));
  if (!state.data) return <FallbackScreen title={t('books.kinds.manual')} state={state} />;
  const { id, kind, date, note, amount, lines, reversedAt } = state.data;
  return (
    <DetailScreen
      title={t(`books.kinds.${kind}`)}
      subtitle={formatDate(date)}
      summary={
        <HeaderAmount label={note ?? t('billing.total')} amount={formatExactMoney(amount)}>
          {reversedAt && <Badge label={t('billing.reversed')} tone="danger" />}
        </HeaderAmount>
      }
      footer={
        !reversedAt && (
          <ReverseButton
            label={t('books.reverseJournal')}
            amount={amount}
            message={t('books.reverseMessage')}
            onReverse={() => reverseJournal({ path })}
          />
        )
      }
    >
      <Card>
        <DividedList>
          {lines.map((line, index) => (
            <JournalLineRow key={index} line={line} />
          ))}
        </DividedList>
      </Card>
      <AttachmentsCard recordType="journal" recordId={id} />
      <ActivityTimeline recordType="journal" recordId={id} />
    </DetailScreen>
  );
}
