import type { Big } from 'big.js';
import type { PendingCharge } from '@/api/generated';
import { i18n } from '@/i18n';
import { groupItems } from '@/lib/collections';
import { formatShortDate } from '@/lib/dates';
import { formatMoney, sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatAssetName } from '../assets/serials';

export interface ChargeRow {
  key: string;
  title: string;
  arithmetic: string;
  amount: Big;
  serials: string[];
}

/** 1–9 Jun, or 15 Jan – 14 Feb. */
function formatDays({ firstDay, lastDay }: PendingCharge, today: string): string {
  const lastDayText = formatShortDate(lastDay, today);
  if (firstDay === lastDay) return lastDayText;
  const isOneMonth = firstDay.slice(0, 7) === lastDay.slice(0, 7);
  return isOneMonth
    ? `${Number(firstDay.slice(8))}–${lastDayText}`
    : `${formatShortDate(firstDay, today)} – ${lastDayText}`;
}

function describePrice({ basis, rate, dayCount, rateDayCount }: PendingCharge): string {
  const values = { count: dayCount, dayCount, rateDayCount, rate: formatMoney(rate) };
  if (basis === 'daily') return i18n.t('rentalBilling.dailyPrice', values);
  if (dayCount < rateDayCount) return i18n.t('rentalBilling.partMonthPrice', values);
  return i18n.t(basis === 'contract' ? 'rentalBilling.contractMonthPrice' : 'rentalBilling.monthPrice', values);
}

function describeCharge(charge: PendingCharge, today: string): string {
  if (charge.dayCount === 0) return i18n.t('rentalBilling.rounding');
  const outcome = charge.endReason && i18n.t(`challans.outcomes.${charge.endReason}`).toLowerCase();
  return joinDetails(
    formatDays(charge, today),
    describePrice(charge),
    charge.creditedInvoiceId ? i18n.t('rentalBilling.credit') : outcome,
  );
}

/** Assets of one model with the same days and amount share a row. */
export function listChargeRows(charges: PendingCharge[], today: string): ChargeRow[] {
  const groups = groupItems(charges, ({ model, basis, rate, firstDay, lastDay, amount, endReason }) =>
    [model, basis, rate, firstDay, lastDay, amount, endReason].join(),
  );
  return [...groups].flatMap(([key, group]) =>
    group.slice(0, 1).map((charge) => ({
      key,
      title: group.length > 1 ? `${group.length} × ${charge.model}` : formatAssetName(charge),
      arithmetic: describeCharge(charge, today),
      amount: sumAmounts(group.map(({ amount }) => amount)),
      serials: group.map(({ serial }) => serial),
    })),
  );
}
