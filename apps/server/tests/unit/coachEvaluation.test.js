import { expect, it } from 'vitest';
import { sampleQuestions, summarizeResults } from '../../scripts/coachEvaluation.js';

it('selects the sample by its seed', () => {
  const getSample = (seed) => sampleQuestions({ language: 'en', sampleSize: 20, seed });

  expect(getSample('1')).toEqual(getSample('1'));
  expect(getSample('1')).not.toEqual(getSample('2'));
});

it('counts citations at each level of strictness', () => {
  const results = [['17.1d'], ['17.1a'], ['17.2'], ['14.3', '17.1d'], ['1.2']].map((ruleRefs) => ({
    expectedRuleRef: '17.1d',
    ruleRefs,
  }));

  expect(summarizeResults(results)).toMatchObject({
    firstCitationExactCount: 1,
    firstCitationSectionCount: 2,
    firstCitationRuleCount: 3,
    anyCitationExactCount: 2,
  });
});

it('takes latency percentiles from answered questions only', () => {
  const answers = [900, 1000, 200].map((latencyMs) => ({ ruleRefs: [], latencyMs }));
  const timeout = { ruleRefs: [], latencyMs: 25_000, errorCode: 'COACH_TIMEOUT' };

  expect(summarizeResults([...answers, timeout])).toMatchObject({
    latencyP50Ms: 900,
    latencyP95Ms: 1000,
  });
});
