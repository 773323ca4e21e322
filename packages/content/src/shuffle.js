// Park-Miller generator. Every product is below 2^53, so all JavaScript engines agree.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/**
 * Returns a shuffled copy of `items` for the positive integer `seed`. The weekly quiz depends on
 * this exact sequence; see `getWeeklyQuestionIds`.
 */
export function shuffleWithSeed(items, seed) {
  const shuffled = [...items];
  let state = seed;
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    state = (state * MULTIPLIER) % MODULUS;
    const swapIndex = state % (index + 1);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}
