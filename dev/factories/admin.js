import { requireDocument } from '../../functions/firestore/documents.js';
import { getDisputeId } from '../../src/domain/disputes.js';
import { callOperation } from './accounts.js';
import { deliverWebhooks } from './background.js';

/** Reports a problem as the order's buyer. Returns the dispute. */
export async function createDispute(context, { order, ...overrides }) {
  await callOperation(context, order.buyer, 'reportProblem', {
    orderId: order.id,
    category: 'did-not-happen',
    description: 'The door was locked and nobody came.',
    ...overrides,
  });
  return requireDocument(context, `disputes/${getDisputeId(order.id, 'buyer')}`);
}

/** Lets the buyer's bank take the payment back. Returns the dispute. */
export async function createChargeback(context, { order }) {
  await context.paymentGateway.createChargeback({ paymentId: order.paymentRef });
  await deliverWebhooks(context);
  return requireDocument(context, `disputes/${getDisputeId(order.id, 'chargeback')}`);
}
