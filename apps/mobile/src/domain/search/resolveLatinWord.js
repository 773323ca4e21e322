import { hasOccurrence } from './findOccurrences';
import { correctTypo, isCompoundPart } from './lexicon';
import { findSynonyms, stemWord } from './vocabulary';

const MIN_PART_LENGTH = 3;
const MIN_LONE_PART_LENGTH = 4;
const MAX_WORD_LENGTH = 40;

function isKnownWord(index, word, isIncomplete) {
  const { vocabulary } = index;
  const stem = stemWord(vocabulary, word);
  return (
    vocabulary.stopWords.has(word) ||
    findSynonyms(vocabulary, word) !== undefined ||
    hasOccurrence(index, { stem, prefix: isIncomplete ? word : undefined })
  );
}

function splitCompound(index, word, maxPartCount = 3) {
  if (isCompoundPart(index, word)) return [word];
  if (maxPartCount === 1) return undefined;
  for (let length = word.length - MIN_PART_LENGTH; length >= MIN_PART_LENGTH; length -= 1) {
    const head = word.slice(0, length);
    const tailParts =
      isCompoundPart(index, head) && splitCompound(index, word.slice(length), maxPartCount - 1);
    if (tailParts) return [head, ...tailParts];
  }
  return undefined;
}

function findLongestPart(index, word) {
  for (let length = word.length - MIN_PART_LENGTH; length >= MIN_LONE_PART_LENGTH; length -= 1) {
    const parts = [word.slice(0, length), word.slice(-length)];
    const knownParts = parts.filter((part) => isCompoundPart(index, part));
    if (knownParts.length > 0) return knownParts;
  }
  return [];
}

/**
 * Maps a typed Latin `word` to words that the content knows: itself, its spelling without
 * "ae", "oe", "ue" and "aa", its correction, or the parts of a compound. Empty if there are none.
 * @returns {{ text: string, isCorrected?: boolean }[]}
 */
export function resolveLatinWord(index, word, isIncomplete) {
  if (word.length > MAX_WORD_LENGTH) return [];
  const spellings = new Set([word, word.replace(/([aou])e|(a)a/g, '$1$2')]);
  const known = [...spellings].find((spelling) => isKnownWord(index, spelling, isIncomplete));
  if (known) return [{ text: known }];
  const parts = splitCompound(index, word);
  if (parts) return parts.map((text) => ({ text }));
  const correction = correctTypo(index, word);
  if (correction) return [{ text: correction, isCorrected: true }];
  return index.vocabulary.hasCompounds
    ? findLongestPart(index, word).map((text) => ({ text }))
    : [];
}
