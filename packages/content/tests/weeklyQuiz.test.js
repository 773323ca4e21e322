import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import WEEKLY_POOL from '../data/weekly-pool.json' with { type: 'json' };
import { getRuleNumber, QUESTION_FACTS_BY_ID } from '../src/facts.js';
import { getIsoWeek } from '../src/isoWeek.js';
import { getWeeklyQuestionIds, WEEKLY_QUESTION_COUNT } from '../src/weeklyQuiz.js';

const WEEKS = Array.from({ length: 520 }, (_, index) =>
  getIsoWeek(Date.UTC(2026, 0, 1 + 7 * index)),
);

describe('weekly pool', () => {
  it('lists only questions that exist', () => {
    expect(WEEKLY_POOL.filter((id) => !QUESTION_FACTS_BY_ID.has(id))).toEqual([]);
  });

  it('lists only module 1 questions and rule-level questions outside rules 24 and 25', () => {
    const isEligible = ({ moduleIndex, ruleRef }) =>
      moduleIndex === 1 || (moduleIndex === null && getRuleNumber(ruleRef) < 24);

    expect(WEEKLY_POOL.filter((id) => !isEligible(QUESTION_FACTS_BY_ID.get(id)))).toEqual([]);
  });
});

describe('getWeeklyQuestionIds', () => {
  it('returns ten distinct questions in every week', () => {
    const distinctCounts = WEEKS.map((week) => new Set(getWeeklyQuestionIds(week)).size);

    expect(new Set(distinctCounts)).toEqual(new Set([WEEKLY_QUESTION_COUNT]));
  });

  it('returns a different set in every week', () => {
    const sets = WEEKS.map((week) => getWeeklyQuestionIds(week).sort().join());

    expect(new Set(sets).size).toBe(WEEKS.length);
  });

  it('uses the whole pool', () => {
    expect(new Set(WEEKS.flatMap(getWeeklyQuestionIds))).toEqual(new Set(WEEKLY_POOL));
  });

  // A new digest means that the server would reject the attempts of installed apps.
  it('keeps the selection that released apps compute', () => {
    const selection = JSON.stringify(WEEKS.map(getWeeklyQuestionIds));

    expect(createHash('sha256').update(selection).digest('hex')).toBe(
      '79b3d7c6886e07653b49b09b1d5664bbe8155e1d3866eee0c2a2c8fad12856b7',
    );
  });
});
