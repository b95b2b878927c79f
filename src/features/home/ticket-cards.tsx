import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { TicketSummary } from '@/api/generated';
import { countDaysBetween, getZonedDate } from '@/lib/dates';
import { useCompany, useToday } from '@/stores/membership';
import { IconTile } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { FigureCard } from '../dashboard/figure-card';

function useOldestAge({ oldestOpenAt }: TicketSummary): string {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  if (!oldestOpenAt) return t('tickets.allResolved');
  const dayCount = countDaysBetween(getZonedDate(oldestOpenAt, timeZone), today);
  return dayCount > 0 ? t('tickets.oldestAge', { count: dayCount }) : t('tickets.oldestToday');
}

export function TicketFigureCard({ summary }: { summary: TicketSummary }) {
  const { t } = useTranslation();
  return (
    <FigureCard
      label={t('tickets.openTickets')}
      icon="help-buoy"
      tone="rental"
      figure={String(summary.openCount)}
      footnote={useOldestAge(summary)}
      path="/tickets"
      prompt={!summary.hasTickets && { label: t('tickets.addFirst'), path: '/tickets/new' }}
    />
  );
}

/** It renders nothing while no ticket is open. */
export function OpenTicketsCard({ summary }: { summary: TicketSummary }) {
  const { t } = useTranslation();
  const oldestAge = useOldestAge(summary);
  if (summary.openCount === 0) return null;
  return (
    <ListCard
      hasChevron
      leading={<IconTile icon="help-buoy" tone="insurance" />}
      title={t('tickets.openCount', { count: summary.openCount })}
      subtitle={oldestAge}
      onPress={() => router.push('/tickets')}
    />
  );
}
