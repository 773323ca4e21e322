import { isAlphanumericAt, isCjk, isHangul } from './normalizeText';

const QUALITY = { word: 1, completion: 0.8, compoundPart: 0.7, derivation: 0.4, none: 0 };
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_INNER_PART_LENGTH = 5;
const MIN_DERIVATION_LENGTH = 5;

function isInflection({ suffixes, unstemmedWords }, stem, ending) {
  if (ending === '') return true;
  if (unstemmedWords.has(stem + ending)) return false;
  if (suffixes.has(ending)) return true;
  // The final consonant may double before a suffix of two or more letters, as in "dropped".
  return ending.length > 2 && stem.endsWith(ending[0]) && suffixes.has(ending.slice(1));
}

function rateLatinMatch(vocabulary, { stem, prefix }, isWordStart, ending) {
  const isWordEnd = isInflection(vocabulary, stem, ending);
  if (isWordStart && isWordEnd) return QUALITY.word;
  if (isWordStart && prefix && (stem + ending).startsWith(prefix)) return QUALITY.completion;
  if (vocabulary.hasCompounds) {
    const minLength = isWordStart || isWordEnd ? MIN_COMPOUND_PART_LENGTH : MIN_INNER_PART_LENGTH;
    return stem.length >= minLength ? QUALITY.compoundPart : QUALITY.none;
  }
  return stem.length >= MIN_DERIVATION_LENGTH ? QUALITY.derivation : QUALITY.none;
}

function matchLatinAt(vocabulary, form, text, start) {
  const isWordStart = !isAlphanumericAt(text, start - 1);
  const mayBePart = vocabulary.hasCompounds && form.stem.length >= MIN_COMPOUND_PART_LENGTH;
  if (!isWordStart && !mayBePart) return null;
  const stemEnd = start + form.stem.length;
  let wordEnd = stemEnd;
  while (isAlphanumericAt(text, wordEnd)) wordEnd += 1;
  const quality = rateLatinMatch(vocabulary, form, isWordStart, text.slice(stemEnd, wordEnd));
  if (quality === QUALITY.none) return null;
  return { start, end: quality === QUALITY.compoundPart ? stemEnd : wordEnd, quality };
}

function matchCjkAt(vocabulary, { stem }, text, start) {
  // A single Hangul syllable inside a word is rarely the word that it spells alone.
  const isInnerSyllable = stem.length === 1 && isHangul(stem) && isHangul(text.charAt(start - 1));
  return isInnerSyllable ? null : { start, end: start + stem.length, quality: QUALITY.word };
}

/**
 * Finds `form.stem` in normalised `text`, as a whole word, an inflection, a part of a compound or,
 * if `form.prefix` is set, a completion of that prefix.
 * @returns {{ start: number, end: number, quality: number }[]} At most `limit`, in text order.
 */
export function findOccurrences(vocabulary, form, text, limit = Infinity) {
  const matchAt = isCjk(form.stem) ? matchCjkAt : matchLatinAt;
  const occurrences = [];
  let start = text.indexOf(form.stem);
  while (start !== -1 && occurrences.length < limit) {
    const occurrence = matchAt(vocabulary, form, text, start);
    if (occurrence) occurrences.push(occurrence);
    start = text.indexOf(form.stem, start + form.stem.length);
  }
  return occurrences;
}

/** Returns whether any document of `index` contains `form`. */
export function hasOccurrence({ vocabulary, fields }, form) {
  return Object.values(fields).some(
    ({ text }) => findOccurrences(vocabulary, form, text, 1).length > 0,
  );
}
