const POLL_INTERVAL_MS = 100;

/** Polls getValue until it resolves to a truthy value, and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 30_000 } = {}) {
  // After the first await, the stack no longer contains the caller.
  const timeoutError = new Error(`getValue returned no truthy value within timeoutMs ${timeoutMs}`);
  Error.captureStackTrace(timeoutError, waitUntil);
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline) throw timeoutError;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
