/** Returns a function from a key to the items that have it. */
export function createLookup(items, getKeys) {
  const groups = new Map();
  for (const item of items) {
    for (const key of [getKeys(item)].flat()) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(item);
    }
  }
  return (key) => groups.get(key) ?? [];
}

export function sumField(items, fieldName) {
  return items.reduce((total, item) => total + (item[fieldName] ?? 0), 0);
}

/** `comparisons` maps a description to `[actual, expected]`. Returns a line for each mismatch. */
export function findMismatches(path, comparisons) {
  return Object.entries(comparisons)
    .filter(([, [actual, expected]]) => actual !== expected)
    .map(([name, [actual, expected]]) => `${path}: ${name} is ${actual}, expected ${expected}`);
}
