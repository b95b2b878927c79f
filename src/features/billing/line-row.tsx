import { useTranslation } from 'react-i18next';
import type { InvoiceLineWrite } from '@/api/generated';
import { formatDecimal, formatExactMoney, formatMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { ListRow } from '@/ui/list-row';
import { calculateLineAmount } from './gst';

// Codes of chapter 99 are services (SAC); all others are goods (HSN).
const SERVICE_CODE_PREFIX = '99';

export function LineRow({ line, onPress }: { line: InvoiceLineWrite; onPress?: () => void }) {
  const { t } = useTranslation();
  const { desc, qty, unit, rate, discount = 0, hsnSac, gstPct } = line;
  const quantity = unit ? `${formatDecimal(qty)} ${t(`billing.units.${unit}`)}` : formatDecimal(qty);
  const subtitle = joinDetails(
    `${quantity} × ${formatMoney(rate)}`,
    !isZero(discount) && t('billing.discountOff', { amount: formatMoney(discount) }),
    hsnSac && `${hsnSac.startsWith(SERVICE_CODE_PREFIX) ? 'SAC' : 'HSN'} ${hsnSac}`,
    `${formatDecimal(gstPct)}%`,
  );
  return (
    <ListRow title={desc} subtitle={subtitle} amount={formatExactMoney(calculateLineAmount(line))} onPress={onPress} />
  );
}
