import { calculatePayout } from './pricing.js';

function calculateBreakEvenAttendance(netCents, rentCents) {
  if (rentCents === 0) return 0;
  return netCents > 0 ? Math.ceil(rentCents / netCents) : null;
}

/**
 * The result of one session with `rentCents`, if each ticket is its own order.
 * `breakEvenAttendance` can exceed `capacity`, and is null if no attendance covers the rent.
 */
export function calculateClassResult({ priceCents, capacity, rentCents, feeSchedule }) {
  const { netCents } = calculatePayout(priceCents, feeSchedule);
  return {
    breakEvenAttendance: calculateBreakEvenAttendance(netCents, rentCents),
    fullClassCents: netCents * capacity - rentCents,
  };
}
