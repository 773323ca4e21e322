import { searchContent } from '../../../src/domain/search/searchContent';
import { buildContentFixture } from './buildContentFixture';

function getFirstTitle(content, query) {
  return searchContent(content, query)[0]?.title;
}

function searchTitles(content, query) {
  return searchContent(content, query).map(({ title }) => title);
}

describe('search in German', () => {
  const content = buildContentFixture(
    [
      ['Ball im Bunker'],
      ['Falsches Grün'],
      ['Ball auf der Straße'],
      ['Seitliches Wasserhindernis'],
      ['Harke im Bunker'],
      ['Punkt der Erleichterung'],
    ],
    { hasCompounds: true, stopWords: ['der', 'im', 'auf'], suffixes: ['e', 'en', 'es', 's'] },
  );

  it.each([
    ['a missing umlaut', 'grun', 'Falsches Grün'],
    ['an umlaut spelt with e', 'gruen', 'Falsches Grün'],
    ['ss for ß', 'strasse', 'Ball auf der Straße'],
    ['the end of a compound in the text', 'Hindernis', 'Seitliches Wasserhindernis'],
    ['a compound in the query', 'Bunkerharke', 'Harke im Bunker'],
    ['a compound with a linking letter', 'Erleichterungspunkt', 'Punkt der Erleichterung'],
    ['a compound with an unknown part', 'Schotterstraße', 'Ball auf der Straße'],
  ])('handles %s', (_, query, expectedTitle) => {
    expect(getFirstTitle(content, query)).toBe(expectedTitle);
  });
});

describe('short stems in a language with compounds', () => {
  const content = buildContentFixture(
    [
      ['Rechen'],
      ['Ast'],
      ['Grün'],
      ['Spiel abbrechen'],
      ['Du hast einen Grund'],
      ['Bunkerrechen'],
      ['Grünrand'],
      ['Rand vom Bunker'],
    ],
    { hasCompounds: true, suffixes: ['e', 'en', 's'], unstemmedWords: ['Rechen'] },
  );

  it.each([
    ['Rechen', ['Rechen', 'Bunkerrechen']],
    ['Ast', ['Ast']],
    ['Grün ', ['Grün', 'Grünrand']],
  ])('matches "%s" inside a word only if the rest is a word', (query, expectedTitles) => {
    expect(searchTitles(content, query)).toEqual(expectedTitles);
  });
});

describe('search in Dutch', () => {
  const content = buildContentFixture(
    [['Teemarker'], ['Markeren met een tee'], ['Missen'], ['Vlag'], ['Hark'], ['Bunker']],
    { hasCompounds: true, suffixes: ['en', 's'], synonyms: ['teemarker, afslagmerk'] },
  );

  it('does not join an inflected phrase into a synonym', () => {
    expect(getFirstTitle(content, 'tee markeren')).toBe('Markeren met een tee');
  });

  it('does not stem a phrase that spells an unstemmed word', () => {
    const spacedContent = buildContentFixture([['Teemarker'], ['Markeren met een tee']], {
      suffixes: ['en'],
      unstemmedWords: ['teemarkeren'],
      synonyms: ['teemarker, tee marker'],
    });

    expect(getFirstTitle(spacedContent, 'tee markeren')).toBe('Markeren met een tee');
  });

  it('finds a synonym that is typed with an extra space', () => {
    expect(getFirstTitle(content, 'tee marker')).toBe('Teemarker');
  });

  it('does not correct the first letter of a short stem', () => {
    expect(searchTitles(content, 'vissen')).toEqual([]);
  });

  it.each([
    ['corrected', 'vlug bunker', ['Bunker', 'Vlag']],
    ['completed', 'bunker har', ['Bunker', 'Hark']],
  ])('ranks a %s word below an exact word', (_, query, expectedTitles) => {
    expect(searchTitles(content, query)).toEqual(expectedTitles);
  });
});

describe('search in French', () => {
  const content = buildContentFixture(
    [['Balle perdue'], ['Balle dans l’eau'], ['Zone de dégagement'], ['Œuf au plat']],
    { stopWords: ['de', 'dans', 'qu'], suffixes: ['s', 'e', 'es'] },
  );

  it.each([
    ['a missing accent', 'degagement', 'Zone de dégagement'],
    ['elision in the text', 'eau', 'Balle dans l’eau'],
    ['elision in the query', "obstacle d'eau", 'Balle dans l’eau'],
    ['a ligature', 'oeuf', 'Œuf au plat'],
  ])('handles %s', (_, query, expectedTitle) => {
    expect(getFirstTitle(content, query)).toBe(expectedTitle);
  });
});

describe('search in Japanese', () => {
  const content = buildContentFixture(
    [
      ['ティーから落ちた球', 'ティー 落'],
      ['バンカーの砂に触れる', 'バンカー 砂 触'],
      ['ペナルティーエリアの球', '池, ウォーターハザード'],
      ['アウトオブバウンズ', 'OB'],
      ['暫定球をプレーする', '暫定球 プレー'],
    ],
    { stopWords: ['の', 'に', 'が', 'は', 'で', '場合'], synonyms: ['暫定球, ざんていきゅう'] },
  );

  it.each([
    ['full-width letters', 'ＯＢ', 'アウトオブバウンズ'],
    ['half-width katakana', 'ﾊﾞﾝｶｰ', 'バンカーの砂に触れる'],
    ['hiragana for katakana', 'ばんかー', 'バンカーの砂に触れる'],
    ['a prefix in hiragana', 'ばん', 'バンカーの砂に触れる'],
    ['a missing long vowel', 'ペナルティエリア', 'ペナルティーエリアの球'],
    ['a long vowel spelt with a kana', 'プレイ', '暫定球をプレーする'],
    ['a large kana for a small one', 'ウオーターハザード', 'ペナルティーエリアの球'],
    ['a reading', 'ざんていきゅう', '暫定球をプレーする'],
    ['a prefix of a reading', 'ざんてい', '暫定球をプレーする'],
    ['an unspaced sentence', 'ボールが池に入っている場合はどうする', 'ペナルティーエリアの球'],
  ])('handles %s', (_, query, expectedTitle) => {
    expect(getFirstTitle(content, query)).toBe(expectedTitle);
  });
});

describe('readings of Japanese glossary terms', () => {
  const longHeadword = '最大限の救済を受けることができるポイント';
  const longReading = 'さいだいげんのきゅうさいをうけることができるぽいんと';
  const content = buildContentFixture([['バンカーの砂に触れる'], ['失格になる場合']], {}, [
    ['バンカー', 'ばんかー'],
    ['失格', 'しっかく'],
    [longHeadword, longReading],
  ]);

  it.each([
    ['a katakana word', 'ばんかー', 'バンカーの砂に触れる'],
    ['a kanji word', 'しっかく', '失格になる場合'],
  ])('finds %s outside the glossary', (_, query, expectedTitle) => {
    expect(searchTitles(content, query)).toContain(expectedTitle);
  });

  it('finds the term of a long reading', () => {
    expect(getFirstTitle(content, `${longReading}とは`)).toBe(longHeadword);
  });
});

describe('search in Korean', () => {
  const content = buildContentFixture(
    [
      ['움직일 수 있는 장해물', '장해물'],
      ['벙커에 있는 볼', '벙커, 모래'],
      ['카트 도로 구제', '카트 도로'],
      ['페널티구역의 볼', '페널티구역, 물'],
      ['볼마커가 움직인 경우', '볼마커'],
    ],
    { stopWords: ['어떻게'], suffixes: ['이', '가', '에', '에서', '의', '로'] },
  );

  it.each([
    ['a trailing initial consonant', '벙ㅋ', '벙커에 있는 볼'],
    ['an initial consonant composed as a final', '캍', '카트 도로 구제'],
    ['an initial consonant composed into a double final', '볾', '볼마커가 움직인 경우'],
    ['an attached particle', '벙커에서 어떻게', '벙커에 있는 볼'],
    ['a one-syllable word with a particle', '물에 빠졌어요', '페널티구역의 볼'],
    ['a missing space', '카트도로', '카트 도로 구제'],
    ['an extra space', '페널티 구역', '페널티구역의 볼'],
    ['a wrong vowel', '패널티구역', '페널티구역의 볼'],
    ['an unspaced sentence', '공이모래에박혔어요', '벙커에 있는 볼'],
  ])('handles %s', (_, query, expectedTitle) => {
    expect(getFirstTitle(content, query)).toBe(expectedTitle);
  });
});

describe('headwords of Korean glossary terms', () => {
  it('finds the bare noun of a word that has a particle in a headword', () => {
    const content = buildContentFixture([['위험한 동물', '동물']], { suffixes: ['이'] }, [
      ['동물이 만든 구멍'],
    ]);

    expect(searchTitles(content, '동물이')).toContain('위험한 동물');
  });
});

describe('search in Chinese', () => {
  const content = buildContentFixture(
    [['球在沙坑里怎么办', '沙坑'], ['红色罚杆区内的球', '罚杆区, 水'], ['球被动物叼走']],
    {
      characterVariants: { 罰: '罚', 桿: '杆', 區: '区' },
      ruleWords: ['规则', '第', '条'],
      stopWords: ['我', '的', '了', '里', '怎么办'],
      synonyms: ['罚杆区, 水障碍'],
    },
  );

  it.each([
    ['an unspaced sentence', '我的球掉进水里了怎么办？', '红色罚杆区内的球'],
    ['an old term', '水障碍', '红色罚杆区内的球'],
    ['Traditional characters', '罰桿區', '红色罚杆区内的球'],
    ['words outside the vocabulary', '小动物叼走了', '球被动物叼走'],
    ['a rule number between rule words', '规则第1.2条', '红色罚杆区内的球'],
  ])('handles %s', (_, query, expectedTitle) => {
    expect(getFirstTitle(content, query)).toBe(expectedTitle);
  });
});
