import { describe, expect, test } from 'vitest';
import { createI18n } from './createI18n';
import { createDateFormatter } from './dateFormatter';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

/** `count` is excluded because some plural forms, such as the Arabic dual, spell the number out. */
function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
}

const englishStrings = new Map(flattenStrings(resources.en.translation));

describe.each(['ar', 'zh', 'vi'] as const)('%s', (languageCode) => {
  const strings = new Map(flattenStrings(resources[languageCode].translation));

  test('has exactly the English keys, with its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(languageCode).resolvedOptions();
    const expectedKeys = new Set(
      [...englishStrings.keys()].flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      ),
    );

    expect({
      missingKeys: [...expectedKeys].filter((key) => !strings.get(key)),
      extraKeys: [...strings.keys()].filter((key) => !expectedKeys.has(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test('has the English placeholders in every string', () => {
    const mismatches = [...strings].filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other'));
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  test('shows the count in every general plural form that shows it in English', () => {
    const mismatches = [...strings].filter(
      ([key, text]) =>
        !/_(zero|one|two)$/.test(key) &&
        !text.includes('{{count}}') &&
        englishStrings.get(key.replace(PLURAL_SUFFIX, '_other'))?.includes('{{count}}'),
    );

    expect(mismatches).toEqual([]);
  });
});

test.each([
  ['en', 'Thursday 7 January 2027'],
  ['ar', 'الخميس 7 يناير 2027'],
  ['zh', '2027年1月7日 星期四'],
  ['vi', 'Thứ Năm, 7 tháng 1 năm 2027'],
] as const)('formats a date in %s', (languageCode, expectedText) => {
  expect(createDateFormatter(languageCode).formatDate('2027-01-07', 'full')).toBe(expectedText);
});

test('interpolates markup and placeholder syntax as text', () => {
  const name = '<b>{{name}}</b> $t(common.back) $&';

  expect(createI18n('en').t('home.account', { name })).toBe(`Details for ${name}`);
});

test('isolates an interpolated value in a right-to-left sentence', () => {
  expect(createI18n('ar').t('menu.crn', { crn: '123 456 789T' })).toContain(
    '\u2068123 456 789T\u2069',
  );
});
