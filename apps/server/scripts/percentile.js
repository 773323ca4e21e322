/** Returns the nearest-rank `percentile` (1 to 100) of `values`, or null if there are none. */
export function getPercentile(values, percentile) {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.ceil((percentile / 100) * values.length) - 1] ?? null;
}
