import { collectFromAreas } from '../areas.js';

const webhookHandlers = collectFromAreas('webhookHandlers');

/**
 * Events repeat and arrive in any order, so a handler treats one as a signal to ask the gateway for
 * the current state. Returns false if the signature is invalid.
 */
export async function processPaymentWebhook(context, { rawBody, headers }) {
  const event = await context.paymentGateway.parseWebhookEvent({ rawBody, headers });
  if (!event) return false;
  await webhookHandlers.get(event.type)?.(context, event);
  return true;
}

/** A thrown error becomes status 500, which makes the gateway deliver the event again. */
export async function handlePaymentWebhook(context, request, response) {
  const isAccepted = request.method === 'POST' && (await processPaymentWebhook(context, request));
  response.sendStatus(isAccepted ? 204 : 400);
}
