import { describe, expect, it } from 'vitest';
import { findDuplicateChoices, findDuplicateWords, getLongestChoiceBias } from './contentChecks.js';

describe('findDuplicateChoices', () => {
  it('reports identical choices in one question', () => {
    const questionTexts = { lost: { choices: { a: 'Ja', b: 'Nein', c: 'Ja' } } };

    expect(findDuplicateChoices(questionTexts)).toEqual(['lost.choices.c = lost.choices.a']);
  });

  it('accepts the same choices in two questions', () => {
    const choices = { a: 'Ja', b: 'Nein' };

    expect(findDuplicateChoices({ lost: { choices }, found: { choices } })).toEqual([]);
  });
});

describe('findDuplicateWords', () => {
  it('reports words that differ only in case', () => {
    const termTexts = {
      tied: { word: 'Gelijk' },
      tee: { word: 'Tee' },
      halved: { word: 'gelijk' },
    };

    expect(findDuplicateWords(termTexts)).toEqual(['halved.word = tied.word']);
  });
});

describe('getLongestChoiceBias', () => {
  const questions = [{ id: 'lost', choiceIds: ['a', 'b', 'c', 'd'], correctChoiceId: 'a' }];

  it.each([
    [75, 'the longest', 'xxx'],
    [25, 'one of the two longest', 'xx'],
    [-25, 'not the longest', 'x'],
  ])('returns %i when the correct choice is %s', (expectedBias, _title, correctChoice) => {
    const choices = { a: correctChoice, b: 'yy', c: 'y', d: 'z' };

    expect(getLongestChoiceBias(questions, { lost: { choices } })).toBe(expectedBias);
  });
});
