/** The live tax preview. It is tested against the same cases as the server's calculation, which is the one that counts. */
import { Big } from 'big.js';
import type { InvoiceLineWrite, InvoiceRead, TaxGroupRead } from '@/api/generated';
import { groupItems } from '@/lib/collections';
import { roundMoney, sumAmounts } from '@/lib/money';

export type PricedLine = Pick<InvoiceLineWrite, 'qty' | 'rate' | 'discount' | 'gstPct'>;
export type Totals = Pick<InvoiceRead, 'taxGroups' | 'taxable' | 'cgst' | 'sgst' | 'igst' | 'roundOff' | 'total'>;

export function calculateLineAmount({ qty, rate, discount = 0 }: Omit<PricedLine, 'gstPct'>): Big {
  return roundMoney(new Big(qty).times(rate)).minus(discount);
}

function calculateTaxGroup(gstPct: string, lines: PricedLine[], isIntraState: boolean): TaxGroupRead {
  const taxable = sumAmounts(lines.map(calculateLineAmount));
  const tax = taxable.times(gstPct).div(100);
  const halfTax = roundMoney(isIntraState ? tax.div(2) : 0).toFixed(2);
  return {
    gstPct,
    taxable: taxable.toFixed(2),
    cgst: halfTax,
    sgst: halfTax,
    igst: roundMoney(isIntraState ? 0 : tax).toFixed(2),
  };
}

export function calculateTotals(lines: PricedLine[], options: { isIntraState: boolean; roundsTotal: boolean }): Totals {
  const taxGroups = [...groupItems(lines, (line) => new Big(line.gstPct).toFixed(2))]
    .map(([gstPct, rateLines]) => calculateTaxGroup(gstPct, rateLines, options.isIntraState))
    .sort((left, right) => new Big(left.gstPct).cmp(right.gstPct));
  const sumColumn = (column: keyof TaxGroupRead) => sumAmounts(taxGroups.map((group) => group[column])).toFixed(2);
  const components = {
    taxable: sumColumn('taxable'),
    cgst: sumColumn('cgst'),
    sgst: sumColumn('sgst'),
    igst: sumColumn('igst'),
  };
  const exactTotal = sumAmounts(Object.values(components));
  const total = options.roundsTotal ? exactTotal.round(0, Big.roundHalfUp) : exactTotal;
  return { taxGroups, ...components, roundOff: total.minus(exactTotal).toFixed(2), total: total.toFixed(2) };
}
