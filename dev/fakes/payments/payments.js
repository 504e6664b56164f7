import { MIN_CHARGE_CENTS } from '../../../src/domain/limits.js';

export const FEE_SCHEDULE = { percent: 1.5, fixedCents: 25 };

const DECLINE_CODES = ['card-declined', 'insufficient-funds'];

function toSucceeded(payment) {
  const { percent, fixedCents } = FEE_SCHEDULE;
  const processingCents = Math.round((payment.amountCents * percent) / 100) + fixedCents;
  return { ...payment, status: 'succeeded', processingCents };
}

function toAccepted(payment) {
  return payment.captureMethod === 'manual'
    ? { ...payment, status: 'authorized' }
    : toSucceeded(payment);
}

export function createPayments({ store, emitEvent, getOutcome }) {
  /** Applies `change` if the payment's status is one of `statuses`. */
  async function changePayment(paymentId, statuses, change) {
    const payment = await store.update('payments', paymentId, (current) => {
      if (!current) throw new Error(`paymentId ${paymentId} does not exist`);
      return statuses.includes(current.status) ? change(current) : current;
    });
    await emitEvent('payment.updated', payment.reference);
    return payment;
  }

  return {
    async createPayment({ amountCents, captureMethod, reference, idempotencyKey }) {
      if (amountCents < MIN_CHARGE_CENTS) {
        throw new Error(`amountCents ${amountCents} is below ${MIN_CHARGE_CENTS}`);
      }
      const id = `pay_${idempotencyKey}`;
      const newPayment = {
        id,
        clientSecret: `${id}_secret`,
        amountCents,
        captureMethod,
        reference,
        status: 'open',
        processingCents: 0,
        chargedBackCents: 0,
        refunds: [],
      };
      return store.update('payments', id, (current) => current ?? newPayment);
    },

    getPayment: ({ paymentId }) => store.get('payments', paymentId),

    async capturePayment({ paymentId }) {
      const hasFailed = (await getOutcome('capture')) === 'failed';
      return changePayment(paymentId, ['authorized'], (payment) =>
        hasFailed ? { ...payment, status: 'cancelled' } : toSucceeded(payment),
      );
    },

    cancelPayment: ({ paymentId }) =>
      changePayment(paymentId, ['open', 'authorized'], (payment) => ({
        ...payment,
        status: 'cancelled',
      })),

    /** The buyer's side of the payment sheet. `outcome` is 'success', 'processing' or a decline code. */
    async confirmPayment({ clientSecret, outcome = 'success' }) {
      if (DECLINE_CODES.includes(outcome)) return { status: 'failed', declineCode: outcome };
      const payment = await changePayment(clientSecret.replace(/_secret$/, ''), ['open'], (open) =>
        outcome === 'processing' ? { ...open, status: 'processing' } : toAccepted(open),
      );
      return payment.status === 'cancelled'
        ? { status: 'failed', declineCode: 'payment-expired' }
        : { status: 'completed' };
    },

    /** Lets a payment succeed that was confirmed with the outcome 'processing'. */
    finishPayment: ({ paymentId }) => changePayment(paymentId, ['processing'], toAccepted),

    listPayments: () => store.list('payments'),
  };
}
