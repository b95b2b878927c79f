import { createTextMatcher } from './text';

test.each([
  ['mh 12-ab', 'mh12ab1234'],
  ['INV26270001', 'inv/26-27/0001'],
])('the search %s ignores the separators of %s', (searchText, text) => {
  expect(createTextMatcher(searchText)(text)).toBe(true);
});

test('a search for a number does not match another number', () => {
  expect(createTextMatcher('inv26270002')('inv/26-27/0001')).toBe(false);
});
