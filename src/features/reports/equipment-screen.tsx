import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/lib/text';
import { usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { CustomerPickerSheet } from '../customers/customer-picker-sheet';
import { useCustomer } from '../customers/queries';
import { useReportPeriod } from './queries';
import { ReportScreen } from './report-screen';

/** The equipment of one customer, or of all. */
export function EquipmentReportScreen() {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const customer = useCustomer(customerId ?? '').data;
  const canExport = usePermission('books_manage') || Boolean(customerId);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ReportScreen
        name="equipment"
        title={joinDetails(t('reports.names.equipment'), customer?.name)}
        period={useReportPeriod()}
        filter={{ customerId }}
        mainButton={
          !canExport && (
            <Button
              variant="tinted"
              icon="download-outline"
              label={t('assets.chooseCustomerToExport')}
              onPress={() => setIsPicking(true)}
            />
          )
        }
        actions={
          customerId ? (
            <HeaderButton
              label={t('reports.allCustomers')}
              icon="people-outline"
              onPress={() => router.setParams({ customerId: undefined })}
            />
          ) : (
            <HeaderButton label={t('customers.choose')} icon="person-outline" onPress={() => setIsPicking(true)} />
          )
        }
      />
      {isPicking && (
        <CustomerPickerSheet
          onPick={({ id }) => router.setParams({ customerId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
