import { beforeAll, describe, expect, it } from 'vitest';
import { LANGUAGES, QUESTION_FACTS } from '@redstake/content';
import { checkUntranslated } from './checkUntranslated.js';
import { findDuplicateChoices, findDuplicateWords, getLongestChoiceBias } from './contentChecks.js';
import {
  compareSets,
  findEmptyKeys,
  findInvalidReadings,
  flattenTexts,
  getExpectedKeys,
  pairTexts,
} from './keyChecks.js';
import { listLocaleFiles, QUESTION_FILES, readLocaleFile, TERMS_FILE } from './localeFiles.js';
import {
  checkBold,
  checkFileLength,
  checkListItems,
  checkNumbers,
  checkPlaceholders,
  checkRuleIds,
  checkTextLength,
} from './textChecks.js';

const MAX_LONGEST_CHOICE_BIAS = 10;
const ENGLISH_FILES = listLocaleFiles('en');

function readQuestionTexts(language) {
  return Object.assign({}, ...QUESTION_FILES.map((file) => readLocaleFile(file, language)));
}

describe.each(LANGUAGES)('language %s', (language) => {
  const files = listLocaleFiles(language);

  it('has the same files as English', () => {
    expect(compareSets(files, ENGLISH_FILES)).toEqual({ missing: [], extra: [] });
  });

  describe.each(files.filter((file) => ENGLISH_FILES.includes(file)))('%s', (file) => {
    let englishTexts;
    let texts;

    beforeAll(() => {
      englishTexts = flattenTexts(readLocaleFile(file, 'en'));
      texts = flattenTexts(readLocaleFile(file, language));
    });

    function findDefects(checkPair) {
      return pairTexts(englishTexts, texts).flatMap((pair) => {
        const defect = checkPair({ ...pair, language });
        return defect ? [`${pair.key} ${defect}`] : [];
      });
    }

    it('has the English keys, with its own plural forms and readings', () => {
      const expectedKeys = getExpectedKeys(Object.keys(englishTexts), language);

      expect(compareSets(Object.keys(texts), expectedKeys)).toEqual({ missing: [], extra: [] });
    });

    it('has no empty text', () => {
      expect(findEmptyKeys(texts)).toEqual([]);
    });

    if (language !== 'en') {
      it.each([
        ['keeps every placeholder', checkPlaceholders],
        ['keeps every list item', checkListItems],
        ['keeps every bold span', checkBold],
        ['keeps every rule id', checkRuleIds],
        ['keeps every number of two or more digits', checkNumbers],
        ['leaves no sentence in English', checkUntranslated],
        ['has no shortened text', checkTextLength],
      ])('%s', (_title, checkPair) => {
        expect(findDefects(checkPair)).toEqual([]);
      });

      it('is not shortened as a whole', () => {
        expect(checkFileLength(pairTexts(englishTexts, texts), language)).toBeNull();
      });
    }
  });

  it('has glossary readings only in ASCII pinyin for zh and hiragana for ja', () => {
    const texts = flattenTexts(readLocaleFile(TERMS_FILE, language));

    expect(findInvalidReadings(texts, language)).toEqual([]);
  });

  it('has a distinct word for every glossary term', () => {
    expect(findDuplicateWords(readLocaleFile(TERMS_FILE, language))).toEqual([]);
  });

  it('has distinct choices in every question', () => {
    expect(findDuplicateChoices(readQuestionTexts(language))).toEqual([]);
  });

  it('keeps "always pick the longest" within 10 points of chance', () => {
    const bias = getLongestChoiceBias(QUESTION_FACTS, readQuestionTexts(language));

    expect(Math.abs(bias), `bias=${bias.toFixed(1)}`).toBeLessThanOrEqual(MAX_LONGEST_CHOICE_BIAS);
  });
});
