function isContainer(value) {
  return Array.isArray(value) || value?.constructor === Object;
}

/**
 * Returns `next` with each unchanged part replaced by its counterpart in `previous`, so that rows
 * skip a render. TanStack's own function treats every Date, and so every document, as changed.
 */
export function shareStructure(previous, next) {
  if (previous instanceof Date && next instanceof Date) {
    return previous.getTime() === next.getTime() ? previous : next;
  }
  if (!isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;

  const entries = Object.keys(next).map((key) => [key, shareStructure(previous[key], next[key])]);
  const isUnchanged =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, value]) => key in previous && value === previous[key]);
  if (isUnchanged) return previous;
  return Array.isArray(next) ? entries.map(([, value]) => value) : Object.fromEntries(entries);
}
