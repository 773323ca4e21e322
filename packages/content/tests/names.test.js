import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { validateDisplayName, validateGroupName } from '../src/names.js';

describe('validateDisplayName', () => {
  it.each(["O'Brien", 'Åsa', '山田', '김민준', 'نور', '🏌️‍♀️ Jo', '<b>Jo</b>'])('keeps %s', (name) => {
    expect(validateDisplayName(name)).toEqual({ name, errorCode: null });
  });

  it('trims the name and composes it to NFC', () => {
    expect(validateDisplayName('  Chloe\u0301\n').name).toBe('Chlo\u00e9');
  });

  it('counts code points, not UTF-16 units', () => {
    expect(validateDisplayName('😀'.repeat(20)).errorCode).toBeNull();
    expect(validateDisplayName('😀'.repeat(21)).errorCode).toBe('NAME_TOO_LONG');
  });

  it.each(['', ' A ', '😀', '\u200b\u200b', '\u3164\u3164'])('rejects %j as too short', (text) => {
    expect(validateDisplayName(text).errorCode).toBe('NAME_TOO_SHORT');
  });

  it.each([
    ['NUL', '\0'],
    ['a line break', '\n'],
    ['a C1 control', '\u0085'],
    ['a bidirectional override', '\u202e'],
    ['a bidirectional isolate', '\u2066'],
    ['an unpaired surrogate', '\ud83d'],
  ])('rejects %s', (description, character) => {
    expect(validateDisplayName(`An${character}na`).errorCode).toBe('NAME_INVALID_CHARACTERS');
  });

  it('gives the same result for its own output, so app and server agree', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const result = validateDisplayName(text);

        expect(validateDisplayName(result.name)).toEqual(result);
      }),
    );
  });
});

describe('validateGroupName', () => {
  it('allows up to 30 code points', () => {
    expect(validateGroupName('a'.repeat(30)).errorCode).toBeNull();
    expect(validateGroupName('a'.repeat(31)).errorCode).toBe('NAME_TOO_LONG');
  });
});
