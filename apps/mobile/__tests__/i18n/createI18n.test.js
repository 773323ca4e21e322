import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createI18n } from '../../src/i18n/createI18n';
import { getFormatters } from '../../src/i18n/formatters';
import { getErrorMessage } from '../../src/i18n/getErrorMessage';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

function findLiteralKeys(source) {
  const [, namespace = 'common'] = /useTranslation\('(\w+)'\)/.exec(source) ?? [];
  return [...source.matchAll(/\bt\('([\w.:-]+)'/g)].map(([, key]) =>
    key.includes(':') ? key : `${namespace}:${key}`,
  );
}

it('has a message for every literal key in the source', () => {
  const i18n = createI18n('en');
  const keys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) =>
      findLiteralKeys(readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')),
    );

  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter((key) => !i18n.exists(key, { count: 1 }))).toEqual([]);
});

it('uses the plural rules of the language', () => {
  expect(createI18n('en').t('groups:memberCount', { count: 0 })).toBe('0 members');
  expect(createI18n('fr').t('groups:memberCount', { count: 0 })).toMatch(/^0\smembre$/);
});

it.each(['O’Neil & <b>', '$t(common:tabs.rules)', '{{name}}', '$&'])(
  'inserts the name %j unchanged',
  (name) => {
    expect(createI18n('en').t('groups:duel.lost.title', { name })).toBe(`${name} won`);
  },
);

it('gives an unknown error code the general message', () => {
  expect(getErrorMessage(createI18n('en').t, 'FUTURE_CODE')).toMatch(/Something went wrong/);
});

it('formats dates and percentages in the language', () => {
  const { formatDate, formatPercent } = getFormatters('de');

  expect(formatDate('2026-09-23T14:00:00Z')).toBe('23. September 2026');
  expect(formatPercent(0.8)).toBe('80\u00a0%');
});
