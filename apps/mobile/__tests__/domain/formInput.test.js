import { parseJoinCode } from '../../src/domain/formInput';

it.each([
  'K7M4XP',
  ' k7m-4xp ',
  'K7M 4XP',
  'Ｋ７Ｍ４ＸＰ',
  'Join “Saturday” and enter this code: K7M4XP\n',
])('finds the join code in %j', (text) => {
  expect(parseJoinCode(text)).toBe('K7M4XP');
});

it.each(['', 'K7M4X', 'K7M4XO'])('rejects %j as a join code', (text) => {
  expect(() => parseJoinCode(text)).toThrow(/join code/);
});
