import { callOperation } from '../../dev/factories/index.js';
import { collectFromAreas } from '../../functions/areas.js';
import { readQuery } from '../../functions/firestore/documents.js';
import { processPaymentWebhook } from '../../functions/gateways/handlePaymentWebhook.js';
import { runOverdueJobs } from '../../functions/jobs/runJob.js';
import { runScheduledTasks } from '../../functions/runScheduledTasks.js';
import { pickPaidOrder } from './buyerCommands.js';
import { pickItem, pickRecentItem } from './model.js';

const jobHandlers = collectFromAreas('jobs');
const REASON = 'Simulated decision';

export function listByStatus({ db }, collectionName, status) {
  return readQuery(db.collection(collectionName).where('status', '==', status));
}

/** Returns a function for each payment, refund and payout that the gateway has yet to decide. */
export async function listOpenTransfers({ paymentGateway }) {
  const payments = await paymentGateway.listPayments();
  const isPending = ({ status }) => status === 'pending';
  return [
    ...payments
      .filter(({ status }) => status === 'processing')
      .map(
        ({ id }) =>
          () =>
            paymentGateway.finishPayment({ paymentId: id }),
      ),
    ...payments
      .flatMap(({ refunds }) => refunds.filter(isPending))
      .map(
        ({ id }) =>
          (status) =>
            paymentGateway.finishRefund({ refundId: id, status }),
      ),
    ...(await paymentGateway.listPayouts()).filter(isPending).map(
      ({ id }) =>
        (status) =>
          paymentGateway.finishPayout({ payoutId: id, status }),
    ),
  ];
}

async function finishTransfer(context, model, [a, b]) {
  await pickItem(await listOpenTransfers(context), a)?.(pickItem(['succeeded', 'failed'], b));
}

/** Requests stay in the model, so they arrive late, out of order and repeatedly. */
async function deliverWebhook(context, model, [a]) {
  model.webhookRequests.push(...(await context.paymentGateway.takeWebhookRequests()));
  const request = pickItem(model.webhookRequests.slice(-12), a);
  if (request) await processPaymentWebhook(context, request);
}

/** Runs a job's handler twice without completing the job, which then runs a third time. */
async function repeatJob(context, model, [a]) {
  const job = pickItem(await listByStatus(context, 'jobs', 'pending'), a);
  if (!job) return;
  await jobHandlers.get(job.name)(context, job.payload);
  await jobHandlers.get(job.name)(context, job.payload);
}

function setGatewayOutcome(context, model, [a, b]) {
  const kind = pickItem(['refund', 'payout', 'capture'], a);
  return context.paymentGateway.setOutcome(kind, pickItem(['succeeded', 'pending', 'failed'], b));
}

async function createChargeback(context, model, [a]) {
  const payments = await context.paymentGateway.listPayments();
  const payment = pickRecentItem(
    payments.filter(({ status }) => status === 'succeeded'),
    a,
  );
  if (payment) await context.paymentGateway.createChargeback({ paymentId: payment.id });
}

async function refundAsAdmin(context, model, [a, b]) {
  const order = pickPaidOrder(model, a);
  if (!order) return;
  const input = { orderId: order.orderId, itemIds: [pickItem(order.itemIds, b)], reason: REASON };
  await callOperation(context, model.admin, 'refundOrder', input);
}

/** Records a repayment or write-off of all or half of the debt of each seller who has one. */
async function settleBalance(context, { admin, leaders, rooms }, [a, b]) {
  for (const { id: sellerId } of [...leaders, rooms[0].provider]) {
    const { dueCents } = await callOperation(context, admin, 'previewBalanceSettlement', {
      sellerId,
    });
    if (dueCents >= 0) continue;
    await callOperation(context, admin, 'settleBalance', {
      sellerId,
      type: pickItem(['repayment', 'write-off'], a),
      amountCents: pickItem([-dueCents, Math.ceil(-dueCents / 2)], b),
      expectedDueCents: dueCents,
      reason: REASON,
    });
  }
}

/** A command that calls the admin operation `name` for a document with `status`. */
function createAdminCommand({ name, collectionName, status, idField }) {
  return async (context, model, [a, b]) => {
    const document = pickItem(await listByStatus(context, collectionName, status), a);
    if (!document) return;
    const input = { [idField]: document.id, shouldRefund: b % 2 === 0, reason: REASON };
    await callOperation(context, model.admin, name, input);
  };
}

export const systemCommands = {
  runJobs: [5, runOverdueJobs],
  runSchedule: [4, runScheduledTasks],
  repeatJob: [4, repeatJob],
  deliverWebhook: [8, deliverWebhook],
  finishTransfer: [4, finishTransfer],
  setGatewayOutcome: [3, setGatewayOutcome],
  createChargeback: [1, createChargeback],
  refundAsAdmin: [2, refundAsAdmin],
  settleBalance: [2, settleBalance],
  resolveDispute: [
    2,
    createAdminCommand({
      name: 'resolveDispute',
      collectionName: 'disputes',
      status: 'open',
      idField: 'disputeId',
    }),
  ],
  retryRefund: [
    1,
    createAdminCommand({
      name: 'retryRefund',
      collectionName: 'refunds',
      status: 'failed',
      idField: 'refundId',
    }),
  ],
  retryPayout: [
    1,
    createAdminCommand({
      name: 'retryPayout',
      collectionName: 'payouts',
      status: 'failed',
      idField: 'payoutId',
    }),
  ],
};
