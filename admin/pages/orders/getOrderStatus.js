/** The order's `status`, unless a chargeback or a partial refund says more. */
export function getOrderStatus({ status, isChargedBack, refundedCents }) {
  if (isChargedBack) return 'chargedBack';
  return status === 'paid' && refundedCents > 0 ? 'partlyRefunded' : status;
}
