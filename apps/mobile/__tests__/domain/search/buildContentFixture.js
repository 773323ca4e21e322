/**
 * Builds content with one sub-rule for each `[title, keywords]` of `entries`, numbered 1.1, 1.2 and
 * so on, the word lists of `vocabulary`, and a term for each `[word, reading]` of `headwords`.
 */
export function buildContentFixture(entries, vocabulary = {}, headwords = []) {
  const subRules = entries.map(([title, keywords], index) => ({
    id: `1.${index + 1}`,
    title,
    text: '',
    keywords,
  }));
  const rules = Object.fromEntries(subRules.map(({ id, keywords }) => [id, keywords]));
  return {
    situations: [],
    terms: headwords.map(([word, reading]) => ({
      id: word,
      word,
      reading,
      definition: '',
      ruleRefs: ['2.1'],
    })),
    rules: [{ number: 1, title: '', summary: '', subRules }],
    search: { ...vocabulary, keywords: { rules } },
  };
}
