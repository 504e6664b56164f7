import { randomUUID } from 'node:crypto';

import { enqueueJob } from '../jobs/enqueueJob.js';

/** Records a pending refund and queues its gateway call. Returns the refund's id. */
export function queueRefund(context, transaction, { order, amountCents, reason, lines }) {
  const refundId = randomUUID();
  transaction.set(`refunds/${refundId}`, {
    orderId: order.id,
    userId: order.userId,
    sellerId: order.sellerId,
    title: order.title,
    amountCents,
    reason,
    lines,
    status: 'pending',
    failureReason: null,
    attemptNumber: 1,
    refundRef: null,
    isChargeback: false,
    creditNoteNumber: null,
    createdAt: context.clock.now(),
    completedAt: null,
  });
  enqueueJob(context, transaction, 'sendRefund', { refundId });
  return refundId;
}
