import * as en from './en';
import * as hi from './hi';

function listEntries(catalog: object, prefix = ''): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function mapKeysToVariables(catalog: object) {
  return Object.fromEntries(listEntries(catalog).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort() ?? []]));
}

test('the Hindi catalog has the same keys and variables as the English one', () => {
  expect(mapKeysToVariables(hi)).toEqual(mapKeysToVariables(en));
});
