export const PAYOUT_TONES = { pending: 'warning', paid: 'success', failed: 'error' };

/** A gateway can report reasons that have no text of their own. */
export function describePayoutFailure(t, { failureReason }) {
  return t([`payouts.failureReasons.${failureReason}`, 'payouts.failureReasons.other']);
}
