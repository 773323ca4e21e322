import { loadContent } from '@redstake/content';
import fc from 'fast-check';
import { highlightResult } from '../../../src/domain/search/highlightResult';
import { buildContentFixture } from './buildContentFixture';

const content = loadContent('en');
const FILLER = 'Play the ball as it lies. '.repeat(10);

function joinSpans(spans) {
  return spans.map(({ text }) => text).join('');
}

function getMatchedTexts(spans) {
  return spans.filter(({ isMatch }) => isMatch).map(({ text }) => text);
}

function getExcerpt(query, text) {
  return joinSpans(highlightResult(content, query, { title: '', text }).excerptSpans);
}

describe('highlightResult', () => {
  it('splits the title into numbered spans', () => {
    const { titleSpans } = highlightResult(content, 'bunker', { title: 'A Bunker shot', text: '' });

    expect(titleSpans).toEqual([
      { index: 0, text: 'A ', isMatch: false },
      { index: 1, text: 'Bunker', isMatch: true },
      { index: 2, text: ' shot', isMatch: false },
    ]);
  });

  it.each([
    ['a synonym', 'plugged', ['embedded']],
    ['a completion', 'fairw', ['fairway']],
    ['a correction', 'fiarway', ['fairway']],
    ['an inflection', 'drop ', ['Dropped']],
    ['no stop word', 'in the fairway', ['fairway']],
  ])('marks %s', (_, query, expectedTexts) => {
    const result = { title: 'Dropped ball embedded in the fairway', text: '' };

    const { titleSpans } = highlightResult(content, query, result);

    expect(getMatchedTexts(titleSpans)).toEqual(expectedTexts);
  });

  it.each([
    ['Große Straße am Grün', 'strasse grun', ['Straße', 'Grün']],
    ['球がバンカーにある', 'ばんかー', ['バンカー']],
    ['볼이 벙커에 있다', '벙커', ['벙커']],
  ])('marks the original characters of "%s"', (title, query, expectedTexts) => {
    const fixture = buildContentFixture([[title]]);

    const { titleSpans } = highlightResult(fixture, query, { title, text: '' });

    expect(getMatchedTexts(titleSpans)).toEqual(expectedTexts);
  });

  it('does not correct a short unknown word in a sentence to another word', () => {
    const query = 'what do i do if it is on a flap of it';

    const { titleSpans } = highlightResult(content, query, { title: 'Flag', text: '' });

    expect(getMatchedTexts(titleSpans)).toEqual([]);
  });

  it('starts the excerpt near the rarest match', () => {
    const excerpt = getExcerpt('ball snake', `${FILLER}A snake is dangerous. ${FILLER}`);

    expect(excerpt).toMatch(/^….{0,90}snake.*…$/);
  });

  it('starts the excerpt at the beginning of a text without a match', () => {
    expect(getExcerpt('snake', FILLER)).toMatch(/^Play the ball.{80,100}…$/);
  });

  it('keeps a short text whole', () => {
    const text = 'You get free relief when your ball lies near a snake.';

    expect(getExcerpt('snake', text)).toBe(text);
  });

  it('preserves every character of any title', () => {
    const textArbitrary = fc
      .array(fc.oneof(fc.constantFrom('ball', 'ß', 'é', '…'), fc.string({ unit: 'binary' })))
      .map((parts) => parts.join(' '));
    const property = fc.property(textArbitrary, textArbitrary, (query, title) => {
      const { titleSpans } = highlightResult(content, query, { title, text: title });

      expect(joinSpans(titleSpans)).toBe(title);
    });

    fc.assert(property, { seed: 17, numRuns: 100 });
  });
});
