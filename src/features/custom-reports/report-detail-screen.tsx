import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSavedReport, type ReportGroup, type ReportResult } from '@/api/generated';
import { buildWorkbookFile } from '@/lib/spreadsheet';
import { useServices } from '@/services/device-services';
import { useCompany, useCompanyPath, usePermission, useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderAmount } from '@/ui/header/header-parts';
import { Row } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/screens/screen';
import { TitledCard } from '@/ui/sections';
import { useConfirmation } from '@/ui/sheets/use-confirmation';
import { EmptyState } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { useCommand } from '@/ui/use-command';
import type { ReportPeriod } from './definition';
import { FilterRow, listFilteredFields } from './filter-row';
import { describeScope, formatGroup, formatGrouping, formatMeasure, formatValue, getGroupField } from './formatting';
import { openGroupRecords } from './group-route';
import { GroupTable } from './group-table';
import { ReportPeriodSheet } from './period-sheet';
import { PinButton } from './pin-button';
import { useReportResult, type Report } from './queries';
import { ReportChart } from './report-chart';
import { ReportLoader } from './report-loader';
import { isDefinitionRefused } from './report-summary';
import { buildReportWorksheet } from './worksheet';

function ReportMenu({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { companyId } = useCompanyPath();
  const deletion = useConfirmation(
    {
      title: t('customReports.deleteTitle'),
      message: t('customReports.deleteMessage'),
      confirmLabel: t('customReports.delete'),
    },
    () => deleteSavedReport({ path: { companyId, id: report.id } }).then(goBack),
  );
  return (
    <>
      <HeaderMenu
        title={report.name}
        subtitle={report.isShared ? t('customReports.sharedWithTeam') : undefined}
        icon="bar-chart"
        actions={[
          report.isEditable && {
            label: t('common.edit'),
            icon: 'create',
            onPress: () => router.push(`/reports/${report.id}/edit`),
          },
          {
            label: t('customReports.copy'),
            icon: 'copy',
            tone: 'rental',
            onPress: () => router.push(`/reports/${report.id}/copy`),
          },
          report.isEditable && {
            label: t('customReports.delete'),
            icon: 'trash',
            tone: 'danger',
            onPress: deletion.openSheet,
          },
        ]}
      />
      {deletion.sheet}
    </>
  );
}

function WorkbookButton({ report, result }: { report: Report; result: ReportResult }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const company = useCompany();
  const today = useToday();
  const sharing = useCommand(() =>
    files.shareContent(buildWorkbookFile(report.name, [buildReportWorksheet(report, result, company.name, today)])),
  );
  return (
    <Button
      variant="outline"
      icon="grid-outline"
      label={t('reports.excel')}
      isLoading={sharing.isRunning}
      onPress={sharing.run}
    />
  );
}

function ReportDetail({ storedReport }: { storedReport: Report }) {
  const { t } = useTranslation();
  const canExport = usePermission('bulk_export');
  const [viewedPeriod, setViewedPeriod] = useState<ReportPeriod>();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const definition = { ...storedReport.definition, ...viewedPeriod };
  const report = { ...storedReport, definition };
  const state = useReportResult(definition);
  const result = isDefinitionRefused(state) ? undefined : state.data;
  const periodAction = { label: t('customReports.changePeriod'), onPress: () => setIsChoosingPeriod(true) };
  const editAction = report.isEditable && {
    label: t('common.edit'),
    onPress: () => router.push(`/reports/${report.id}/edit`),
  };
  const filteredFields = listFilteredFields(report);

  function openGroup(group: ReportGroup) {
    openGroupRecords(report.id, { ...definition, key: group.key, title: formatGroup(getGroupField(report), group) });
  }

  function renderBody() {
    if (isDefinitionRefused(state))
      return <EmptyState icon="alert-circle" tone="warning" message={t('customReports.refused')} action={editAction} />;
    if (!result) return <ReadFallback state={state} />;
    if (result.recordCount === 0)
      return <EmptyState icon="bar-chart" message={t('customReports.noRecords')} action={periodAction} />;
    return (
      <>
        <TitledCard
          title={t('customReports.byGroup', { field: formatGrouping(getGroupField(report)) })}
          action={<Badge tone="muted" label={t('customReports.recordCount', { count: result.recordCount })} />}
        >
          <ReportChart spec={report} result={result} />
        </TitledCard>
        <GroupTable spec={report} result={result} onSelect={openGroup} />
      </>
    );
  }

  return (
    <ScrollScreen
      title={report.name}
      subtitle={describeScope(report)}
      actions={<ReportMenu report={report} />}
      headerContent={
        <HeaderAmount
          label={formatMeasure(report.dataset, definition)}
          amount={formatValue(report, result?.value ?? null)}
        >
          <HeaderButton icon="calendar-outline" {...periodAction} />
        </HeaderAmount>
      }
      footer={
        <Row align="stretch" gap={8}>
          {canExport && result && <WorkbookButton report={report} result={result} />}
          <PinButton report={report} />
        </Row>
      }
    >
      {renderBody()}
      {filteredFields.length > 0 && (
        <TitledCard title={t('common.filters')}>
          {filteredFields.map((field) => (
            <FilterRow key={field.key} spec={report} field={field} />
          ))}
        </TitledCard>
      )}
      {isChoosingPeriod && (
        <ReportPeriodSheet value={definition} onChange={setViewedPeriod} onClose={() => setIsChoosingPeriod(false)} />
      )}
    </ScrollScreen>
  );
}

export function ReportDetailScreen() {
  // The key discards the viewed period when the report is edited.
  return (
    <ReportLoader>
      {(report) => <ReportDetail key={JSON.stringify(report.definition)} storedReport={report} />}
    </ReportLoader>
  );
}
