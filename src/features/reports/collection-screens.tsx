import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/lib/text';
import { usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { useRouteId } from '@/ui/navigation';
import { RemindAllSheet } from '../billing/remind-all-sheet';
import { useCustomer } from '../customers/queries';
import { useReportPeriod } from './queries';
import { ReportScreen } from './report-screen';

export function DuesScreen() {
  const { t } = useTranslation();
  const [isReminding, setIsReminding] = useState(false);
  const remindButton = usePermission('invoice_write') && (
    <Button
      icon="notifications-outline"
      label={t('billing.reminders.remindAll')}
      onPress={() => setIsReminding(true)}
    />
  );
  return (
    <>
      <ReportScreen name="dues" mainButton={remindButton} />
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
