import { isCjk, normalizeText } from './normalizeText';

const MIN_STEM_LENGTH = 3;

function normalizeEntries(entries) {
  return entries.length === 0 ? [] : normalizeText(entries.join('\n')).split('\n');
}

/** Removes the longest inflection suffix from a Latin `word`. CJK words are segmented instead. */
export function stemWord({ suffixes, unstemmedWords }, word) {
  if (isCjk(word) || unstemmedWords.has(word)) return word;
  for (let length = MIN_STEM_LENGTH; length < word.length; length += 1) {
    if (suffixes.has(word.slice(length))) return word.slice(0, length);
  }
  return word;
}

/** Returns the key of `words` in `synonymsByKey`. It ignores spacing and the final inflection. */
export function getSynonymKey(vocabulary, words) {
  return stemWord(vocabulary, words.join(''));
}

/** Normalises the word lists of a language's search.json. Every list is optional. */
export function compileVocabulary({
  hasCompounds = false,
  characterVariants = {},
  ruleWords = [],
  stopWords = [],
  weakWords = [],
  suffixes = [],
  unstemmedWords = [],
  synonyms = [],
}) {
  const vocabulary = {
    hasCompounds,
    characterVariants,
    ruleWords: normalizeEntries(ruleWords),
    stopWords: new Set(normalizeEntries(stopWords)),
    weakWords: new Set(normalizeEntries(weakWords)),
    suffixes: new Set(normalizeEntries(suffixes)),
    unstemmedWords: new Set(normalizeEntries(unstemmedWords)),
    synonymGroups: normalizeEntries(synonyms).map((group) =>
      group
        .split(',')
        .map((phrase) => phrase.trim())
        .filter(Boolean),
    ),
    synonymsByKey: new Map(),
  };
  vocabulary.synonymGroups.forEach((group) => {
    group.forEach((phrase) => {
      const key = getSynonymKey(vocabulary, phrase.split(' '));
      vocabulary.synonymsByKey.set(key, vocabulary.synonymsByKey.get(key)?.concat(group) ?? group);
    });
  });
  return vocabulary;
}
