import type { Gstr1Sheet, ReportColumn, ReportTable } from '@/api/generated';
import { i18n } from '@/i18n';
import type { Cell, Worksheet } from '@/lib/spreadsheet';
import { translateTerm } from './terms';

function convertReportCell(value: string | null | undefined, type: ReportColumn['type']): Cell {
  if (!value) return null;
  switch (type) {
    case 'money':
      return { money: value };
    case 'date':
      return { date: value };
    case 'number':
      return Number(value);
    case 'term':
      return translateTerm(value);
    case 'text':
      return value;
  }
}

/** `headings` and the figures come first, then the table. */
export function buildTableWorksheet(table: ReportTable, headings: string[]): Worksheet {
  const { columns, figures, breakdown = [], items } = table;
  const hasSections = items.some((row) => row.section);
  return {
    name: i18n.t('reports.sheetName'),
    rows: [
      ...headings.map((heading) => [heading]),
      [],
      ...[...figures, ...breakdown].map(({ term, amount }) => [translateTerm(term), { money: amount }]),
      [],
      [...(hasSections ? [i18n.t('reports.group')] : []), ...columns.map(({ term }) => translateTerm(term))],
      ...items.map(({ section, cells }) => [
        ...(hasSections ? [convertReportCell(section, 'term')] : []),
        ...columns.map(({ type }, index) => convertReportCell(cells[index], type)),
      ]),
    ],
  };
}

/** The portal's template has its totals in row 3, its headers in row 4, and amounts without digit grouping. */
export function buildGstr1Worksheet({ name, headers, cellTypes, totals, rows }: Gstr1Sheet): Worksheet {
  const convertRow = (cells: (string | null)[]) =>
    cellTypes.map((type, index) => convertReportCell(cells[index], type === 'money' ? 'number' : type));
  const totalLabels = totals.map((total) => total && 'Total');
  return {
    name,
    rows: [[`Summary For ${name.toUpperCase()}`], totalLabels, convertRow(totals), headers, ...rows.map(convertRow)],
  };
}
