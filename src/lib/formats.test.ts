import gstinCases from '../../server/tests/cases/gstins.json';
import phoneCases from '../../server/tests/cases/phones.json';
import { normalizeGstin } from './gstin';
import { normalizePhone } from './phone';

test.each(phoneCases)('phone: $name', ({ input, expected }) => {
  expect(normalizePhone(input)).toBe(expected);
});

test.each(gstinCases)('GSTIN: $name', ({ input, expected }) => {
  expect(normalizeGstin(input)).toBe(expected);
});
