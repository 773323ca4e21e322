import { readLocaleFile, TERMS_FILE } from './localeFiles.js';

// Omits words that are also common in a supported language, such as "in", "is", "of" and "was".
const FUNCTION_WORDS = new Set(
  `and are at by can cannot does for from have how if it its may must not or than that the their
  then there they this to what when where which with you your`.split(/\s+/),
);
const MAX_FUNCTION_WORD_COUNT = 1;
const MIN_COPIED_WORD_RATIO = 0.8;
const NON_LATIN_LANGUAGES = ['zh', 'ja', 'ko'];

// Names and expressions that may stay in English, in addition to the glossary's terms.
const ENGLISH_EXPRESSIONS = [
  'App Store',
  'Google Play',
  'Redstake',
  'Royal and Ancient',
  'Rules of Golf',
  'SIL Open Font License',
  'The R&A',
  'United States Golf Association',
  'World Handicap System',
  'lift, clean and place',
  'nearest to the pin',
];

function splitWords(text) {
  return text.toLowerCase().match(/\p{Script=Latin}+|\p{Letter}/gu) ?? [];
}

function splitSentences(text) {
  return text.replace(/\{\{.*?\}\}/g, '').split(/[.!?。！？\n]/);
}

function createLoanwordPattern() {
  const termWords = Object.values(readLocaleFile(TERMS_FILE, 'en')).map(({ word }) => word);
  const loanwords = [...ENGLISH_EXPRESSIONS, ...termWords]
    .map((loanword) => splitWords(loanword).join(' '))
    .sort((first, second) => second.length - first.length);
  return new RegExp(`\\b(${loanwords.join('|')})\\b`, 'g');
}

const LOANWORD = createLoanwordPattern();

function isEnglishSentence(sentence, sourceWords, language) {
  const words = splitWords(splitWords(sentence).join(' ').replace(LOANWORD, ''));
  const functionWordCount = new Set(words.filter((word) => FUNCTION_WORDS.has(word))).size;
  if (functionWordCount > MAX_FUNCTION_WORD_COUNT) return true;

  // A few cognates can equal the English by coincidence, such as the Dutch "Start quiz".
  const canBeCognates = functionWordCount === 0 && !NON_LATIN_LANGUAGES.includes(language);
  const minWordCount = canBeCognates ? 4 : 2;
  const copiedWordCount = words.filter((word) => sourceWords.has(word)).length;
  return words.length >= minWordCount && copiedWordCount / words.length >= MIN_COPIED_WORD_RATIO;
}

/** Describes the first sentence of `translation` that is still English, or returns null. */
export function checkUntranslated({ source, translation, language }) {
  const sourceWords = new Set(splitWords(source));
  const englishSentence = splitSentences(translation).find((sentence) =>
    isEnglishSentence(sentence, sourceWords, language),
  );
  return englishSentence ? `has English text: "${englishSentence.trim()}"` : null;
}
