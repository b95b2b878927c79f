import { useTranslation } from 'react-i18next';
import type { ReportTable } from '@/api/generated';
import { buildWorkbookFile } from '@/lib/spreadsheet';
import { useServices } from '@/services/device-services';
import { useCompany } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useCommand } from '@/ui/use-command';
import { buildTableWorksheet } from './worksheets';

interface ExportButtonsProps {
  /** Names the file and heads the worksheet. */
  title: string;
  fetchTable: () => Promise<{ data: ReportTable }>;
  fetchHtml: () => Promise<{ data: string }>;
}

export function ExportButtons({ title, fetchTable, fetchHtml }: ExportButtonsProps) {
  const { t } = useTranslation();
  const { files, sharePdf } = useServices();
  const company = useCompany();
  const workbookExport = useCommand(async () => {
    const worksheet = buildTableWorksheet((await fetchTable()).data, [company.name, title]);
    await files.shareContent(buildWorkbookFile(title, [worksheet]));
  });
  const pdfExport = useCommand(async () => sharePdf({ baseName: title, html: (await fetchHtml()).data }));
  return (
    <Row align="stretch" gap={8}>
      <Button
        grow
        needsConnection
        variant="outline"
        icon="grid-outline"
        label={t('reports.excel')}
        isLoading={workbookExport.isRunning}
        onPress={workbookExport.run}
      />
      <Button
        grow
        needsConnection
        variant="outline"
        icon="document-text-outline"
        label={t('billing.sharing.pdf')}
        isLoading={pdfExport.isRunning}
        onPress={pdfExport.run}
      />
    </Row>
  );
}
