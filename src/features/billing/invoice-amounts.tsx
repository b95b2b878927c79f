import { useTranslation } from 'react-i18next';
import type { InvoiceLineWrite } from '@/api/generated';
import { formatExactMoney } from '@/lib/money';
import { Divider } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { ValueRow } from '@/ui/sections';
import type { Totals } from './gst';
import { LineRow } from './line-row';
import { TaxRows } from './tax-rows';

interface InvoiceAmountsProps {
  lines: InvoiceLineWrite[];
  totals: Totals;
  placeOfSupply: string;
}

/** The lines, the taxes and the total, as rows of a card. */
export function InvoiceAmounts({ lines, totals, placeOfSupply }: InvoiceAmountsProps) {
  const { t } = useTranslation();
  return (
    <>
      {lines.length > 0 && (
        <>
          <DividedList>
            {lines.map((line, index) => (
              <LineRow key={index} line={line} />
            ))}
          </DividedList>
          <Divider />
        </>
      )}
      <TaxRows totals={totals} placeOfSupply={placeOfSupply} />
      <ValueRow isTotal label={t('billing.total')} value={formatExactMoney(totals.total)} />
    </>
  );
}
