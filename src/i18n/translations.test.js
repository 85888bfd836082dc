import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveLanguage } from '.';
import { en } from './en';
import { zh } from './zh';

/** Returns `[key, text]` entries. A plural is listed once, by its "other" form, which both languages have. */
function listTranslations(translation, prefix = '') {
  return Object.entries(translation)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key.replace(/_other$/, ''), value]]
        : listTranslations(value, `${prefix}${key}.`),
    );
}

const listKeys = (translation) => listTranslations(translation).map(([key]) => key);

test('English and Chinese have the same keys', () => {
  expect(listKeys(zh)).toEqual(listKeys(en));
});

test('each Chinese text has the placeholders of the English text', () => {
  const chineseTexts = new Map(listTranslations(zh));

  const incompleteEntries = listTranslations(en).filter(([key, text]) =>
    text.match(/{{.+?}}/g)?.some((placeholder) => !chineseTexts.get(key).includes(placeholder)),
  );

  expect(incompleteEntries).toEqual([]);
});

test('every literal key in the source has a translation', () => {
  const sourcePaths = readdirSync('src', { recursive: true }).filter((filePath) => /(?<!\.test)\.js$/.test(filePath));
  const source = sourcePaths.map((filePath) => readFileSync(path.join('src', filePath), 'utf8')).join('\n');
  const usedKeys = [...source.matchAll(/\bt\('([\w.]+)'/g)].map((match) => match[1]);

  expect(usedKeys).toContain('common.save');
  expect(listKeys(en)).toEqual(expect.arrayContaining(usedKeys));
});

test.each([
  ['system', ['zh', 'en'], 'zh'],
  ['system', ['de', 'zh'], 'zh'],
  ['system', ['de'], 'en'],
  ['en', ['zh'], 'en'],
])('the preference %s on a device with %j resolves to %s', (preference, languageCodes, expectedLanguage) => {
  const deviceLocales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(resolveLanguage(preference, deviceLocales)).toBe(expectedLanguage);
});
