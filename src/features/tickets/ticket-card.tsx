import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { TicketRead } from '@/api/generated';
import { formatShortDate, getZonedDate } from '@/lib/dates';
import { getFirstName, joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useCompany, useToday } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import { Icon, IconTile } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { formatTicketAge, STATUS_TONES } from './status';

/** The ticket's age or, once it is resolved, the date of that. */
export function useTicketAge({ createdAt, resolvedAt }: TicketRead): string {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  if (!resolvedAt) return formatTicketAge(createdAt, timeZone, today);
  return t('tickets.resolvedOn', { date: formatShortDate(getZonedDate(resolvedAt, timeZone), today) });
}

export function TicketCard({ ticket }: { ticket: Synced<TicketRead> }) {
  const { t } = useTranslation();
  const age = useTicketAge(ticket);
  const tone = STATUS_TONES[ticket.status];
  const isUrgent = ticket.priority === 'high' && !ticket.resolvedAt;
  const ageColor = isUrgent ? 'danger' : 'muted';

  return (
    <ListCard
      leading={<IconTile icon="help-buoy" tone={tone} size={44} />}
      title={ticket.subject}
      subtitle={joinDetails(ticket.number, ticket.customerName)}
      trailing={
        ticket.syncStatus ? (
          <SyncBadge status={ticket.syncStatus} />
        ) : (
          <Badge label={t(`tickets.statuses.${ticket.status}`)} tone={tone} />
        )
      }
      onPress={() => router.push(`/tickets/${ticket.id}`)}
    >
      <Inset>
        <Icon name={isUrgent ? 'flag' : 'time-outline'} color={ageColor} size={15} />
        <Text grow size={13} weight="medium" color={ageColor}>
          {joinDetails(isUrgent && t('tickets.highPriority'), age)}
        </Text>
        <Text size={13} color="muted" numberOfLines={1} style={{ maxWidth: '40%' }}>
          {ticket.assigneeName ? getFirstName(ticket.assigneeName) : t('leads.unassigned')}
        </Text>
      </Inset>
    </ListCard>
  );
}
