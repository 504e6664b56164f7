import { addHours } from 'date-fns/addHours';

import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { saveDueBalance } from './balances.js';
import { recordPayoutReversal } from './payoutEntries.js';

const POLL_INTERVAL_HOURS = 6;
const STATUS_BY_GATEWAY_STATUS = { pending: 'pending', succeeded: 'paid', failed: 'failed' };

function requestPayout({ paymentGateway }, payout) {
  if (payout.payoutRef) return paymentGateway.getPayout({ payoutId: payout.payoutRef });
  return paymentGateway.createPayout({
    accountId: payout.paymentAccountId,
    amountCents: payout.amountCents,
    reference: payout.id,
    idempotencyKey: payout.id,
  });
}

async function returnToBalance(context, transaction, payout) {
  recordPayoutReversal(context, transaction, payout);
  const balance = await transaction.get(`balances/${payout.userId}`);
  const dueCents = (balance?.dueCents ?? 0) + payout.amountCents;
  await saveDueBalance(context, transaction, payout.userId, dueCents);
}

async function completePayout(context, transaction, payout, { status, failureReason }) {
  transaction.update(`payouts/${payout.id}`, {
    status,
    failureReason: failureReason ?? null,
    completedAt: context.clock.now(),
  });
  if (status === 'failed') await returnToBalance(context, transaction, payout);
  enqueueNotification(context, transaction, {
    userId: payout.userId,
    type: `payout-${status}`,
    params: { amountCents: payout.amountCents, ibanLast4: payout.ibanLast4 },
    path: `/finance/payouts/${payout.id}`,
  });
}

/**
 * Sends a payout or asks for its state. A timeout throws, so the job repeats with the same
 * idempotency key. Only 'failed' is final, because a bank can return a paid transfer.
 */
export async function sendPayout(context, { payoutId }) {
  const path = `payouts/${payoutId}`;
  const sentPayout = await requireDocument(context, path);
  if (sentPayout.status === 'failed') return null;
  const gatewayPayout = await requestPayout(context, sentPayout);
  const status = STATUS_BY_GATEWAY_STATUS[gatewayPayout.status];

  await runSellerTransaction(context, sentPayout.userId, async (transaction) => {
    const payout = await transaction.require(path);
    transaction.update(path, { payoutRef: gatewayPayout.id });
    if (status === 'pending' || status === payout.status || payout.status === 'failed') return;
    await completePayout(context, transaction, payout, { ...gatewayPayout, status });
  });
  return status === 'pending'
    ? { runAt: addHours(context.clock.now(), POLL_INTERVAL_HOURS) }
    : null;
}
