import { sumCents } from '../../../src/domain/money.js';

function getRefundableCents({ amountCents, refunds, chargedBackCents }) {
  const activeRefunds = refunds.filter(({ status }) => status !== 'failed');
  return amountCents - sumCents(activeRefunds, 'amountCents') - chargedBackCents;
}

function findFailureReason(payment, { amountCents, outcome }) {
  if (payment.isChargedBack) return 'charged-back';
  if (payment.status !== 'succeeded' || amountCents > getRefundableCents(payment)) {
    return 'amount-not-refundable';
  }
  return outcome === 'failed' ? 'card-closed' : null;
}

/** Refunds are stored inside their payment, so that checking the refundable amount is atomic. */
export function createRefunds({ store, emitEvent, getOutcome }) {
  const getPaymentId = (refundId) => refundId.split(':')[0];
  const findRefund = (payment, refundId) => payment.refunds.find(({ id }) => id === refundId);

  return {
    async refund({ paymentId, amountCents, reference, idempotencyKey }) {
      const id = `${paymentId}:${idempotencyKey}`;
      const outcome = await getOutcome('refund');
      const payment = await store.update('payments', paymentId, (current) => {
        if (findRefund(current, id)) return current;
        const failureReason = findFailureReason(current, { amountCents, outcome });
        const status = failureReason ? 'failed' : outcome;
        const refund = { id, amountCents, reference, status, failureReason };
        return { ...current, refunds: [...current.refunds, refund] };
      });
      return findRefund(payment, id);
    },

    getRefund: async ({ refundId }) =>
      findRefund(await store.get('payments', getPaymentId(refundId)), refundId),

    /** Ends a pending refund with `status` 'succeeded' or 'failed'. */
    async finishRefund({ refundId, status }) {
      const failureReason = status === 'failed' ? 'card-closed' : null;
      const payment = await store.update('payments', getPaymentId(refundId), (current) => {
        const refund = findRefund(current, refundId);
        if (refund.status !== 'pending') return current;
        // A refund that fails during a chargeback reaches the buyer through the chargeback.
        const lostCents = failureReason && current.isChargedBack ? refund.amountCents : 0;
        return {
          ...current,
          chargedBackCents: current.chargedBackCents + lostCents,
          refunds: current.refunds.map((other) =>
            other === refund ? { ...refund, status, failureReason } : other,
          ),
        };
      });
      await emitEvent('refund.updated', findRefund(payment, refundId).reference);
    },

    /** The buyer's bank takes back all of the payment that has not been refunded. */
    async createChargeback({ paymentId, reason = 'fraudulent' }) {
      const payment = await store.update('payments', paymentId, (current) => ({
        ...current,
        isChargedBack: true,
        chargedBackCents: current.chargedBackCents + getRefundableCents(current),
      }));
      await emitEvent('chargeback.created', payment.reference, { reason });
    },
  };
}
