import { RequestError } from '@roamtab/protocol';
import i18next from 'i18next';
import { getLanguage, initializeI18n } from '.';
import { getErrorMessage } from './errorMessage';
import { en } from './locales/en';
import { zh } from './locales/zh';

/** Maps each key path to the sorted placeholders of its string. */
function listPlaceholders(tree, prefix = '') {
  return Object.assign(
    {},
    ...Object.entries(tree).map(([key, value]) =>
      typeof value === 'string'
        ? { [prefix + key]: [...(value.match(/{{.*?}}/g) ?? [])].sort() }
        : listPlaceholders(value, `${prefix}${key}.`),
    ),
  );
}

test.each(Object.keys(en))(
  'the %s namespace has the same keys and placeholders in both languages',
  namespace => {
    expect(listPlaceholders(zh[namespace])).toEqual(listPlaceholders(en[namespace]));
  },
);

test.each([
  ['zh-Hans-CN', 'zh'],
  ['zh_CN', 'zh'],
  ['en-GB', 'en'],
  ['de-DE', 'en'],
])('the language tag %s selects %s', (languageTag, expected) => {
  expect(getLanguage(languageTag)).toBe(expected);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const replacement = jest.replaceProperty(globalThis, 'Intl', { ...Intl });
  initializeI18n('zh-CN');
  const texts = [1, 2].map(count => i18next.t('computers:tabCount', { count }));
  replacement.restore();
  expect(texts).toEqual(['1 个标签页', '2 个标签页']);
});

test('a title that looks like a placeholder stays text', () => {
  initializeI18n('en');
  const title = '<b>{{title}} $t(cancel)';
  expect(i18next.t('tabs:options', { title })).toBe(`Options for ${title}`);
});

describe('getErrorMessage', () => {
  const refusal = new RequestError('directory_not_found', 'Folder not found on Studio');

  test("shows a refusal in the server's words in English", () => {
    initializeI18n('en');
    expect(getErrorMessage(refusal, 'Studio')).toBe('Folder not found on Studio');
  });

  test('translates a refusal by its code in Chinese', () => {
    initializeI18n('zh');
    expect(getErrorMessage(refusal, 'Studio')).toBe('在 Studio 上找不到该文件夹');
  });

  test("falls back to the server's words for an unknown code", () => {
    initializeI18n('zh');
    expect(getErrorMessage(new RequestError('new_code', 'Try later.'))).toBe('Try later.');
  });

  test('hides the technical message of any other error', () => {
    initializeI18n('en');
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Try again.',
    );
  });
});
