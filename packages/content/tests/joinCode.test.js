import { describe, expect, it } from 'vitest';
import { isValidJoinCode, normalizeJoinCode } from '../src/joinCode.js';

describe('normalizeJoinCode', () => {
  it.each(['k7m4xp', ' K7M 4XP\n', 'K7M-4XP', 'K7M–4XP', 'Ｋ７Ｍー４ＸＰ', 'K7M\u00a04XP'])(
    'converts %j to the stored form',
    (text) => {
      expect(normalizeJoinCode(text)).toBe('K7M4XP');
    },
  );
});

describe('isValidJoinCode', () => {
  it('accepts six characters of the alphabet', () => {
    expect(isValidJoinCode('K7M4XP')).toBe(true);
  });

  it.each(['', 'K7M4X', 'K7M4XPP'])('rejects the length of %j', (code) => {
    expect(isValidJoinCode(code)).toBe(false);
  });

  it.each(['I', 'L', 'O', '0', '1'])('rejects the ambiguous character %s', (character) => {
    expect(isValidJoinCode(`K7M4X${character}`)).toBe(false);
  });
});
