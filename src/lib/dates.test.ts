import { getPresetRange } from './date-ranges';
import { formatInstant, formatShortDate, getZonedDate } from './dates';

test("an instant's date is that of the given time zone", () => {
  expect(getZonedDate('2026-03-31T19:00:00Z', 'Asia/Kolkata')).toBe('2026-04-01');
});

test('an instant is shown with its relative day and local time', () => {
  expect(formatInstant('2027-01-08T10:30:00Z', 'Asia/Kolkata', '2027-01-08')).toBe('Today, 4:00 pm');
});

test('a distant date has its year', () => {
  expect(formatShortDate('2026-01-08', '2027-01-08')).toBe('8 Jan 2026');
});

test.each([
  ['thisFinancialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['thisFinancialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastQuarter', '2027-01-08', '2026-10-01', '2026-12-31'],
] as const)('%s on %s is %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});
