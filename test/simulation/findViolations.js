import { readQuery } from '../../functions/firestore/documents.js';
import { auditDatabase } from '../../scripts/audit/auditDatabase.js';
import { createLookup, findMismatches, sumField } from '../../scripts/audit/comparisons.js';

const isSucceeded = ({ status }) => status === 'succeeded';

function compareOrder(order, { payments, refunds, isConfirmed }) {
  const charges = payments.filter(isSucceeded);
  const isCharged = order.paidAt !== null || order.refundedCents > 0;
  const gatewayRefunds = payments.flatMap((payment) => payment.refunds).filter(isSucceeded);
  const chargedBackCents = sumField(payments, 'chargedBackCents');
  const ownRefunds = refunds.filter(({ isChargeback }) => !isChargeback);
  const chargebackDebitCents =
    sumField(refunds, 'amountCents') - sumField(ownRefunds, 'amountCents');
  return findMismatches(`orders/${order.id}`, {
    'the charge at the gateway': [
      sumField(charges, 'amountCents'),
      isCharged ? order.totalCents : 0,
    ],
    'processing at the gateway': [sumField(charges, 'processingCents'), order.processingCents],
    'refunds at the gateway': [
      sumField(gatewayRefunds, 'amountCents'),
      sumField(ownRefunds, 'amountCents'),
    ],
    'the debit beyond the chargeback': [Math.max(0, chargebackDebitCents - chargedBackCents), 0],
    'the number of unfinished refunds': [
      refunds.filter((refund) => !isSucceeded(refund)).length,
      0,
    ],
    'the number of open payments and authorizations': [
      payments.filter(({ status }) => ['open', 'authorized'].includes(status)).length,
      0,
    ],
    'an open hold': [order.expiresAt !== null, false],
    'a confirmation that was taken back': [isConfirmed && order.paidAt === null, false],
  });
}

function comparePayout({ id, status, amountCents }, gatewayPayouts) {
  return findMismatches(`payouts/${id}`, {
    'the amount paid at the gateway': [
      sumField(gatewayPayouts.filter(isSucceeded), 'amountCents'),
      status === 'paid' ? amountCents : 0,
    ],
  });
}

function findTicketsOfCancelledSessions(sessions, tickets) {
  const cancelledIds = new Set(
    sessions.filter(({ status }) => status === 'cancelled').map(({ id }) => id),
  );
  return tickets
    .filter(({ status, sessionId }) => status === 'valid' && cancelledIds.has(sessionId))
    .map(({ id }) => `tickets/${id}: valid although its session is cancelled`);
}

/** After the system has drained: the audit's invariants, and the gateway's ledger against ours. */
export async function findViolations(context, model) {
  const [orders, refunds, payouts, sessions, tickets, jobs] = await Promise.all(
    ['orders', 'refunds', 'payouts', 'sessions', 'tickets', 'jobs'].map((name) =>
      readQuery(context.db.collection(name)),
    ),
  );
  const getReference = ({ reference }) => reference;
  const getPayments = createLookup(await context.paymentGateway.listPayments(), getReference);
  const getGatewayPayouts = createLookup(await context.paymentGateway.listPayouts(), getReference);
  const getRefunds = createLookup(refunds, (refund) => refund.orderId);
  return [
    ...(await auditDatabase(context)),
    ...orders.flatMap((order) =>
      compareOrder(order, {
        payments: getPayments(order.id),
        refunds: getRefunds(order.id),
        isConfirmed: model.confirmedOrderIds.has(order.id),
      }),
    ),
    ...payouts.flatMap((payout) => comparePayout(payout, getGatewayPayouts(payout.id))),
    ...findTicketsOfCancelledSessions(sessions, tickets),
    ...jobs.map(({ id, name, lastError }) => `jobs/${id}: ${name} did not finish: ${lastError}`),
  ];
}
