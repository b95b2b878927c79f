import { useTranslation } from 'react-i18next';
import { getGstr1Workbook } from '@/api/generated';
import type { DateRange } from '@/lib/date-ranges';
import { buildWorkbookFile } from '@/lib/spreadsheet';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/device-services';
import { useCompany, useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useCommand } from '@/ui/use-command';
import { useReportPeriod } from './queries';
import { ReportScreen } from './report-screen';
import { buildGstr1Worksheet } from './worksheets';

function Gstr1Button({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const path = useCompanyPath();
  const download = useCommand(async () => {
    const { sheets, missingHsnCount } = (await getGstr1Workbook({ path, query: range })).data;
    await files.shareContent(
      buildWorkbookFile(`GSTR-1 ${range.startDate} ${range.endDate}`, sheets.map(buildGstr1Worksheet)),
    );
    if (missingHsnCount > 0) showToast('info', t('reports.missingHsn', { count: missingHsnCount }));
  });
  return (
    <Button
      needsConnection
      icon="download-outline"
      label={t('reports.gstr1')}
      isLoading={download.isRunning}
      onPress={download.run}
    />
  );
}

export function GstScreen() {
  const { t } = useTranslation();
  const period = useReportPeriod('thisMonth');
  const mainButton = useCompany().gstin ? (
    <Gstr1Button range={period.range} />
  ) : (
    <Notice text={t('reports.gstinNeeded')} />
  );
  return <ReportScreen name="gst_summary" period={period} mainButton={mainButton} />;
}
