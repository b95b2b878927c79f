import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportTable } from '@/api/generated';
import { buildWorkbookFile } from '@/lib/spreadsheet';
import { useServices } from '@/services/device-services';
import { useCompany } from '@/stores/membership';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheets/sheet';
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

/** For a screen whose footer has another action. */
export function HeaderExportButton(props: ExportButtonsProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton label={t('reports.export')} icon="download-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('reports.export')}
          subtitle={props.title}
          icon="download-outline"
          onClose={() => setIsOpen(false)}
        >
          <ExportButtons {...props} />
        </Sheet>
      )}
    </>
  );
}
