import { LANGUAGES, loadContent } from '@redstake/content';
import { createGlossarySections } from '../../src/domain/glossarySections';

const getHeaders = (terms, language) =>
  createGlossarySections(terms, language)
    .map(({ key }) => key)
    .join('');

it.each([
  ['sv', ['Övning', 'Återplacera', 'Zon', 'Äkta', 'Albatross'], 'AZÅÄÖ'],
  ['de', ['Zähler', 'Äußerer Einfluss', 'Abschlag', 'Üben'], 'AUZ'],
  ['fr', ['Équipement', 'Fairway', 'eagle'], 'EF'],
  ['ko', ['홀', '깃대', '꼬리', '벙커'], 'ㄱㅂㅎ'],
])('files the %s words %j under %s', (language, words, expected) => {
  expect(
    getHeaders(
      words.map((word) => ({ word })),
      language,
    ),
  ).toBe(expected);
});

it.each([
  ['ja', ['ばんかー', 'ぐりーん', 'きゅうさい', 'おなー', 'ぺなるてぃー'], 'あかは'],
  ['zh', ['sha keng', 'fa gan qu', 'qi gan'], 'FQS'],
])('files the %s readings %j under %s', (language, readings, expected) => {
  expect(
    getHeaders(
      readings.map((reading) => ({ word: '球', reading })),
      language,
    ),
  ).toBe(expected);
});

it.each(LANGUAGES)('files every %s term under an index letter', (language) => {
  expect(getHeaders(loadContent(language).terms, language)).toMatch(
    /^[A-ZÅÄÖあかさたなはまやらわㄱ-ㅎ]+$/,
  );
});
