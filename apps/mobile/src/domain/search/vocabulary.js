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

/** Removes the inflection suffix from the last word of `phrase`. */
export function stemPhrase(vocabulary, phrase) {
  const lastWordStart = phrase.lastIndexOf(' ') + 1;
  return phrase.slice(0, lastWordStart) + stemWord(vocabulary, phrase.slice(lastWordStart));
}

function removeSpaces(phrase) {
  return phrase.split(' ').join('');
}

/**
 * Returns the synonyms of `phrase`, or undefined. It may differ from a listed phrase in spacing or
 * in the final inflection, but not in both: "tee markeren" is not a form of "teemarker".
 */
export function findSynonyms(vocabulary, phrase) {
  const letters = removeSpaces(phrase);
  const stem = vocabulary.unstemmedWords.has(letters) ? phrase : stemPhrase(vocabulary, phrase);
  return vocabulary.synonymsByStem.get(stem) ?? vocabulary.synonymsByLetters.get(letters);
}

function indexSynonyms(synonymGroups, getKey) {
  const synonymsByKey = new Map();
  synonymGroups.forEach((group) => {
    group.forEach((phrase) => {
      const key = getKey(phrase);
      synonymsByKey.set(key, synonymsByKey.get(key)?.concat(group) ?? group);
    });
  });
  return synonymsByKey;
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
  };
  const { synonymGroups } = vocabulary;
  return {
    ...vocabulary,
    synonymsByStem: indexSynonyms(synonymGroups, (phrase) => stemPhrase(vocabulary, phrase)),
    synonymsByLetters: indexSynonyms(synonymGroups, removeSpaces),
  };
}
