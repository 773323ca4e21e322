import { getRuleSection } from '../../../src/domain/search/getRuleSection';
import { searchContent } from '../../../src/domain/search/searchContent';

/** Returns the first three results for `query`, each with the rule ids that its row displays. */
export function getTopResults(content, query) {
  return searchContent(content, query, { limit: 3 }).map(({ type, id, ruleRefs }) => ({
    type,
    id,
    ruleRefs,
  }));
}

/**
 * Measures how often the first result, or one of the first three, is in the rule section of one of
 * a query's `expectedRuleRefs`. `misses` lists the queries whose first result is not.
 */
export function measureHitRates(content, queries) {
  const outcomes = queries.map((entry) => {
    const expectedSections = entry.expectedRuleRefs.map(getRuleSection);
    const results = getTopResults(content, entry.query);
    const hitIndex = results.findIndex(({ ruleRefs }) =>
      ruleRefs.some((ruleRef) => expectedSections.includes(getRuleSection(ruleRef))),
    );
    return { ...entry, results, hitIndex };
  });
  return {
    top1Rate: outcomes.filter(({ hitIndex }) => hitIndex === 0).length / queries.length,
    top3Rate: outcomes.filter(({ hitIndex }) => hitIndex !== -1).length / queries.length,
    misses: outcomes.filter(({ hitIndex }) => hitIndex !== 0),
  };
}
