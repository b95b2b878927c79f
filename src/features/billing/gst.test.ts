import cases from '../../../server/tests/cases/gst.json';
import { calculateTotals } from './gst';

test.each(cases)('$name', ({ lines, isIntraState, roundsTotal, expected }) => {
  expect(calculateTotals(lines, { isIntraState, roundsTotal })).toMatchObject(expected);
});
