import { describe, expect, it } from 'vitest';
import {
  checkBold,
  checkFileLength,
  checkListItems,
  checkNumbers,
  checkPlaceholders,
  checkRuleIds,
  checkTextLength,
} from './textChecks.js';

describe('checkPlaceholders', () => {
  const source = '{{score}} of {{total, number}}';

  it('accepts reordered placeholders', () => {
    expect(
      checkPlaceholders({ source, translation: '{{total, number}}問中{{score}}問' }),
    ).toBeNull();
  });

  it.each(['{{Punkte}} von {{total, number}}', '{{score}} von {{total}}', '{{score}}'])(
    'reports %j',
    (translation) => {
      expect(checkPlaceholders({ source, translation })).toContain(
        'expected [{{score}} {{total, number}}]',
      );
    },
  );
});

describe('checkListItems', () => {
  const source = '- red\n- yellow';

  it('accepts the same number of items', () => {
    expect(checkListItems({ source, translation: '- rot\n- gelb' })).toBeNull();
  });

  it('reports merged items', () => {
    expect(checkListItems({ source, translation: '- rot, gelb' })).toBe(
      'has 1 list items, expected 2',
    );
  });
});

describe('checkBold', () => {
  const source = 'Add **one stroke**.';

  it('accepts a moved span', () => {
    expect(checkBold({ source, translation: '**Ein Schlag** dazu.' })).toBeNull();
  });

  it('reports an unclosed span', () => {
    expect(checkBold({ source, translation: '**Ein Schlag dazu.' })).toBe('has an unbalanced **');
  });

  it('reports a missing span', () => {
    expect(checkBold({ source, translation: 'Ein Schlag dazu.' })).toBe(
      'has 0 bold spans, expected 1',
    );
  });
});

describe('checkRuleIds', () => {
  it.each([
    ['See Rule 17.1d.', '規則17.1dを参照。'],
    ['25.4 mm deep', '25,4 mm tief'],
    ['a rating of 71.4', 'ein Wert von 71,4'],
  ])('accepts %j as %j', (source, translation) => {
    expect(checkRuleIds({ source, translation })).toBeNull();
  });

  it.each(['Regel 17.1c', 'Regel 17.1', 'Regel 17,1d', 'die Regel'])(
    'reports %j for Rule 17.1d',
    (translation) => {
      expect(checkRuleIds({ source: 'Rule 17.1d', translation })).toBe('lacks 17.1d');
    },
  );

  it('reports a lost Model Local Rule id', () => {
    expect(checkRuleIds({ source: 'Local Rule E-5', translation: 'Platzregel' })).toBe('lacks E-5');
  });
});

describe('checkNumbers', () => {
  it.each([
    ['101.6 mm', '101,6 mm'],
    ['at 10:07', 'à 10 h 07'],
    ['at 10:07', 'kl. 10.07'],
    ['at 10:07', '10時7分に'],
    ['at 10:00', 'um 10 Uhr'],
    ['the 15th', 'das 15. Loch'],
    ['3 minutes', 'drei Minuten'],
  ])('accepts %j as %j', (source, translation) => {
    expect(checkNumbers({ source, translation })).toBeNull();
  });

  it.each([
    ['14 clubs', '140 Schläger', 'lacks 14'],
    ['95% certain', 'so gut wie sicher', 'lacks 95'],
    ['101.6 mm', '101,5 mm', 'lacks 101.6'],
    ['at 10:07', 'um 10:05', 'lacks 7'],
  ])('reports %j as %j', (source, translation, expectedDefect) => {
    expect(checkNumbers({ source, translation })).toBe(expectedDefect);
  });
});

describe('checkTextLength', () => {
  const pair = { source: 'x'.repeat(200), translation: 'x'.repeat(60) };

  it('reports German at 30% of the English length', () => {
    expect(checkTextLength({ ...pair, language: 'de' })).toBe(
      'has 60 characters, expected at least 130',
    );
  });

  it('accepts Chinese at 30% of the English length', () => {
    expect(checkTextLength({ ...pair, language: 'zh' })).toBeNull();
  });

  it('accepts any length for a short source', () => {
    expect(
      checkTextLength({ source: 'Out of bounds', translation: 'Aus', language: 'de' }),
    ).toBeNull();
  });
});

describe('checkFileLength', () => {
  const pairs = Array(50).fill({ source: 'x'.repeat(200), translation: 'x'.repeat(140) });

  it('reports a German file at 70% of the English length', () => {
    expect(checkFileLength(pairs, 'de')).toBe('has 7000 characters, expected at least 8500');
  });

  it('accepts a Korean file at 70% of the English length', () => {
    expect(checkFileLength(pairs, 'ko')).toBeNull();
  });
});
