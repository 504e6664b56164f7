// The camera reports a code several times a second, and misses it briefly when the hand moves.
const OUT_OF_VIEW_MS = 2000;

/** Returns `isNewScan(text, timeMs)`, which is false for as long as a code stays in view. */
export function createScanFilter() {
  const lastSeenTimesByText = new Map();

  return function isNewScan(text, timeMs) {
    const lastSeenMs = lastSeenTimesByText.get(text) ?? -Infinity;
    lastSeenTimesByText.set(text, timeMs);
    return timeMs - lastSeenMs > OUT_OF_VIEW_MS;
  };
}
