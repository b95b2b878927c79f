import { Big } from 'big.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { leviesUtgst } from '@/lib/gstin';
import { formatDecimal, formatExactMoney, isZero } from '@/lib/money';
import { ValueRow } from '@/ui/sections';
import type { Totals } from './gst';

function NonZeroRow({ label, amount }: { label: string; amount: string }) {
  return <ValueRow label={label} value={!isZero(amount) && formatExactMoney(amount)} />;
}

/** The taxable value, each tax by rate, and the round-off. */
export function TaxRows({ totals, placeOfSupply }: { totals: Totals; placeOfSupply: string }) {
  const { t } = useTranslation();
  const stateTaxName = leviesUtgst(placeOfSupply) ? 'UTGST' : 'SGST';
  return (
    <>
      <ValueRow label={t('billing.taxableValue')} value={formatExactMoney(totals.taxable)} />
      {totals.taxGroups.map(({ gstPct, cgst, sgst, igst }) => {
        const halfRate = formatDecimal(new Big(gstPct).div(2));
        return (
          <Fragment key={gstPct}>
            <NonZeroRow label={`CGST ${halfRate}%`} amount={cgst} />
            <NonZeroRow label={`${stateTaxName} ${halfRate}%`} amount={sgst} />
            <NonZeroRow label={`IGST ${formatDecimal(gstPct)}%`} amount={igst} />
          </Fragment>
        );
      })}
      <NonZeroRow label={t('billing.roundOff')} amount={totals.roundOff} />
    </>
  );
}
