/** Groups `items` by `getKey` into `{ key, data }` sections, in order of first appearance. */
export function groupIntoSections(items, getKey) {
  const itemsByKey = new Map();
  items.forEach((item) => {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, []);
    itemsByKey.get(key).push(item);
  });
  return Array.from(itemsByKey, ([key, data]) => ({ key, data }));
}

/** Splits `items` into consecutive arrays of at most `size`. */
export function splitIntoChunks(items, size) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
