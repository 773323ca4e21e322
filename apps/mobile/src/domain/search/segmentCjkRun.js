import { hasOccurrence } from './findOccurrences';
import { getSpellingKey } from './getSpellingKey';
import { completeSpelling, correctTypo, getLexicon, getSpellings } from './lexicon';
import { SCRIPT_RANGES, isHan, isHangul } from './normalizeText';

// Bounds stop words, suffixes and unlisted words. Lexicon words and readings may be longer.
const MAX_WORD_LENGTH = 14;
// Shorter hiragana is usually grammar: てい in している is not ティー.
const MIN_VARIANT_LENGTH = 3;

const { han, hangul, hiragana, katakana } = SCRIPT_RANGES;
const SCRIPT_RUN_PATTERN = new RegExp(`[${han}]+|[${hangul}]+|[${katakana}]+|[${hiragana}]+`, 'g');
const LEADING_KANA_PATTERN = new RegExp(`^([${hiragana}]+|[${katakana}]+)`);
const HIRAGANA_PATTERN = new RegExp(`^[${hiragana}]`);

/** Returns the longest dictionary entry that `text` starts with, and its length in `text`. */
function findLongestEntry(index, text) {
  const { stopWords, suffixes } = index.vocabulary;
  const { words, maxWordLength } = getLexicon(index);
  const maxLength = Math.max(MAX_WORD_LENGTH, maxWordLength);
  const kanaLength = text.match(LEADING_KANA_PATTERN)?.[0].length ?? 0;
  for (let length = Math.min(text.length, maxLength); length > 0; length -= 1) {
    const candidate = text.slice(0, length);
    const isEntry = words.has(candidate) || stopWords.has(candidate) || suffixes.has(candidate);
    if (isEntry) return { word: candidate, length };
    if (length >= MIN_VARIANT_LENGTH && length <= kanaLength) {
      const word = getSpellings(index).get(getSpellingKey(candidate));
      if (word) return { word, length };
    }
  }
  return undefined;
}

/** One syllable is a word only between other entries. Elsewhere it is part of an unknown word. */
function findEntry(index, text, followsUnknownText) {
  const entry = findLongestEntry(index, text);
  if (entry?.length !== 1 || isHan(text)) return entry;
  const precedesUnknownText = text.length > 1 && !findLongestEntry(index, text.slice(1));
  return followsUnknownText || precedesUnknownText ? undefined : entry;
}

function splitIntoBigrams(index, text) {
  const characters = text.split('');
  const bigrams = characters
    .slice(1)
    .map((character, offset) => characters[offset] + character)
    .filter((stem) => hasOccurrence(index, { stem }));
  return bigrams.length > 0 ? bigrams : characters;
}

function findKnownPrefix(index, text) {
  for (let length = Math.min(text.length, MAX_WORD_LENGTH); length > 0; length -= 1) {
    const stem = text.slice(0, length);
    if (length > 1 && hasOccurrence(index, { stem })) return stem;
  }
  return undefined;
}

function removeSuffix({ suffixes }, text) {
  const length = text
    .split('')
    .findIndex((_, offset) => offset && suffixes.has(text.slice(offset)));
  return length === -1 ? text : text.slice(0, length);
}

/** Extracts words from text that is not in the dictionary. Hiragana there is grammar. */
function resolveUnknownText(index, text) {
  return (text.match(SCRIPT_RUN_PATTERN) ?? []).flatMap((run) => {
    if (isHan(run)) return splitIntoBigrams(index, run);
    if (run.length === 1 || HIRAGANA_PATTERN.test(run)) return [];
    const stem = removeSuffix(index.vocabulary, run);
    if (hasOccurrence(index, { stem })) return stem;
    const knownPrefix = isHangul(run) ? findKnownPrefix(index, stem) : undefined;
    return knownPrefix ?? (stem.length > 2 ? correctTypo(index, stem) : undefined) ?? [];
  });
}

/** Hiragana is always completed, because it is the IME's input for katakana and kanji. */
function isLiteralPrefix(index, run, completion) {
  return (
    completion.startsWith(run) && !HIRAGANA_PATTERN.test(run) && hasOccurrence(index, { stem: run })
  );
}

function splitByDictionary(index, run) {
  const words = [];
  let unknownText = '';
  let offset = 0;
  while (offset < run.length) {
    const entry = findEntry(index, run.slice(offset), unknownText !== '');
    if (entry) {
      const isSuffix = offset > 0 && index.vocabulary.suffixes.has(entry.word);
      words.push(...resolveUnknownText(index, unknownText), ...(isSuffix ? [] : [entry.word]));
    }
    unknownText = entry ? '' : unknownText + run[offset];
    offset += entry?.length ?? 1;
  }
  return { words, unknownEnding: unknownText };
}

/**
 * Splits a `run` of CJK characters into words by longest match against the vocabulary, and drops
 * attached particles. With `isIncomplete`, the run may end in a half-typed word.
 */
export function segmentCjkRun(index, run, isIncomplete) {
  const { words, unknownEnding } = splitByDictionary(index, run);
  if (unknownEnding === '') return words;
  if (isIncomplete) {
    const completion = completeSpelling(index, run);
    if (completion) return [isLiteralPrefix(index, run, completion) ? run : completion];
  }
  words.push(...resolveUnknownText(index, unknownEnding));
  if (words.length > 0) return words;
  const variant = getSpellings(index).get(getSpellingKey(run));
  if (variant) return [variant];
  if (!isIncomplete) return [];
  return [hasOccurrence(index, { stem: run }) ? run : (correctTypo(index, run) ?? run)];
}
