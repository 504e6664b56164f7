import { callOperation, deliverWebhooks, runSchedule } from '../../dev/factories/index.js';
import { processPaymentWebhook } from '../../functions/gateways/handlePaymentWebhook.js';
import { DAY_MS } from '../support/durations.js';
import { listByStatus, listOpenTransfers } from './systemCommands.js';

// Long enough for every hold, request and retry delay to end, and for one payout run.
const DRAIN_DAYS = 8;

async function retryFailures(context, admin) {
  for (const { id } of await listByStatus(context, 'refunds', 'failed')) {
    await callOperation(context, admin, 'retryRefund', { refundId: id });
  }
  for (const { id } of await listByStatus(context, 'jobs', 'failed')) {
    await callOperation(context, admin, 'retryJob', { jobId: id });
  }
}

/** The deletion of an account waits for its open disputes. */
async function dismissDisputes(context, admin) {
  for (const { id: disputeId } of await listByStatus(context, 'disputes', 'open')) {
    const resolution = { disputeId, shouldRefund: false, reason: 'The course took place.' };
    await callOperation(context, admin, 'resolveDispute', resolution);
  }
}

/** Ends all faults, and lets the gateway, the jobs and an admin finish what is open. */
export async function drainSystem(context, model) {
  for (const kind of ['refund', 'payout', 'capture']) {
    await context.paymentGateway.setOutcome(kind, 'succeeded');
  }
  // Only a chargeback depends on its event; every other event that was not delivered stays lost.
  for (const request of model.webhookRequests) {
    if (request.rawBody.includes('chargeback')) await processPaymentWebhook(context, request);
  }
  for (let dayIndex = 0; dayIndex < DRAIN_DAYS; dayIndex += 1) {
    for (const finishTransfer of await listOpenTransfers(context))
      await finishTransfer('succeeded');
    await deliverWebhooks(context);
    await retryFailures(context, model.admin);
    await dismissDisputes(context, model.admin);
    context.clock.advance(DAY_MS);
    await runSchedule(context);
  }
}
