import { createFakeClock } from '../fakes/createFakeClock.js';

/** Returns `context` with a clock that stands at `date`, to arrange the past. */
export function withTime(context, date) {
  return { ...context, clock: createFakeClock(date) };
}
