import type { ReportResult } from '@/api/generated';
import { i18n } from '@/i18n';
import type { Cell, Worksheet } from '@/lib/spreadsheet';
import { describeScope, formatGroup, formatGrouping, formatMeasure, getGroupField, getValueField } from './formatting';
import type { Report } from './queries';

export function buildReportWorksheet(
  report: Report,
  result: ReportResult,
  companyName: string,
  today: string,
): Worksheet {
  const { groups, groupCount } = result;
  const groupField = getGroupField(report);
  const valueType = getValueField(report)?.type;
  const measure = formatMeasure(report.dataset, report.definition);

  function convertValue(value: string | null): Cell {
    if (value === null) return null;
    return valueType === 'money' ? { money: value } : Number(value);
  }

  const rows: Cell[][] = [
    [companyName, { date: today }],
    [report.name],
    [describeScope(report)],
    [],
    [formatGrouping(groupField), i18n.t('customReports.records'), valueType === 'rate' ? `${measure} %` : measure],
    ...groups.map((group) => [formatGroup(groupField, group), group.recordCount, convertValue(group.value)]),
    [i18n.t('customReports.overall'), result.recordCount, convertValue(result.value)],
  ];
  if (groupCount > groups.length)
    rows.push([i18n.t('customReports.truncated', { shownCount: groups.length, groupCount })]);
  return { name: 'Report', rows };
}
