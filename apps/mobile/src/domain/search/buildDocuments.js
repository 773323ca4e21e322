const MAX_RULE_REF_COUNT = 2;

// A Caddie case gives the ruling directly, so it precedes an equally good match of another type.
const PRIORS = { commonCase: 1.06, case: 1, subRule: 0.88, rule: 0.7, term: 0.84 };
// A situation lists its most frequent case first.
const FIRST_CASE_BOOST = 1.04;

function buildCaseDocuments(situation, keywords) {
  const prior = situation.section === 'common' ? PRIORS.commonCase : PRIORS.case;
  return situation.cases.map(({ id, ruleRefs, title, label, condition, options }, caseIndex) => ({
    type: 'case',
    id,
    situationId: situation.id,
    ruleRefs,
    title,
    text: condition,
    context: [situation.title, label, ...options.map((option) => option.label)].join('. '),
    keywords: keywords[id],
    prior: caseIndex === 0 ? prior * FIRST_CASE_BOOST : prior,
  }));
}

function buildRuleDocuments(rule, keywords) {
  const buildDocument = (type, { id, title, text }) => ({
    type,
    id,
    ruleRefs: [id],
    title,
    text,
    keywords: keywords[id],
    prior: PRIORS[type],
  });
  return [
    buildDocument('rule', { id: String(rule.number), title: rule.title, text: rule.summary }),
    ...rule.subRules.map((subRule) => buildDocument('subRule', subRule)),
  ];
}

function buildTermDocument({ id, ruleRefs, word, reading, definition }, keywords) {
  return {
    type: 'term',
    id,
    ruleRefs: ruleRefs.slice(0, MAX_RULE_REF_COUNT),
    title: word,
    reading,
    text: definition,
    keywords: [reading, keywords[id]].filter(Boolean).join(','),
    prior: PRIORS.term,
  };
}

/** Lists everything that search can return. `context` is searched but not displayed. */
export function buildDocuments({ situations, rules, terms, search }) {
  const keywords = { cases: {}, rules: {}, terms: {}, ...search.keywords };
  return [
    ...situations.flatMap((situation) => buildCaseDocuments(situation, keywords.cases)),
    ...rules.flatMap((rule) => buildRuleDocuments(rule, keywords.rules)),
    ...terms.map((term) => buildTermDocument(term, keywords.terms)),
  ];
}
