import { getRuleNumber, QUESTION_FACTS_BY_ID } from '@redstake/content';
import fc from 'fast-check';
import { advanceTimer, createTimer } from '../../../src/domain/quiz/examTimer';
import { createRun, getChoiceOrder, getExamActivity } from '../../../src/domain/quiz/run';

const PROPERTY_OPTIONS = { seed: 2023, numRuns: 30 };
const seeds = fc.integer({ min: 1, max: 2 ** 30 });

const createSampleRun = (activity, seed) => createRun(activity, { id: 'run', seed, nowMs: 0 });

/** Checks `assertQuestions` against the questions that `activity` draws, for many seeds. */
function checkDraws(activity, assertQuestions) {
  const property = fc.property(seeds, (seed) => {
    assertQuestions(
      createSampleRun(activity, seed).questionIds.map((id) => QUESTION_FACTS_BY_ID.get(id)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

it('draws a quick quiz of 10 from module 1 and rule-level questions', () => {
  checkDraws({ kind: 'quick' }, (questions) => {
    expect(questions.filter(({ moduleIndex }) => [null, 1].includes(moduleIndex))).toHaveLength(10);
  });
});

it('draws a module exam of 10 from that module', () => {
  checkDraws(getExamActivity('module-5'), (questions) => {
    expect(questions.map(({ moduleIndex }) => moduleIndex)).toEqual(Array(10).fill(5));
  });
});

it('draws a rule quiz only from that rule’s rule-level questions', () => {
  checkDraws({ kind: 'rule', ruleNumber: 1 }, (questions) => {
    expect(
      questions.map(({ moduleIndex, ruleRef }) => [moduleIndex, getRuleNumber(ruleRef)]),
    ).toEqual(Array(10).fill([null, 1]));
  });
});

it('draws 30 distinct questions for the simulation', () => {
  checkDraws(getExamActivity('simulation-standard'), (questions) => {
    expect(new Set(questions).size).toBe(30);
  });
});

it('draws 19 rules, 10 etiquette and 1 Stableford question for the Dutch format', () => {
  checkDraws(getExamActivity('simulation-dutch'), (questions) => {
    expect(questions.map(({ category }) => category)).toEqual([
      ...Array(19).fill('rules'),
      ...Array(10).fill('etiquette'),
      'scoring',
    ]);
    expect(questions.at(-1).lessonId).toBe('stableford');
  });
});

it('shows a question’s first stored choice in each position about equally often', () => {
  const run = createSampleRun({ kind: 'quick' }, 1);
  const choiceCount = getChoiceOrder(run).length;
  const sampledSeeds = fc.sample(fc.noBias(seeds), { seed: 2023, numRuns: 3000 });

  const leadingCount = sampledSeeds.filter(
    (seed) => getChoiceOrder({ ...run, seed })[0] === 0,
  ).length;

  expect(leadingCount / sampledSeeds.length).toBeCloseTo(1 / choiceCount, 1);
});

it('never gains exam time, however the clock moves', () => {
  const property = fc.property(fc.array(fc.integer({ min: -1e6, max: 1e6 })), (clockReadings) => {
    clockReadings.reduce(
      (timer, nowMs) => {
        const nextTimer = advanceTimer(timer, nowMs);
        expect(nextTimer.remainingMs).toBeLessThanOrEqual(timer.remainingMs);
        return nextTimer;
      },
      createTimer(30, 0),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
