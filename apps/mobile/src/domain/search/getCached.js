const MAX_ENTRY_COUNT = 200;

/** Returns the value of `key` in the LRU map `cache`, calling `computeValue` on a miss. */
export function getCached(cache, key, computeValue) {
  const value = cache.get(key) ?? computeValue();
  cache.delete(key);
  cache.set(key, value);
  if (cache.size > MAX_ENTRY_COUNT) cache.delete(cache.keys().next().value);
  return value;
}
