import { distance } from 'fastest-levenshtein';
import { hasOccurrence } from './findOccurrences';
import { getCached } from './getCached';
import { DOCUMENT_SEPARATOR } from './getSearchIndex';
import { isCjk, isHangul, normalizeText, splitWords } from './normalizeText';
import { parseRuleNumber } from './parseRuleNumber';
import { resolveLatinWord } from './resolveLatinWord';
import { segmentCjkRun } from './segmentCjkRun';
import { findSynonyms, stemPhrase } from './vocabulary';

const MAX_QUERY_LENGTH = 800;
const MAX_CONCEPT_COUNT = 40;
const MAX_SYNONYM_WORD_COUNT = 5;
const MIN_SENTENCE_WORD_COUNT = 8;
const MAX_SHORT_WORD_LENGTH = 5;
const SYNONYM_WEIGHT = 0.9;
const WEAK_WORD_WEIGHT = 0.5;
// A corrected or completed word may be a valid word that the content does not contain.
const INFERRED_WORD_WEIGHT = 0.6;

function normalizeQuery({ characterVariants }, query) {
  const characters = query.split('');
  return normalizeText(
    characters.map((character) => characterVariants[character] ?? character).join(''),
  );
}

function resolveWord(index, word, isIncomplete) {
  return getCached(index.wordCache, `${word}:${isIncomplete}`, () =>
    isCjk(word)
      ? segmentCjkRun(index, word, isIncomplete).map((text) => ({ text }))
      : resolveLatinWord(index, word, isIncomplete),
  );
}

/** In a sentence, a short word with one different letter is rarely a typo: "flat" is not "flag". */
function isUnlikelyCorrection(typedWord, word) {
  const isShort = !isCjk(word) && word.length <= MAX_SHORT_WORD_LENGTH;
  return isShort && word.length === typedWord.length && distance(typedWord, word) === 1;
}

function resolveWords(index, typedWords, endsIncomplete) {
  const isSentence = typedWords.length >= MIN_SENTENCE_WORD_COUNT;
  return typedWords.flatMap((typedWord, wordIndex) => {
    const isIncomplete = endsIncomplete && wordIndex === typedWords.length - 1;
    const words = resolveWord(index, typedWord, isIncomplete);
    return words.filter(({ text }) => !isSentence || !isUnlikelyCorrection(typedWord, text));
  });
}

/** Groups `words` into the longest phrases that have synonyms, and single words otherwise. */
function groupPhrases(vocabulary, words) {
  const phrases = [];
  let start = 0;
  while (start < words.length) {
    const phraseWords = words.slice(start, start + MAX_SYNONYM_WORD_COUNT);
    const texts = phraseWords.map(({ text }) => text);
    while (texts.length > 1 && !findSynonyms(vocabulary, texts.join(' '))) texts.pop();
    const text = texts.join(' ');
    const isCorrected = texts.length === 1 && phraseWords[0].isCorrected;
    phrases.push({ text, isCorrected, synonyms: findSynonyms(vocabulary, text) ?? [] });
    start += texts.length;
  }
  return phrases;
}

/** Returns the strings to scan for. Korean spacing is optional, so each spacing is one of them. */
function listStems(vocabulary, phrase) {
  if (isHangul(phrase) && phrase.length > 2) {
    const joined = phrase.split(' ').join('');
    const insertSpace = (_, offset) => `${joined.slice(0, offset)} ${joined.slice(offset)}`.trim();
    return [phrase, ...joined.split('').map(insertSpace)];
  }
  const stem = stemPhrase(vocabulary, phrase);
  // "dropped" also matches "drop". Shorter stems are excluded, so "putted" does not match "put".
  const hasDoubledEnding = stem !== phrase && /[a-z]{3}([a-z])\1$/.test(stem);
  return hasDoubledEnding ? [stem, stem.slice(0, -1)] : [stem];
}

function getConceptWeight(index, { text, synonyms, isCorrected }, isIncomplete) {
  if (index.vocabulary.weakWords.has(text)) return WEAK_WORD_WEIGHT;
  const isOnlyPrefix =
    isIncomplete &&
    !isCjk(text) &&
    synonyms.length === 0 &&
    !hasOccurrence(index, { stem: stemPhrase(index.vocabulary, text) });
  return isCorrected || isOnlyPrefix ? INFERRED_WORD_WEIGHT : 1;
}

function buildConcept(index, { text, synonyms, isCorrected }, isIncomplete) {
  const formsByStem = new Map();
  const addForms = (phrase, weight, prefix) => {
    listStems(index.vocabulary, phrase).forEach((stem) =>
      formsByStem.set(stem, { stem, weight, prefix }),
    );
  };
  synonyms.forEach((synonym) => addForms(synonym, SYNONYM_WEIGHT));
  addForms(text, 1, isIncomplete ? text : undefined);
  const weight = getConceptWeight(index, { text, synonyms, isCorrected }, isIncomplete);
  return { key: `${text}:${isIncomplete}:${weight}`, forms: [...formsByStem.values()], weight };
}

function buildConcepts(index, phrases, endsInPrefix) {
  const { vocabulary } = index;
  const isMeaningful = ({ text }) => !vocabulary.stopWords.has(text) && !/^[a-z]$/.test(text);
  // Without any other word, the last stop word is kept: "for" may be the start of "fore".
  const selectedPhrases = phrases.some(isMeaningful)
    ? phrases.filter(isMeaningful)
    : phrases.slice(-1);
  const conceptsByStem = new Map();
  selectedPhrases.forEach((phrase) => {
    const isIncomplete = endsInPrefix && phrase === phrases[phrases.length - 1];
    const concept = buildConcept(index, phrase, isIncomplete);
    // Synonyms and inflections share their first stem, so a repeated idea counts once.
    const [{ stem }] = concept.forms;
    if (!conceptsByStem.has(stem)) conceptsByStem.set(stem, concept);
  });
  return [...conceptsByStem.values()].slice(0, MAX_CONCEPT_COUNT);
}

/** A word that is complete as typed is no prefix: "ob" should not find "obstruction". */
function isCompleteWord({ vocabulary, fields }, { text, synonyms }) {
  if (isCjk(text) || text.length === 1 || vocabulary.stopWords.has(text)) return false;
  const isInTitles = (separator) => fields.title.text.includes(separator + text + separator);
  return synonyms.includes(text) || [' ', DOCUMENT_SEPARATOR].some(isInTitles);
}

function parseUncachedQuery(index, query) {
  const { vocabulary } = index;
  const { ruleIds, text } = parseRuleNumber(vocabulary, normalizeQuery(vocabulary, query));
  const endsIncomplete = splitWords(text.slice(-1)).length > 0;
  const words = resolveWords(index, splitWords(text), endsIncomplete);
  const phrases = groupPhrases(vocabulary, words);
  const lastPhrase = phrases[phrases.length - 1];
  const endsInPrefix = endsIncomplete && lastPhrase && !isCompleteWord(index, lastPhrase);
  return { ruleIds, concepts: buildConcepts(index, phrases, endsInPrefix) };
}

/**
 * Parses `query` into a rule number and concepts. A concept is one word or phrase of the query with
 * all the forms that count as a match for it. The last word also matches as a prefix.
 * The result is cached, because each highlighted row needs it.
 * @returns {{ ruleIds: string[], concepts: { key: string, forms: object[], weight: number }[] }}
 */
export function parseQuery(index, query) {
  const text = query.trimStart().slice(0, MAX_QUERY_LENGTH);
  return getCached(index.queryCache, text, () => parseUncachedQuery(index, text));
}
