import { countSmsSegments } from './sms';

test.each([
  ['160 GSM characters', 'a'.repeat(160), 1],
  ['161 GSM characters', 'a'.repeat(161), 2],
  ['307 GSM characters', 'a'.repeat(307), 3],
  ['160 characters with an escaped one', `${'a'.repeat(159)}€`, 2],
  ['70 Devanagari characters', 'क'.repeat(70), 1],
  ['71 characters with a rupee sign', `${'a'.repeat(70)}₹`, 2],
])('%s take the right number of segments', (_description, text, expectedCount) => {
  expect(countSmsSegments(text)).toBe(expectedCount);
});
