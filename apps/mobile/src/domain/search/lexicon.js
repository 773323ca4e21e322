import { distance } from 'fastest-levenshtein';
import { DOCUMENT_SEPARATOR } from './getSearchIndex';
import { getSpellingKey } from './getSpellingKey';
import { SCRIPT_RANGES, isCjk, isHangul, splitWords } from './normalizeText';
import { stemWord } from './vocabulary';

const MIN_TYPO_LENGTH = 4;
// Below this stem length, a different first letter usually means a different word.
const MIN_FIRST_LETTER_TYPO_LENGTH = 6;
const MIN_TWO_TYPO_LENGTH = 9;
const KATAKANA_WORD_PATTERN = new RegExp(`[${SCRIPT_RANGES.katakana}]{2,}`, 'g');

const lexiconByIndex = new WeakMap();
const spellingsByIndex = new WeakMap();

function endsInSuffix({ suffixes }, word) {
  return word.split('').some((_, offset) => offset > 0 && suffixes.has(word.slice(offset)));
}

function getTitleWords({ fields }, documentIndex) {
  const { text, offsets } = fields.title;
  return splitWords(text.slice(offsets[documentIndex], offsets[documentIndex + 1]));
}

/** A Korean word before the last may carry a particle, and would then hide the bare noun. */
function listHeadwords(vocabulary, titleWords) {
  return titleWords.filter(
    (word, wordIndex) =>
      wordIndex === titleWords.length - 1 || !isHangul(word) || !endsInSuffix(vocabulary, word),
  );
}

/** Removes repetitions before `splitWords`, whose regular expression is slow on Hermes. */
function listDistinctWords(text) {
  const tokens = text.split(DOCUMENT_SEPARATOR).join(' ').split(',').join(' ').split(' ');
  return splitWords(Array.from(new Set(tokens)).join(' '));
}

function buildLexicon(index) {
  const { documents, fields, vocabulary } = index;
  // An unspaced CJK title is a sentence and not a word, except in the glossary.
  const titleWords = listDistinctWords(fields.title.text).filter((word) => !isCjk(word));
  const headwords = documents.flatMap(({ type }, documentIndex) =>
    type === 'term' ? listHeadwords(vocabulary, getTitleWords(index, documentIndex)) : [],
  );
  const katakanaWords = fields.title.text.match(KATAKANA_WORD_PATTERN) ?? [];
  const vocabularyText = `${vocabulary.synonymGroups.join()},${fields.keywords.text}`;
  const words = new Set(
    titleWords.concat(headwords, katakanaWords, listDistinctWords(vocabularyText)),
  );
  let maxWordLength = 0;
  words.forEach(({ length }) => {
    if (length > maxWordLength) maxWordLength = length;
  });
  // A kana reading is a spelling of its headword, and not a word of its own.
  documents.forEach(({ reading }) => reading && isCjk(reading) && words.delete(reading));
  return { words, maxWordLength };
}

/**
 * Returns the words in the titles, keywords and synonyms, built on first use.
 * @returns {{ words: Set<string>, maxWordLength: number }} The length also covers the readings.
 */
export function getLexicon(index) {
  if (!lexiconByIndex.has(index)) lexiconByIndex.set(index, buildLexicon(index));
  return lexiconByIndex.get(index);
}

/** Returns whether `part` is a lexicon word, with or without an inflection or a linking letter. */
export function isCompoundPart(index, part) {
  const { words } = getLexicon(index);
  return words.has(part) || words.has(stemWord(index.vocabulary, part));
}

function buildSpellings(index) {
  const spellings = new Map();
  const addSpelling = (spelling, word) => {
    const key = isCjk(spelling) ? getSpellingKey(spelling) : spelling;
    if (!spellings.has(key)) spellings.set(key, word);
  };
  getLexicon(index).words.forEach((word) => addSpelling(word, word));
  index.documents.forEach(({ reading }, documentIndex) => {
    if (!reading || !isCjk(reading)) return;
    const headwords = getTitleWords(index, documentIndex);
    addSpelling(reading, headwords.length === 1 ? headwords[0] : reading);
  });
  return spellings;
}

/**
 * Returns a map from spelling key to the first lexicon word with that key, or else to the glossary
 * headword with that reading. It is built on first use.
 */
export function getSpellings(index) {
  if (!spellingsByIndex.has(index)) spellingsByIndex.set(index, buildSpellings(index));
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
  const mayChangeFirstLetter =
    stemWord(index.vocabulary, typed).length >= MIN_FIRST_LETTER_TYPO_LENGTH;
  let best = { cost: Infinity };
  getSpellings(index).forEach((candidate, key) => {
    if (Math.abs(key.length - typed.length) > maxCost) return;
    if (key[0] !== typed[0] && !(mayChangeFirstLetter && key.endsWith(typed.slice(2)))) return;
    const cost = getTypoCost(typed, key);
    if (cost <= maxCost && cost < best.cost) best = { cost, candidate };
  });
  return best.candidate;
}

/** Returns the shortest lexicon word that completes the CJK `prefix` in any spelling. */
export function completeSpelling(index, prefix) {
  if (prefix.length > getLexicon(index).maxWordLength) return undefined;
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
