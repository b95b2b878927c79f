import { addMonths, addYears, endOfMonth, endOfQuarter, parseISO, startOfMonth, startOfQuarter } from 'date-fns';
import { toIsoDate } from './dates';

/** Both dates are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisFinancialYear',
  'lastFinancialYear',
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

const APRIL_INDEX = 3;

function buildRange(start: Date, end: Date): DateRange {
  return { startDate: toIsoDate(start), endDate: toIsoDate(end) };
}

function getMonthRange(date: Date): DateRange {
  return buildRange(startOfMonth(date), endOfMonth(date));
}

function getQuarterRange(date: Date): DateRange {
  return buildRange(startOfQuarter(date), endOfQuarter(date));
}

function getFinancialYearRange(date: Date): DateRange {
  const startYear = date.getMonth() >= APRIL_INDEX ? date.getFullYear() : date.getFullYear() - 1;
  return { startDate: `${startYear}-04-01`, endDate: `${startYear + 1}-03-31` };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const date = parseISO(today);
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(date);
    case 'lastMonth':
      return getMonthRange(addMonths(date, -1));
    case 'thisQuarter':
      return getQuarterRange(date);
    case 'lastQuarter':
      return getQuarterRange(addMonths(date, -3));
    case 'thisFinancialYear':
      return getFinancialYearRange(date);
    case 'lastFinancialYear':
      return getFinancialYearRange(addYears(date, -1));
  }
}

export function findPreset(range: DateRange, today: string): RangePreset | undefined {
  return RANGE_PRESETS.find((preset) => {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  });
}
