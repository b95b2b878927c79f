import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  getReportTableInfiniteOptions,
  ReportName,
  type ExportReportTableData,
  type ReportRow,
  type ReportTable,
} from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { getPresetRange, type DateRange, type RangePreset } from '@/lib/date-ranges';
import { usePagedList, type ListState } from '@/offline/read-state';
import { useCompanyPath, useToday } from '@/stores/membership';

export type ReportFilter = NonNullable<ExportReportTableData['query']>;

export interface ReportPeriod {
  range: DateRange;
  setRange: (range: DateRange) => void;
}

/** Starts from the route's dates, so that a ledger opened from a report covers the same period. */
export function useReportPeriod(
  defaultPreset: RangePreset = 'thisFinancialYear',
  { endsToday = false } = {},
): ReportPeriod {
  const { startDate, endDate } = useLocalSearchParams<{ startDate?: string; endDate?: string }>();
  const today = useToday();
  const defaultRange = { ...getPresetRange(defaultPreset, today), ...(endsToday && { endDate: today }) };
  const [range, setRange] = useState(startDate && endDate ? { startDate, endDate } : defaultRange);
  return { range, setRange };
}

/** `table` is the first page, which has the columns and the figures of the whole report. */
export function useReportTable(
  name: ReportName,
  query: ReportFilter,
): { table: ReportTable | undefined; rows: ListState<ReportRow> } {
  const options = getReportTableInfiniteOptions({ path: { ...useCompanyPath(), name }, query });
  const { queryKey, queryFn, initialPageParam } = options;
  const rows = usePagedList({ queryKey, queryFn, initialPageParam, getNextPageParam: (page) => page.nextCursor });
  return { rows, table: rows.data && queryClient.getQueryData(queryKey)?.pages[0] };
}
