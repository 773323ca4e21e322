import { describe, expect, it } from 'vitest';
import { countCorrectAnswers, isPassingScore, UNANSWERED } from '../src/scoring.js';

describe('countCorrectAnswers', () => {
  const questions = [{ correct: 0 }, { correct: 2 }, { correct: 1 }];

  it('counts the answers that equal the key', () => {
    expect(countCorrectAnswers(questions, [0, 1, 1])).toBe(2);
  });

  it('counts unanswered and missing answers as wrong', () => {
    expect(countCorrectAnswers(questions, [0, UNANSWERED])).toBe(1);
  });
});

describe('isPassingScore', () => {
  it.each([
    [8, 10, 80, true],
    [7, 10, 80, false],
    [24, 30, 80, true],
    [23, 30, 80, false],
    [23, 30, 76, true],
    [23, 30, 77, false],
  ])('for %i of %i at passMark=%i is %s', (score, questionCount, passMark, expected) => {
    expect(isPassingScore({ score, questionCount, passMark })).toBe(expected);
  });
});
