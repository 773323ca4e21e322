/**
 * Builds content with one sub-rule for each `[title, keywords]` of `entries`, numbered 1.1, 1.2 and
 * so on, and with the word lists of `vocabulary`.
 */
export function buildContentFixture(entries, vocabulary = {}) {
  const subRules = entries.map(([title, keywords], index) => ({
    id: `1.${index + 1}`,
    title,
    text: '',
    keywords,
  }));
  const rules = Object.fromEntries(subRules.map(({ id, keywords }) => [id, keywords]));
  return {
    situations: [],
    terms: [],
    rules: [{ number: 1, title: '', summary: '', subRules }],
    search: { ...vocabulary, keywords: { rules } },
  };
}
