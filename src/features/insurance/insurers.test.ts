import { shortenInsurerName } from './insurers';

test.each([
  ['The New India Assurance Co. Ltd.', 'New India'],
  ['Go Digit Life Insurance Limited', 'Go Digit Life'],
  ['Life Insurance Corporation of India', 'LIC'],
  ['Deccan Union Insurance Company Limited', 'Deccan Union Insurance Company Limited'],
])('%s is shortened to %s', (legalName, expected) => {
  expect(shortenInsurerName(legalName)).toBe(expected);
});
