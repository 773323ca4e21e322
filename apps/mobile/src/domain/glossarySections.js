import { groupIntoSections } from './collections';

const KANA_ROWS = [
  'あいうえお',
  'かきくけこ',
  'さしすせそ',
  'たちつてと',
  'なにぬねの',
  'はひふへほ',
  'まみむめも',
  'やゆよ',
  'らりるれろ',
  'わをん',
];
const SWEDISH_LETTERS = 'ÅÄÖ';

const FIRST_HANGUL_INITIAL = 0x1100;
// Indexed by initial consonant. Dictionaries file a tense consonant under its plain form.
const HANGUL_HEADERS = 'ㄱㄱㄴㄷㄷㄹㅁㅂㅂㅅㅅㅇㅈㅈㅊㅋㅌㅍㅎ';

function getSortKey(term) {
  return term.reading ?? term.word;
}

function getSectionHeader(sortKey, language) {
  const initial = sortKey[0].toUpperCase().replace('Œ', 'O');
  if (language === 'sv' && SWEDISH_LETTERS.includes(initial)) return initial;
  // NFD separates accents, kana voicing marks and the jamo of a Hangul syllable.
  const [base] = initial.normalize('NFD');
  const kanaRow = KANA_ROWS.find((row) => row.includes(base));
  return kanaRow?.[0] ?? HANGUL_HEADERS[base.charCodeAt(0) - FIRST_HANGUL_INITIAL] ?? base;
}

/** Sorts `terms` in the dictionary order of `language` and groups them under its index letters. */
export function createGlossarySections(terms, language) {
  const collator = new Intl.Collator(language);
  const sortedTerms = [...terms].sort((left, right) =>
    collator.compare(getSortKey(left), getSortKey(right)),
  );
  return groupIntoSections(sortedTerms, (term) => getSectionHeader(getSortKey(term), language));
}
