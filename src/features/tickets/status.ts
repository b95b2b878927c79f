import type { TicketStatus } from '@/api/generated';
import { i18n } from '@/i18n';
import { countDaysBetween, getZonedDate } from '@/lib/dates';
import type { Tone } from '@/ui/theme';

export const UNRESOLVED_STATUSES: TicketStatus[] = ['open', 'pending'];

export const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'info',
  pending: 'warning',
  resolved: 'success',
  closed: 'muted',
};

/** Opened today, or 2 days old. */
export function formatTicketAge(createdAt: string, timeZone: string, today: string): string {
  const dayCount = countDaysBetween(getZonedDate(createdAt, timeZone), today);
  return dayCount > 0 ? i18n.t('tickets.age', { count: dayCount }) : i18n.t('tickets.openedToday');
}
