import { Big, type BigSource } from 'big.js';

const LAKH = 100_000;
const CRORE = 10_000_000;
const MAX_FIGURE_LENGTH = '₹99,99,999'.length;
// Plain digits, or digits in Indian or international groups. `12,5` matches neither, so it is not read as 125.
const NUMBER_PATTERN = /^(\d*|\d{1,3}(,\d{2,3})*,\d{3})(\.\d*)?$/;

export function roundMoney(amount: BigSource): Big {
  return new Big(amount).round(2, Big.roundHalfUp);
}

export function sumAmounts(amounts: BigSource[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}

export function isZero(amount: BigSource): boolean {
  return new Big(amount).eq(0);
}

/** Formats with Indian grouping and always with paise: ₹1,18,000.00. */
export function formatExactMoney(amount: BigSource): string {
  const rounded = roundMoney(amount);
  const digits = rounded
    .abs()
    .toFixed(2)
    .replace(/(\d)(?=(\d\d)+\d\.)/g, '$1,');
  return `${rounded.lt(0) ? '−' : ''}₹${digits}`;
}

/** Formats without paise when they are zero: ₹1,18,000. */
export function formatMoney(amount: BigSource): string {
  return formatExactMoney(amount).replace(/\.00$/, '');
}

/** Formats in lakh or crore, rounding down: ₹12.4 L. */
export function formatCompactMoney(amount: BigSource): string {
  const value = new Big(amount);
  const formatUnits = (unit: number) => formatMoney(value.div(unit).round(1, Big.roundDown)).replace(/(\.\d)0$/, '$1');
  if (value.abs().gte(CRORE)) return `${formatUnits(CRORE)} Cr`;
  if (value.abs().gte(LAKH)) return `${formatUnits(LAKH)} L`;
  return formatMoney(value);
}

/** Formats for a narrow card, in the most exact form that fits: in full, in whole rupees, or compact. */
export function formatFigureMoney(amount: BigSource): string {
  const candidates = [formatMoney(amount), formatMoney(new Big(amount).round())];
  return candidates.find((text) => text.length <= MAX_FIGURE_LENGTH) ?? formatCompactMoney(amount);
}

/** Formats a quantity or percentage without trailing zeros. */
export function formatDecimal(value: BigSource): string {
  return new Big(value).toFixed();
}

/** Reads a non-negative number as people type it (`₹1,25,000/-`). Returns null if it is not one. */
export function parseDecimal(text: string, maxDecimalPlaces: number): Big | null {
  const numberText = text.replace(/^\s*(₹|rs\.?)|\/-\s*$/gi, '').trim();
  if (!NUMBER_PATTERN.test(numberText) || !/\d/.test(numberText)) return null;
  const value = new Big(numberText.replaceAll(',', ''));
  return value.round(maxDecimalPlaces).eq(value) ? value : null;
}
