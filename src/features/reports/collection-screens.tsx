import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Avatar } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { EmptyState } from '@/ui/states/empty-state';
import { RemindAllSheet } from '../billing/remind-all-sheet';
import { useCustomer } from '../customers/queries';
import { useReportPeriod } from './queries';
import { ReportScreen } from './report-screen';
import { listFilledCells, type TableRowProps } from './table-rows';
import { translateTerm } from './terms';

/** Shows the oldest part of the customer's dues. Exports have every age. */
function DuesRow({ columns, row, path }: TableRowProps) {
  const cells = listFilledCells(columns, row);
  const name = cells.find(({ position }) => position === 'title')?.value ?? '';
  const total = cells.find(({ position }) => position === 'amount')?.value ?? 0;
  const oldest = cells.findLast(({ position }) => position === 'detail');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={oldest && joinDetails(translateTerm(oldest.term), oldest.value !== total && formatMoney(oldest.value))}
      subtitleColor={oldest?.term === 'not_yet_due' ? 'muted' : 'danger'}
      amount={formatMoney(total)}
      onPress={path ? () => router.push(path) : undefined}
    />
  );
}

export function DuesScreen() {
  const { t } = useTranslation();
  const [isReminding, setIsReminding] = useState(false);
  const invoicesAction = { label: t('billing.creditNotes.viewInvoices'), onPress: () => router.push('/invoices') };
  const remindButton = usePermission('invoice_write') && (
    <Button
      icon="notifications-outline"
      label={t('billing.reminders.remindAll')}
      onPress={() => setIsReminding(true)}
    />
  );
  return (
    <>
      <ReportScreen
        name="dues"
        mainButton={remindButton}
        RowComponent={DuesRow}
        emptyState={
          <EmptyState icon="checkmark-done" tone="success" message={t('reports.noDues')} action={invoicesAction} />
        }
      />
      {isReminding && <RemindAllSheet onClose={() => setIsReminding(false)} />}
    </>
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const customerId = useRouteId();
  const title = joinDetails(t('reports.names.statement'), useCustomer(customerId).data?.name);
  return <ReportScreen name="statement" title={title} period={useReportPeriod()} filter={{ customerId }} />;
}
