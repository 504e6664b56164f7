import { addHours } from 'date-fns/addHours';

import { issueCreditNote } from '../billing/invoices.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';

/**
 * Returns the gateway's state of the refund's current attempt, creating it on the first call. If the
 * buyer already has the money through a chargeback, the gateway refuses the refund with the reason
 * 'charged-back', and nothing more is owed.
 */
async function requestRefund(context, refund) {
  const { paymentGateway } = context;
  if (refund.refundRef) return paymentGateway.getRefund({ refundId: refund.refundRef });
  const order = await requireDocument(context, `orders/${refund.orderId}`);
  return paymentGateway.refund({
    paymentId: order.paymentRef,
    amountCents: refund.amountCents,
    reference: refund.id,
    idempotencyKey: `${refund.id}_${refund.attemptNumber}`,
  });
}

async function completeRefund(context, transaction, refund, isChargeback) {
  const hasInvoice = refund.reason !== 'late-payment';
  transaction.update(`refunds/${refund.id}`, {
    status: 'succeeded',
    isChargeback,
    completedAt: context.clock.now(),
    creditNoteNumber: hasInvoice ? await issueCreditNote(context, transaction, refund) : null,
  });
  if (!hasInvoice || isChargeback) return;
  enqueueNotification(context, transaction, {
    userId: refund.userId,
    type: 'refund-succeeded',
    params: { title: refund.title, amountCents: refund.amountCents },
    path: `/purchases/${refund.orderId}`,
  });
}

/** Sends a pending refund or asks for its state. It stays pending until the gateway decides. */
export async function sendRefund(context, { refundId }) {
  const path = `refunds/${refundId}`;
  const sentRefund = await requireDocument(context, path);
  if (sentRefund.status !== 'pending') return null;
  const { id: refundRef, status, failureReason } = await requestRefund(context, sentRefund);

  await runSellerTransaction(context, sentRefund.sellerId, async (transaction) => {
    const refund = await transaction.require(path);
    if (refund.status !== 'pending' || refund.attemptNumber !== sentRefund.attemptNumber) return;
    transaction.update(path, { refundRef });
    const isChargeback = failureReason === 'charged-back';
    if (status === 'succeeded' || isChargeback) {
      await completeRefund(context, transaction, refund, isChargeback);
    } else if (status === 'failed') {
      transaction.update(path, { status, failureReason });
    }
  });
  return status === 'pending' ? { runAt: addHours(context.clock.now(), 1) } : null;
}
