import { useTranslation } from 'react-i18next';
import type { InvoiceRead, InvoiceStatus } from '@/api/generated';
import { countDaysBetween, formatShortDate } from '@/lib/dates';
import type { Synced } from '@/offline/entity';
import { useToday } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';
import { UNPAID_STATUSES } from './queries';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'muted',
  issued: 'info',
  partial: 'warning',
  paid: 'success',
  cancelled: 'danger',
};

export function isUnpaid(invoice: InvoiceRead): boolean {
  return UNPAID_STATUSES.includes(invoice.status);
}

export function InvoiceStatusBadge({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  if (invoice.syncStatus) return <SyncBadge status={invoice.syncStatus} />;
  return <Badge label={t(`billing.statuses.${invoice.status}`)} tone={STATUS_TONES[invoice.status]} />;
}

export function useDueStatus(dueDate: string): { text: string; tone: Tone } {
  const { t } = useTranslation();
  const today = useToday();
  const overdueDayCount = countDaysBetween(dueDate, today);
  if (overdueDayCount > 0) return { text: t('billing.overdueBy', { count: overdueDayCount }), tone: 'danger' };
  if (overdueDayCount === 0) return { text: t('billing.dueToday'), tone: 'warning' };
  return { text: t('billing.dueBy', { date: formatShortDate(dueDate, today) }), tone: 'muted' };
}
