/** Returns a Map that lists each item under every key of `getKeys(item)`. */
export function groupItems(items, getKeys) {
  const groups = new Map();
  for (const item of items) {
    for (const key of new Set(getKeys(item))) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(item);
    }
  }
  return groups;
}
