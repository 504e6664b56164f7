/** Stands still at `initialDate`. Without one, it follows real time until `setTime` is called. */
export function createFakeClock(initialDate = null) {
  let fixedTimeMs = initialDate && new Date(initialDate).getTime();
  const now = () => new Date(fixedTimeMs ?? Date.now());
  return {
    now,
    /** `null` returns to real time. */
    setTime(date) {
      fixedTimeMs = date && new Date(date).getTime();
    },
    advance(durationMs) {
      fixedTimeMs = now().getTime() + durationMs;
    },
  };
}
