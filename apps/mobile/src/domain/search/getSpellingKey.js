const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const FIRST_FINAL_JAMO_CODE = 0x11a8;
// The keys pressed for each final consonant, in Unicode order.
const FINAL_JAMO_KEYSTROKES =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';

function pairCharacters(characters, replacements) {
  const replacementList = replacements.normalize('NFKD').split(' ');
  return [...characters.normalize('NFKD')].map((character, index) => [
    character,
    replacementList[index],
  ]);
}

const REPLACEMENTS = new Map([
  ['ー', ''],
  ...pairCharacters('ぁぃぅぇぉっゃゅょゎ', 'あ い う え お つ や ゆ よ わ'),
  ...pairCharacters('ㅘㅙㅚㅝㅞㅟㅢ', 'ㅗㅏ ㅗㅐ ㅗㅣ ㅜㅓ ㅜㅔ ㅜㅣ ㅡㅣ'),
  ...FINAL_JAMO_KEYSTROKES.normalize('NFKD')
    .split(' ')
    .map((keystrokes, index) => [String.fromCharCode(FIRST_FINAL_JAMO_CODE + index), keystrokes]),
]);

// A vowel kana that only lengthens the preceding syllable, as in プレイ for プレー.
const LONG_VOWEL_PATTERN =
  /([いきしちにひみりえけせてねへめれ][\u3099-\u309a]?)い|([うくすつぬふむゆるおこそとのほもよろ][\u3099-\u309a]?)う/g;

function convertToHiragana(katakana) {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Returns a key that the spellings of one CJK `word` share. Kana lose their script, size and vowel
 * length. Hangul becomes its keystrokes, so a half-composed word is a prefix of the finished one.
 */
export function getSpellingKey(word) {
  return word
    .normalize('NFD')
    .replace(/[ァ-ヶ]/g, convertToHiragana)
    .split('')
    .map((character) => REPLACEMENTS.get(character) ?? character)
    .join('')
    .replace(LONG_VOWEL_PATTERN, '$1$2');
}
