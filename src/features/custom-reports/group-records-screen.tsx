import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listReportRecordsInfiniteOptions } from '@/api/generated';
import { formatShortDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { usePagedList } from '@/offline/read-state';
import { useCompanyPath, useToday } from '@/stores/membership';
import { IconTile } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { ListExportButton } from '../exports/list-export-button';
import { openRecord } from '../records/open-record';
import { formatRecordTitle, RECORD_TYPES } from '../records/record-types';
import { isSummable, narrowToGroup } from './definition';
import { formatPeriod, formatValue, getValueField } from './formatting';
import { useRouteGroup, type RouteGroup } from './group-route';
import type { Report } from './queries';
import { ReportLoader } from './report-loader';

function GroupRecords({ report, group }: { report: Report; group: RouteGroup }) {
  const { t } = useTranslation();
  const today = useToday();
  const valueField = getValueField(report);
  const query = {
    dataset: report.definition.dataset,
    dateField: report.definition.dateField,
    filters: narrowToGroup(report.definition, group.key),
    period: group.period,
    startDate: group.startDate,
    endDate: group.endDate,
    valueField: valueField && isSummable(valueField) ? valueField.key : null,
  };
  return (
    <ListScreen
      title={group.title}
      subtitle={joinDetails(t(`datasets.names.${query.dataset}`), formatPeriod(query))}
      actions={<ListExportButton kind="report_records" query={query} />}
      list={usePagedList(listReportRecordsInfiniteOptions({ path: useCompanyPath(), query }))}
      renderItem={(record) => (
        <ListCard
          hasChevron
          leading={<IconTile {...RECORD_TYPES[record.recordType]} />}
          title={formatRecordTitle(record)}
          subtitle={joinDetails(record.subtitle, record.date && formatShortDate(record.date, today))}
          amount={record.value === null ? undefined : formatValue(report, record.value)}
          onPress={() => openRecord(record)}
        />
      )}
      emptyState={<EmptyState icon="search" tone="muted" message={t('customReports.noRecords')} />}
    />
  );
}

export function GroupRecordsScreen() {
  const group = useRouteGroup();
  if (!group) return <Redirect href="/reports" />;
  return <ReportLoader>{(report) => <GroupRecords report={report} group={group} />}</ReportLoader>;
}
