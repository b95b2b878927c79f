import type { ParseKeys } from 'i18next';
import { i18n } from '@/i18n';
import * as en from '@/i18n/en';
import * as hi from '@/i18n/hi';

test.each([
  ['English', en.help],
  ['Hindi', hi.help],
])('every label that the %s guides quote exists', (_language, catalog) => {
  const quotedKeys = [...JSON.stringify(catalog).matchAll(/\$t\((.+?)\)/g)].map((match) => match[1] as ParseKeys);

  expect(quotedKeys).toContain('insurance.scan');
  expect(quotedKeys.filter((key) => !i18n.exists(key))).toEqual([]);
});
