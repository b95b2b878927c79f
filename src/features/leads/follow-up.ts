import { useTranslation } from 'react-i18next';
import { countDaysBetween, formatInstant, formatShortDate, getZonedDate } from '@/lib/dates';
import { useCompany, useToday } from '@/stores/membership';
import type { Tone } from '@/ui/theme';

export function useFollowUpStatus(nextFollowUp: string | null | undefined): { text: string; tone: Tone } {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  if (!nextFollowUp) return { text: t('leads.scheduleFollowUp'), tone: 'info' };
  const date = getZonedDate(nextFollowUp, timeZone);
  const overdueDayCount = countDaysBetween(date, today);
  if (overdueDayCount === 1) return { text: t('leads.overdueSinceYesterday'), tone: 'danger' };
  if (overdueDayCount > 1)
    return { text: t('leads.overdueSince', { date: formatShortDate(date, today) }), tone: 'danger' };
  return { text: formatInstant(nextFollowUp, timeZone, today), tone: date === today ? 'warning' : 'muted' };
}
