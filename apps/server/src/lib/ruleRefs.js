import { RULE_IDS } from '@redstake/content';

const RULE_REF_LIMIT = 5;
const RULE_REF_PATTERN = /^(?:rule\s+)?(\d+(?:\.\d+[a-z]?)?)(?:\s*\(\w+\))*$/;

/**
 * Maps the model's citations to ids in the content: `Rule 17.1d(2)` becomes `17.1d`.
 * Unknown ids and duplicates are dropped, and the order is kept.
 */
export function normalizeRuleRefs(citations) {
  const ruleIds = citations
    .map((citation) => citation.trim().toLowerCase().match(RULE_REF_PATTERN)?.[1])
    .filter((ruleId) => RULE_IDS.has(ruleId));
  return [...new Set(ruleIds)].slice(0, RULE_REF_LIMIT);
}
