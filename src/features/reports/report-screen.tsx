import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  exportReportTable,
  getReportDocument,
  ReportName,
  type ReportFigure,
  type ReportRow,
  type ReportTable,
} from '@/api/generated';
import { i18n } from '@/i18n';
import type { DateRange } from '@/lib/date-ranges';
import { formatDate } from '@/lib/dates';
import { formatCompactMoney, formatMoney, isZero } from '@/lib/money';
import { useCompanyPath, usePermission, useToday } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderFigures } from '@/ui/header/header-parts';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { getRecordPath } from '../records/record-types';
import { ExportButtons } from './export-buttons';
import { PeriodSheet } from './period-sheet';
import { useReportTable, type ReportFilter, type ReportPeriod } from './queries';
import { BreakdownBars, TableRow } from './table-rows';
import { translateTerm } from './terms';

// A longer amount does not fit a third of the header, and is shown in lakh or crore.
const MAX_FIGURE_LENGTH = 10;

interface ReportScreenProps {
  name: ReportName;
  title?: string;
  /** Left out for a report that is always as of today. */
  period?: ReportPeriod;
  filter?: ReportFilter;
  /** Further `HeaderButton`s. */
  actions?: ReactNode;
  /** Shown under the export buttons. */
  mainButton?: ReactNode;
}

/** An entry without a row stands for the breakdown. */
interface ListEntry {
  id: number;
  section: string;
  row?: ReportRow;
}

function listEntries(table: ReportTable, rows: ReportRow[]): ListEntry[] {
  const entries = rows.map((row, id) => ({
    id,
    row,
    section: row.section ? translateTerm(row.section) : i18n.t('common.details'),
  }));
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

function formatFigure({ term, amount }: ReportFigure): { label: string; value: string } {
  const exactText = formatMoney(amount);
  return {
    label: translateTerm(term),
    value: exactText.length > MAX_FIGURE_LENGTH ? formatCompactMoney(amount) : exactText,
  };
}

export function ReportScreen({ name, period, filter, actions, mainButton, ...props }: ReportScreenProps) {
  const { t } = useTranslation();
  const request = { path: { ...useCompanyPath(), name }, query: { ...filter, ...period?.range } };
  const { table, rows } = useReportTable(name, request.query);
  const canExport = usePermission('books_manage') || Boolean(filter?.customerId);
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const title = props.title ?? t(`reports.names.${name}`);
  const periodText = describePeriod(name, period?.range, useToday());
  const periodAction = period && { label: t('reports.changePeriod'), onPress: () => setIsChoosingPeriod(true) };
  const hasContent = table && (table.items.length > 0 || table.figures.some(({ amount }) => !isZero(amount)));

  const footer = (canExport || mainButton) && (
    <>
      {canExport && (
        <ExportButtons
          title={`${title}, ${periodText}`}
          fetchTable={() => exportReportTable(request)}
          fetchHtml={() => getReportDocument(request)}
        />
      )}
      {mainButton}
    </>
  );

  return (
    <ListScreen
      title={title}
      subtitle={periodText}
      actions={
        <>
          {actions}
          {periodAction && <HeaderButton icon="calendar-outline" {...periodAction} />}
        </>
      }
      headerContent={table && <HeaderFigures figures={table.figures.map(formatFigure)} />}
      list={{ ...rows, data: table && listEntries(table, rows.data ?? []) }}
      sections={{ getTitle: (entry) => entry.section }}
      renderItem={({ row }) =>
        row ? (
          <TableRow columns={table?.columns ?? []} row={row} path={getRowPath(row, period?.range)} />
        ) : (
          <BreakdownBars figures={table?.breakdown ?? []} />
        )
      }
      emptyState={
        periodAction ? (
          <EmptyState icon="book" message={t('reports.empty')} action={periodAction} />
        ) : (
          <EmptyState icon="checkmark-done" tone="success" message={t('reports.noDues')} />
        )
      }
      footer={hasContent && footer}
    >
      {period && isChoosingPeriod && (
        <PeriodSheet range={period.range} onApply={period.setRange} onClose={() => setIsChoosingPeriod(false)} />
      )}
    </ListScreen>
  );
}
