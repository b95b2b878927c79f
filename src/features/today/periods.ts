import type { AgendaPeriod } from '@/api/generated';
import { getZonedDate } from '@/lib/dates';

export function getPeriod(dueAt: string, timeZone: string, today: string): AgendaPeriod {
  const date = getZonedDate(dueAt, timeZone);
  if (date === today) return 'today';
  return date < today ? 'overdue' : 'upcoming';
}
