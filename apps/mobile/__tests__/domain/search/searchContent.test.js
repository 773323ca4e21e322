import { loadContent } from '@redstake/content';
import fc from 'fast-check';
import { searchContent } from '../../../src/domain/search/searchContent';

const content = loadContent('en');
const PROPERTY_OPTIONS = { seed: 17, numRuns: 60 };
const phraseArbitrary = fc
  .array(fc.constantFrom('ball', 'lost', 'in', 'bunkr', 'pin', 'red', 'drop', 'cart', 'path', 'ob'))
  .map((words) => words.join(' '));

function searchIds(query, options) {
  return searchContent(content, query, options).map(({ id }) => id);
}

describe('searchContent', () => {
  it.each([
    ['slang', 'plugged', 'embedded-general-area'],
    ['a pre-2019 term', 'casual water', 'temporary-water-general-area'],
    ['a whole question', 'putt hit another ball who gets penalty', 'putt-hits-ball-on-green'],
    ['a prefix', 'unplay', 'unplayable-general-area'],
    ['a headword that is also a prefix', 'par', 'par'],
    ['an inflection', 'snakes', 'dangerous-animal'],
    ['a missing letter', 'lightnng', 'lightning'],
    ['transposed letters', 'alligtaor', 'dangerous-animal'],
    ['a missing space', 'wrongball', 'wrong-ball'],
    ['a count after the word "rule"', 'rule 14 clubs', 'too-many-clubs'],
    ['a count that is also a rule number', '15 clubs', 'too-many-clubs'],
  ])('puts the answer first for %s', (_, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each([
    ['17.1d', '17.1d'],
    ['17 1 d', '17.1d'],
    ['17.1D(2)', '17.1d'],
    ['１７．１ｄ', '17.1d'],
    ['Rule 17', '17'],
    ['rule17.1', '17.1'],
    ['1.2', '1.2'],
    ['17.', '17'],
    ['17.9', '17'],
    ['what does 16.3b say', '16.3b'],
  ])('reads "%s" as the rule number %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('shows a case, a term and a sub-rule among the first six results for one word', () => {
    const types = searchContent(content, 'bunker', { limit: 6 }).map(({ type }) => type);

    expect(types).toEqual(expect.arrayContaining(['case', 'term', 'subRule']));
  });

  it('lists the sub-rules of a section after it', () => {
    expect(searchIds('18.3')).toEqual(['18.3', '18.3a', '18.3b', '18.3c']);
  });

  it.each(['in the pond on a par 3', 'local rule 3 off the tee'])(
    'does not read a rule number in "%s"',
    (query) => {
      expect(searchIds(query)[0]).not.toBe('3');
    },
  );

  it('does not stem a word that the vocabulary lists as unstemmed', () => {
    expect(searchIds('pine ')).not.toContain('ball-hits-flagstick-in-hole');
  });

  it('returns a case with its situation, rules and plain text', () => {
    expect(searchContent(content, 'red stakes')[0]).toEqual({
      type: 'case',
      id: 'red-penalty-area',
      situationId: 'water',
      ruleRefs: ['17.1d', '17.1a'],
      title: expect.any(String),
      text: expect.not.stringContaining('**'),
    });
  });

  it('keeps rules 21 to 25 out of the first results of a general query', () => {
    const results = searchContent(content, 'touching the sand in a bunker', { limit: 3 });

    expect(results.filter(({ ruleRefs }) => parseInt(ruleRefs[0], 10) > 20)).toEqual([]);
  });

  it('puts the rule of a format first when the query names that format', () => {
    expect(searchIds('sharing clubs in foursomes')[0]).toBe('22.5');
  });

  it('returns only the requested types', () => {
    const results = searchContent(content, 'water', { types: ['term'] });

    expect(new Set(results.map(({ type }) => type))).toEqual(new Set(['term']));
  });

  it('returns at most limit results', () => {
    expect(searchIds('ball', { limit: 4 })).toHaveLength(4);
  });

  it.each(['', '   ', '?!', 'zzzzqqqq'])('returns nothing for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it.each(['b', 'can i', 'what if my'])('returns results while "%s" is being typed', (query) => {
    expect(searchIds(query)).not.toEqual([]);
  });

  it('ignores the end of a very long query', () => {
    const longQuery = 'ball in a bunker '.repeat(5000);

    expect(searchIds(`${longQuery} alligator`)).toEqual(searchIds(longQuery));
  });

  it('returns distinct results for any text', () => {
    const queryArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), phraseArbitrary);
    const property = fc.property(queryArbitrary, (query) => {
      const keys = searchContent(content, query).map(({ type, id }) => `${type}:${id}`);

      expect(new Set(keys).size).toBe(keys.length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('ignores letter case', () => {
    const property = fc.property(phraseArbitrary, (query) => {
      expect(searchIds(query.toUpperCase())).toEqual(searchIds(query));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the same results with and without cached scans', () => {
    const property = fc.property(phraseArbitrary, (query) => {
      expect(searchContent(content, query)).toEqual(searchContent({ ...content }, query));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
