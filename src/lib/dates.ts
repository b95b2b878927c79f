/** A date is a `YYYY-MM-DD` string. An instant is an ISO 8601 string and is shown in the company's time zone. */
import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';
import { toZonedTime } from 'date-fns-tz';
import { i18n } from '@/i18n';

export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getZonedDate(instant: string | Date, timeZone: string): string {
  return toIsoDate(toZonedTime(instant, timeZone));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** 8 Jan 2027 */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** 8 Jan, with the year once the date is more than half a year from `today`. */
export function formatShortDate(date: string, today: string): string {
  return Math.abs(countDaysBetween(today, date)) > 182 ? formatDate(date) : format(parseISO(date), 'd MMM');
}

/** Today, Yesterday, Tomorrow or Mon 11 Jan. */
export function formatRelativeDay(date: string, today: string): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return i18n.t('common.today');
  if (dayOffset === -1) return i18n.t('common.yesterday');
  if (dayOffset === 1) return i18n.t('common.tomorrow');
  return `${format(parseISO(date), 'EEE')} ${formatShortDate(date, today)}`;
}

/** January 2027 */
export function formatMonth(date: string): string {
  return format(parseISO(date), 'LLLL yyyy');
}

/** 4:00 pm */
export function formatTime(instant: string, timeZone: string): string {
  return format(toZonedTime(instant, timeZone), 'h:mm aaa');
}

/** Today, 4:00 pm */
export function formatInstant(instant: string, timeZone: string, today: string): string {
  return `${formatRelativeDay(getZonedDate(instant, timeZone), today)}, ${formatTime(instant, timeZone)}`;
}

/** 4:00 pm for an instant of today, otherwise 8 Jan. */
export function formatTimeOrDate(instant: string, timeZone: string, today: string): string {
  const date = getZonedDate(instant, timeZone);
  return date === today ? formatTime(instant, timeZone) : formatShortDate(date, today);
}
