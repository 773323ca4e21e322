/** Returns the ids of the `items` that match `predicate`, so that a failure names them. */
export function findIds(items, predicate) {
  return items.filter(predicate).map(({ id }) => id);
}

export function getIds(items) {
  return items.map(({ id }) => id);
}

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

const PENALTY_VALUES = [
  0,
  1,
  2,
  'loss-of-hole',
  'hole-deduction',
  'disqualification',
  'special',
  null,
];
const MATCH_PLAY_ONLY_VALUES = ['loss-of-hole', 'hole-deduction'];

/** Returns whether both values are possible in their format, and at least one is not null. */
export function isValidPenalty({ strokePlay, matchPlay }) {
  return (
    PENALTY_VALUES.includes(strokePlay) &&
    PENALTY_VALUES.includes(matchPlay) &&
    !MATCH_PLAY_ONLY_VALUES.includes(strokePlay) &&
    (strokePlay !== null || matchPlay !== null)
  );
}

export function isSpecialPenalty({ strokePlay, matchPlay }) {
  return strokePlay === 'special' || matchPlay === 'special';
}
