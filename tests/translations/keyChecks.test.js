import { describe, expect, it } from 'vitest';
import {
  compareSets,
  findEmptyKeys,
  findInvalidReadings,
  flattenTexts,
  getExpectedKeys,
  pairTexts,
} from './keyChecks.js';

function compareKeys(english, translation, language) {
  const expectedKeys = getExpectedKeys(Object.keys(flattenTexts(english)), language);
  return compareSets(Object.keys(flattenTexts(translation)), expectedKeys);
}

describe('key comparison', () => {
  const plurals = { hole_one: 'hole', hole_other: 'holes' };
  const terms = { tee: { word: 'Tee' } };

  it('reports the paths of a missing and an extra choice', () => {
    const english = { lost: { choices: { a: 'Yes', b: 'No' } } };
    const german = { lost: { choices: { a: 'Ja', c: 'Nein' } } };

    expect(compareKeys(english, german, 'de')).toEqual({
      missing: ['lost.choices.b'],
      extra: ['lost.choices.c'],
    });
  });

  it('requires a plural form that English lacks', () => {
    expect(compareKeys(plurals, plurals, 'fr')).toEqual({ missing: ['hole_many'], extra: [] });
  });

  it('rejects a plural form that only English has', () => {
    expect(compareKeys(plurals, plurals, 'ko')).toEqual({ missing: [], extra: ['hole_one'] });
  });

  it.each(['zh', 'ja'])('requires a reading in %s', (language) => {
    expect(compareKeys(terms, terms, language).missing).toEqual(['tee.reading']);
  });

  it('rejects a reading in Korean', () => {
    const korean = { tee: { word: '티', reading: 'ti' } };

    expect(compareKeys(terms, korean, 'ko').extra).toEqual(['tee.reading']);
  });
});

describe('findEmptyKeys', () => {
  it.each(['', ' \n', null, 3])('reports the value %j', (value) => {
    expect(findEmptyKeys({ title: 'Bunker', text: value })).toEqual(['text']);
  });
});

describe('findInvalidReadings', () => {
  it.each([
    ['zh', 'sha keng'],
    ['ja', 'ばんかー'],
  ])('accepts the %s reading %s', (language, reading) => {
    expect(findInvalidReadings({ 'bunker.reading': reading }, language)).toEqual([]);
  });

  it.each([
    ['zh', 'shā kēng'],
    ['zh', '沙坑'],
    ['ja', 'バンカー'],
  ])('reports the %s reading %s', (language, reading) => {
    expect(findInvalidReadings({ 'bunker.reading': reading }, language)).toEqual([
      'bunker.reading',
    ]);
  });
});

describe('pairTexts', () => {
  it('pairs a plural form that English lacks with the English other form', () => {
    expect(pairTexts({ hole_other: 'holes' }, { hole_many: 'trous' })).toEqual([
      { key: 'hole_many', source: 'holes', translation: 'trous' },
    ]);
  });

  it('omits a text without an English source', () => {
    expect(pairTexts({}, { 'bunker.reading': 'sha keng' })).toEqual([]);
  });
});
