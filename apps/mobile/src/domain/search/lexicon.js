import { distance } from 'fastest-levenshtein';
import { getSpellingKey } from './getSpellingKey';
import { SCRIPT_RANGES, isCjk, splitWords } from './normalizeText';

const MIN_TYPO_LENGTH = 4;
// Below this length, a different first letter usually means a different word.
const MIN_FIRST_LETTER_TYPO_LENGTH = 6;
const MIN_TWO_TYPO_LENGTH = 9;
const KATAKANA_WORD_PATTERN = new RegExp(`[${SCRIPT_RANGES.katakana}]{2,}`, 'g');

const lexiconByIndex = new WeakMap();
const spellingsByIndex = new WeakMap();

function buildLexicon({ documents, fields, vocabulary }) {
  const { text, offsets } = fields.title;
  // An unspaced CJK title is a sentence and not a word, except in the glossary.
  const titleWords = documents.flatMap(({ type }, documentIndex) =>
    splitWords(text.slice(offsets[documentIndex], offsets[documentIndex + 1])).filter(
      (word) => type === 'term' || !isCjk(word),
    ),
  );
  const vocabularyText = `${vocabulary.synonymGroups.join()},${fields.keywords.text}`;
  const katakanaWords = text.match(KATAKANA_WORD_PATTERN) ?? [];
  return new Set(titleWords.concat(katakanaWords, splitWords(vocabularyText)));
}

/** Returns the set of words in the titles, keywords and synonyms, built on first use. */
export function getLexicon(index) {
  if (!lexiconByIndex.has(index)) lexiconByIndex.set(index, buildLexicon(index));
  return lexiconByIndex.get(index);
}

/** Returns a map from spelling key to the first lexicon word with that key, built on first use. */
export function getSpellings(index) {
  if (!spellingsByIndex.has(index)) {
    const spellings = new Map();
    getLexicon(index).forEach((word) => {
      const key = isCjk(word) ? getSpellingKey(word) : word;
      if (!spellings.has(key)) spellings.set(key, word);
    });
    spellingsByIndex.set(index, spellings);
  }
  return spellingsByIndex.get(index);
}

function sortLetters(word) {
  return word.split('').sort().join('');
}

/** Returns the edit distance. A transposition or an omission, the usual typos, costs less than 1. */
function getTypoCost(typed, candidate) {
  const editCount = distance(typed, candidate);
  if (editCount === 2 && sortLetters(typed) === sortLetters(candidate)) return 0.8;
  return editCount === 1 && candidate.length > typed.length ? 0.9 : editCount;
}

/** Returns the lexicon word within one typo of `word` (two if it is long), or undefined. */
export function correctTypo(index, word) {
  const typed = isCjk(word) ? getSpellingKey(word) : word;
  if (typed.length < MIN_TYPO_LENGTH) return undefined;
  const maxCost = word.length >= MIN_TWO_TYPO_LENGTH ? 2 : 1;
  let best = { cost: Infinity };
  getSpellings(index).forEach((candidate, key) => {
    if (Math.abs(key.length - typed.length) > maxCost) return;
    if (key[0] !== typed[0] && typed.length < MIN_FIRST_LETTER_TYPO_LENGTH) return;
    if (key[0] !== typed[0] && !key.endsWith(typed.slice(2))) return;
    const cost = getTypoCost(typed, key);
    if (cost <= maxCost && cost < best.cost) best = { cost, candidate };
  });
  return best.candidate;
}

/** Returns the shortest lexicon word that completes the CJK `prefix` in any spelling. */
export function completeSpelling(index, prefix) {
  const typed = getSpellingKey(prefix);
  if (typed === '') return undefined;
  let shortest;
  getSpellings(index).forEach((candidate, key) => {
    if (key.startsWith(typed) && (!shortest || candidate.length < shortest.length)) {
      shortest = candidate;
    }
  });
  return shortest;
}
