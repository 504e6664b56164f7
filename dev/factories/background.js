import { processPaymentWebhook } from '../../functions/gateways/handlePaymentWebhook.js';
import { runOverdueJobs } from '../../functions/jobs/runJob.js';
import { runScheduledTasks } from '../../functions/runScheduledTasks.js';

/** Runs jobs, and the jobs that they queue, until none is due. */
export async function runDueJobs(context) {
  while ((await runOverdueJobs(context)) > 0);
}

/** Runs the minutely schedule and the jobs that result from it. */
export async function runSchedule(context) {
  await runScheduledTasks(context);
  await runDueJobs(context);
}

export async function deliverWebhooks(context) {
  for (const request of await context.paymentGateway.takeWebhookRequests()) {
    await processPaymentWebhook(context, request);
  }
}

/** Calls a method of the fake PaymentGateway, for screen tests. */
export function callPaymentGateway(context, methodName, ...args) {
  return context.paymentGateway[methodName](...args);
}

export function listPushMessages(context, user) {
  return context.pushGateway.getMessages(user.id);
}
