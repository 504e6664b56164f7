const POLL_INTERVAL_MS = 100;

/** Polls getValue until it resolves to a truthy value, and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 30_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline) {
      throw new Error(`waitUntil exceeded timeoutMs ${timeoutMs} for ${getValue}`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
