import { isCjk, splitWords } from './normalizeText';

// Rule, then optionally section, letter and a clause in brackets: "17", "17 1 d", "17.1d(2)".
const RULE_NUMBER_PATTERN =
  /(^|\D)(2[0-5]|1\d|[1-9])(?:[ .,]*([1-9])(?:[ .]*([a-n])(?![a-z]))?(?: ?\(\d\)?)?)?(?![a-z\d])/g;

/** A CJK run may join several rule words, as 规则第 does. */
function isRuleWord({ ruleWords }, word = '') {
  if (!isCjk(word)) return ruleWords.includes(word);
  return ruleWords.reduce((rest, ruleWord) => rest.replace(ruleWord, ''), word) === '';
}

function isRuleReference(vocabulary, numberText, textBefore, textAfter) {
  const wordsBefore = splitWords(textBefore);
  if (/\d\.\d[a-n]/.test(numberText)) return true;
  const otherWords = [...wordsBefore, ...splitWords(textAfter)];
  if (otherWords.every((word) => isRuleWord(vocabulary, word))) return true;
  const followsRuleWord = isRuleWord(vocabulary, wordsBefore[wordsBefore.length - 1]);
  return followsRuleWord && /\d\.\d/.test(numberText);
}

/**
 * Extracts a rule number from `normalizedQuery`. Among other words it counts only as "rule 17.1" or
 * in the full form "17.1d", so "rule 14 clubs" and "local rule 2 shots" remain text.
 * @returns {{ ruleIds: string[], text: string }} The id and its ancestors, and the remaining text.
 */
export function parseRuleNumber(vocabulary, normalizedQuery) {
  for (const match of normalizedQuery.matchAll(RULE_NUMBER_PATTERN)) {
    const [numberText, boundary, rule, section, letter] = match;
    const textBefore = normalizedQuery.slice(0, match.index) + boundary;
    const textAfter = normalizedQuery.slice(match.index + numberText.length);
    if (isRuleReference(vocabulary, numberText, textBefore, textAfter)) {
      const ids = [letter && `${rule}.${section}${letter}`, section && `${rule}.${section}`, rule];
      const words = splitWords(`${textBefore} ${textAfter}`);
      return {
        ruleIds: ids.filter(Boolean),
        text: words.filter((word) => !isRuleWord(vocabulary, word)).join(' '),
      };
    }
  }
  return { ruleIds: [], text: normalizedQuery };
}
