import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportReportTable, getReportDocument, ReportName, type ReportRow, type ReportTable } from '@/api/generated';
import { i18n } from '@/i18n';
import type { DateRange } from '@/lib/date-ranges';
import { formatDate, formatRelativeDay } from '@/lib/dates';
import { isZero } from '@/lib/money';
import { useCompanyPath, usePermission, useToday } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { getRecordPath } from '../records/record-types';
import { ExportButtons, HeaderExportButton } from './export-buttons';
import { BreakdownBars, ReportFigures } from './figures';
import { PeriodSheet } from './period-sheet';
import { useReportTable, type ReportFilter, type ReportPeriod } from './queries';
import { TableRow, type TableRowProps } from './table-rows';
import { translateTerm } from './terms';

interface ReportScreenProps {
  name: ReportName;
  title?: string;
  /** Left out for a report that is always as of today. */
  period?: ReportPeriod;
  filter?: ReportFilter;
  /** Further `HeaderButton`s. */
  actions?: ReactNode;
  /** Takes the footer, and moves the export buttons to the header. */
  mainButton?: ReactNode;
  RowComponent?: ComponentType<TableRowProps>;
  emptyState?: ReactNode;
}

/** An entry without a row stands for the breakdown. */
interface ListEntry {
  id: number;
  section: string;
  row?: ReportRow;
}

function getSectionTitle({ columns }: ReportTable, row: ReportRow, today: string): string {
  if (row.section) return translateTerm(row.section);
  const date = row.cells[columns.findIndex(({ position }) => position === 'section')];
  return date ? formatRelativeDay(date, today) : i18n.t('common.details');
}

function listEntries(table: ReportTable, rows: ReportRow[], today: string): ListEntry[] {
  const entries = rows.map((row, id) => ({ id, row, section: getSectionTitle(table, row, today) }));
  return table.breakdown?.length ? [{ id: -1, section: i18n.t('reports.summary') }, ...entries] : entries;
}

function describePeriod(name: ReportName, range: DateRange | undefined, today: string): string {
  if (!range || name === 'balance_sheet') return i18n.t('reports.asOf', { date: formatDate(range?.endDate ?? today) });
  return `${formatDate(range.startDate)} – ${formatDate(range.endDate)}`;
}

function getRowPath({ account, recordType, recordId }: ReportRow, range: DateRange | undefined): string | undefined {
  if (account && range)
    return `/books/ledger?account=${encodeURIComponent(account)}&startDate=${range.startDate}&endDate=${range.endDate}`;
  if (recordType === 'customer') return `/customers/${recordId}/statement`;
  return recordType && recordId ? getRecordPath({ recordType, recordId }) : undefined;
}

export function ReportScreen(props: ReportScreenProps) {
  const { name, period, filter, actions, mainButton, RowComponent = TableRow } = props;
  const { t } = useTranslation();
  const today = useToday();
  const request = { path: { ...useCompanyPath(), name }, query: { ...filter, ...period?.range } };
  const { table, rows } = useReportTable(name, request.query);
  const canExport = usePermission('books_manage') || Boolean(filter?.customerId);
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const title = props.title ?? t(`reports.names.${name}`);
  const periodText = describePeriod(name, period?.range, today);
  const periodAction = period && { label: t('reports.changePeriod'), onPress: () => setIsChoosingPeriod(true) };
  const hasContent = table && (table.items.length > 0 || table.figures.some(({ amount }) => !isZero(amount)));
  const exportProps = {
    title: `${title}, ${periodText}`,
    fetchTable: () => exportReportTable(request),
    fetchHtml: () => getReportDocument(request),
  };
  const footer = mainButton || (canExport && <ExportButtons {...exportProps} />);

  return (
    <ListScreen
      title={title}
      subtitle={periodText}
      actions={
        <>
          {actions}
          {hasContent && canExport && mainButton && <HeaderExportButton {...exportProps} />}
          {periodAction && <HeaderButton icon="calendar-outline" {...periodAction} />}
        </>
      }
      headerContent={table && <ReportFigures figures={table.figures} />}
      list={{ ...rows, data: table && listEntries(table, rows.data ?? [], today) }}
      sections={{ getTitle: (entry) => entry.section }}
      renderItem={({ row }) =>
        row ? (
          <RowComponent columns={table?.columns ?? []} row={row} path={getRowPath(row, period?.range)} />
        ) : (
          <BreakdownBars figures={table?.breakdown ?? []} />
        )
      }
      emptyState={props.emptyState ?? <EmptyState icon="book" message={t('reports.empty')} action={periodAction} />}
      footer={hasContent && footer}
    >
      {period && isChoosingPeriod && (
        <PeriodSheet range={period.range} onApply={period.setRange} onClose={() => setIsChoosingPeriod(false)} />
      )}
    </ListScreen>
  );
}
