import type { CellObject } from 'xlsx';
import { countDaysBetween } from './dates';

/** A string is always written as text, even if it starts with `=`. */
export type Cell = string | number | { money: string } | { date: string } | null | undefined;

export interface Worksheet {
  /** At most 31 characters, without `\ / ? * [ ] :`. */
  name: string;
  rows: Cell[][];
}

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const EXCEL_SERIAL_OF_1970 = 25_569;
const MIN_COLUMN_WIDTH = 14;
const MAX_COLUMN_WIDTH = 40;

function convertCell(cell: Cell): CellObject | null {
  if (cell === null || cell === undefined) return null;
  if (typeof cell === 'string') return { t: 's', v: cell, z: '@' };
  if (typeof cell === 'number') return { t: 'n', v: cell };
  if ('money' in cell) return { t: 'n', v: Number(cell.money), z: '#,##0.00' };
  // A serial number, because the library would shift a Date by the phone's time zone.
  return { t: 'n', v: EXCEL_SERIAL_OF_1970 + countDaysBetween('1970-01-01', cell.date), z: 'dd-mmm-yy' };
}

function measureColumns(rows: Cell[][]): { wch: number }[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach(
      (cell, index) =>
        (widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, typeof cell === 'string' ? cell.length : 0)),
    );
  }
  return widths.map((width) => ({ wch: Math.min(width, MAX_COLUMN_WIDTH) }));
}

/** Returns the argument of `files.shareContent`. */
export function buildWorkbookFile(
  baseName: string,
  worksheets: Worksheet[],
): { name: string; type: string; content: Uint8Array } {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- xlsx is too slow to evaluate at start-up.
  const { utils, write }: typeof import('xlsx') = require('xlsx');
  const workbook = utils.book_new();
  for (const { name, rows } of worksheets) {
    const sheet = utils.aoa_to_sheet(rows.map((row) => row.map(convertCell)));
    utils.book_append_sheet(workbook, Object.assign(sheet, { '!cols': measureColumns(rows) }), name);
  }
  const content = new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
  return { name: `${baseName}.xlsx`, type: XLSX_TYPE, content };
}
