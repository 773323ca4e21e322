import { isCompoundPart } from './lexicon';
import { isAlphanumericAt, isCjk, isHangul } from './normalizeText';

const QUALITY = { word: 1, completion: 0.8, compoundPart: 0.7, derivation: 0.4, none: 0 };
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_DISTINCTIVE_LENGTH = 7;
const MIN_DERIVATION_LENGTH = 5;

function isInflection({ suffixes, unstemmedWords }, stem, ending) {
  if (ending === '') return true;
  if (unstemmedWords.has(stem + ending)) return false;
  if (suffixes.has(ending)) return true;
  // The final consonant may double before a suffix of two or more letters, as in "dropped".
  return ending.length > 2 && stem.endsWith(ending[0]) && suffixes.has(ending.slice(1));
}

/** A stop word counts, because it may be a verb's particle, as in "weglegen". */
function isKnownPart(index, part) {
  if (part.length >= MIN_COMPOUND_PART_LENGTH && isCompoundPart(index, part)) return true;
  return part.length > 1 && index.vocabulary.stopWords.has(part);
}

/** Returns whether `ending` is a known word, after an optional inflection or linking letter. */
function isKnownEnding(index, stem, ending) {
  for (let offset = 0; offset <= ending.length - MIN_COMPOUND_PART_LENGTH; offset += 1) {
    const isBoundary = isInflection(index.vocabulary, stem, ending.slice(0, offset));
    if (isBoundary && isCompoundPart(index, ending.slice(offset))) return true;
  }
  return false;
}

/**
 * A short stem also occurs by chance, as "ast" does in "hast". It is a part of a compound only if
 * `beginning` and `ending`, the rest of the word, are words themselves.
 */
function isCompound(index, beginning, stem, ending) {
  if (stem.length >= MIN_DISTINCTIVE_LENGTH) return true;
  if (beginning !== '' && !isKnownPart(index, beginning)) return false;
  return isInflection(index.vocabulary, stem, ending) || isKnownEnding(index, stem, ending);
}

function rateLatinMatch(index, { stem, prefix }, beginning, ending) {
  const { vocabulary } = index;
  if (beginning === '' && isInflection(vocabulary, stem, ending)) return QUALITY.word;
  if (beginning === '' && prefix && (stem + ending).startsWith(prefix)) return QUALITY.completion;
  if (!vocabulary.hasCompounds) {
    return stem.length >= MIN_DERIVATION_LENGTH ? QUALITY.derivation : QUALITY.none;
  }
  const isPart =
    stem.length >= MIN_COMPOUND_PART_LENGTH && isCompound(index, beginning, stem, ending);
  return isPart ? QUALITY.compoundPart : QUALITY.none;
}

function matchLatinAt(index, form, text, start) {
  const mayBePart = index.vocabulary.hasCompounds && form.stem.length >= MIN_COMPOUND_PART_LENGTH;
  if (!mayBePart && isAlphanumericAt(text, start - 1)) return null;
  let wordStart = start;
  while (mayBePart && isAlphanumericAt(text, wordStart - 1)) wordStart -= 1;
  const stemEnd = start + form.stem.length;
  let wordEnd = stemEnd;
  while (isAlphanumericAt(text, wordEnd)) wordEnd += 1;
  const beginning = text.slice(wordStart, start);
  const quality = rateLatinMatch(index, form, beginning, text.slice(stemEnd, wordEnd));
  if (quality === QUALITY.none) return null;
  return { start, end: quality === QUALITY.compoundPart ? stemEnd : wordEnd, quality };
}

function matchCjkAt(index, { stem }, text, start) {
  // A single Hangul syllable inside a word is rarely the word that it spells alone.
  const isInnerSyllable = stem.length === 1 && isHangul(stem) && isHangul(text.charAt(start - 1));
  return isInnerSyllable ? null : { start, end: start + stem.length, quality: QUALITY.word };
}

/**
 * Finds `form.stem` in normalised `text`, as a whole word, an inflection, a part of a compound or,
 * if `form.prefix` is set, a completion of that prefix.
 * @returns {{ start: number, end: number, quality: number }[]} At most `limit`, in text order.
 */
export function findOccurrences(index, form, text, limit = Infinity) {
  const matchAt = isCjk(form.stem) ? matchCjkAt : matchLatinAt;
  const occurrences = [];
  let start = text.indexOf(form.stem);
  while (start !== -1 && occurrences.length < limit) {
    const occurrence = matchAt(index, form, text, start);
    if (occurrence) occurrences.push(occurrence);
    start = text.indexOf(form.stem, start + form.stem.length);
  }
  return occurrences;
}

/** Returns whether any document of `index` contains `form`. */
export function hasOccurrence(index, form) {
  return Object.values(index.fields).some(
    ({ text }) => findOccurrences(index, form, text, 1).length > 0,
  );
}
