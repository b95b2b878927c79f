import { useTranslation } from 'react-i18next';
import type { InvoiceRead, InvoiceStatus } from '@/api/generated';
import { countDaysBetween, formatShortDate } from '@/lib/dates';
import { isZero } from '@/lib/money';
import type { Synced } from '@/offline/entity';
import { useToday } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';
import { UNPAID_STATUSES } from './queries';

type DisplayStatus = InvoiceStatus | 'open' | 'expired' | 'converted' | 'credited';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  open: 'info',
  expired: 'warning',
  converted: 'success',
  credited: 'muted',
  draft: 'muted',
  issued: 'info',
  partial: 'warning',
  paid: 'success',
  cancelled: 'danger',
};

export function isUnpaid(invoice: InvoiceRead): boolean {
  return invoice.kind === 'invoice' && UNPAID_STATUSES.includes(invoice.status);
}

export function isIssued({ status }: InvoiceRead): boolean {
  return status !== 'draft' && status !== 'cancelled';
}

function getDisplayStatus(invoice: InvoiceRead, today: string): DisplayStatus {
  if (invoice.status === 'paid' && isZero(invoice.paid) && !isZero(invoice.credited)) return 'credited';
  if (invoice.kind === 'invoice' || !isIssued(invoice)) return invoice.status;
  if (invoice.convertedInvoiceId) return 'converted';
  return invoice.dueDate < today ? 'expired' : 'open';
}

export function InvoiceStatusBadge({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(invoice, useToday());
  if (invoice.syncStatus) return <SyncBadge status={invoice.syncStatus} />;
  return <Badge label={t(`billing.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function useDueStatus(dueDate: string): { text: string; tone: Tone } {
  const { t } = useTranslation();
  const today = useToday();
  const overdueDayCount = countDaysBetween(dueDate, today);
  if (overdueDayCount > 0) return { text: t('billing.overdueBy', { count: overdueDayCount }), tone: 'danger' };
  if (overdueDayCount === 0) return { text: t('billing.dueToday'), tone: 'warning' };
  return { text: t('billing.dueBy', { date: formatShortDate(dueDate, today) }), tone: 'muted' };
}
