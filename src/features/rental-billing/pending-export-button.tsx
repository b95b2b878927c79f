import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportReportTable, getReportDocument } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { useCompanyPath } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { Sheet } from '@/ui/sheets/sheet';
import { ExportButtons } from '../reports/export-buttons';

export function PendingExportButton({ periodEnd, customerId }: { periodEnd: string; customerId?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const request = {
    path: { ...useCompanyPath(), name: 'pending_billing' as const },
    query: { endDate: periodEnd, customerId },
  };
  const periodText = t('rentalBilling.upTo', { date: formatDate(periodEnd) });
  return (
    <>
      <HeaderButton label={t('rentalBilling.export')} icon="download-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('rentalBilling.export')}
          subtitle={periodText}
          icon="download-outline"
          onClose={() => setIsOpen(false)}
        >
          <ExportButtons
            title={`${t('rentalBilling.title')}, ${periodText}`}
            fetchTable={() => exportReportTable(request)}
            fetchHtml={() => getReportDocument(request)}
          />
        </Sheet>
      )}
    </>
  );
}
