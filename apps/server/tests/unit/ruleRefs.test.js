import { expect, it } from 'vitest';
import { normalizeRuleRefs } from '../../src/lib/ruleRefs.js';

it.each([
  ['17', '17'],
  ['17.1d(2)', '17.1d'],
  [' Rule 17.1D (2)(a) ', '17.1d'],
])('maps %j to %s', (citation, expectedRuleRef) => {
  expect(normalizeRuleRefs([citation])).toEqual([expectedRuleRef]);
});

it.each(['26', '17.9', '17.1z', 'E-5', '24-2', ''])('drops %j', (citation) => {
  expect(normalizeRuleRefs([citation])).toEqual([]);
});

it('keeps the first five distinct ids in order', () => {
  const citations = ['17.1d(1)', '17.1d(2)', '4', '3', '2', '1', '5'];

  expect(normalizeRuleRefs(citations)).toEqual(['17.1d', '4', '3', '2', '1']);
});
