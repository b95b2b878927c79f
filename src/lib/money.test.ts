import { formatCompactMoney, formatExactMoney, formatFigureMoney, formatMoney, parseDecimal } from './money';

test.each([
  ['999', '₹999'],
  ['1000', '₹1,000'],
  ['118000', '₹1,18,000'],
  ['999999999', '₹99,99,99,999'],
  ['12.5', '₹12.50'],
  ['-0.4', '−₹0.40'],
])('formatMoney(%s) is %s', (amount, expected) => expect(formatMoney(amount)).toBe(expected));

test('formatExactMoney keeps zero paise', () => {
  expect(formatExactMoney('1180')).toBe('₹1,180.00');
});

test.each([
  ['99999', '₹99,999'],
  ['100000', '₹1 L'],
  ['1249999', '₹12.4 L'],
  ['25000000', '₹2.5 Cr'],
])('formatCompactMoney(%s) is %s', (amount, expected) => {
  expect(formatCompactMoney(amount)).toBe(expected);
});

test.each([
  ['11800.5', '₹11,800.50'],
  ['118000.4', '₹1,18,000'],
  ['9999999', '₹99,99,999'],
  ['999999999', '₹99.9 Cr'],
])('formatFigureMoney(%s) is %s', (amount, expected) => {
  expect(formatFigureMoney(amount)).toBe(expected);
});

test.each([
  ['₹1,25,000/-', '125000'],
  ['Rs. 1,250.50', '1250.5'],
  ['125,000', '125000'],
  ['.5', '0.5'],
  ['5.', '5'],
])('parseDecimal reads %s as %s', (text, expected) => {
  expect(parseDecimal(text, 2)?.toFixed()).toBe(expected);
});

test.each(['', '.', '12,5', '-1', '1.005', '1e3', '1 2'])('parseDecimal refuses "%s"', (text) => {
  expect(parseDecimal(text, 2)).toBeNull();
});
