import { randomUUID } from 'node:crypto';

import { readDocuments, requireDocument } from '../../functions/firestore/documents.js';
import { calculateDiscount, requiresBillingAddress } from '../../src/domain/pricing.js';
import { callOperation, createUser } from './accounts.js';

const BILLING_ADDRESS = { street: 'Wrangelstraße 12', postcode: '10997', city: 'Berlin' };

/**
 * Returns the input of `createOrder`, by default for one seat in the first session. `discountCode`
 * is a result of `createDiscountCode`.
 */
export function createTicketOrderInput(context, options) {
  const { course, sessions = [course.sessions[0]], quantity = 1, ...rest } = options;
  const { discountCode = null, passPurchase = null, ...overrides } = rest;
  const subtotalCents = passPurchase ? 0 : course.priceCents * sessions.length * quantity;
  return {
    type: 'ticket',
    requestId: randomUUID(),
    courseId: course.id,
    sessionIds: sessions.map(({ id }) => id),
    quantity,
    code: discountCode?.code ?? null,
    passPurchaseId: passPurchase?.id ?? null,
    expectedTotalCents: subtotalCents - calculateDiscount(subtotalCents, discountCode),
    ...overrides,
  };
}

/** Calls `createOrder` with any `input`. Returns the order document with `buyer` and `clientSecret`. */
export async function placeOrder(context, buyer, input) {
  const { orderId, clientSecret } = await callOperation(context, buyer, 'createOrder', {
    billingAddress: requiresBillingAddress(input.expectedTotalCents)
      ? { ...BILLING_ADDRESS, name: buyer.displayName }
      : null,
    ...input,
  });
  return { ...(await requireDocument(context, `orders/${orderId}`)), buyer, clientSecret };
}

/** Completes the payment sheet and confirms the order, as the app does. */
export async function payOrder(context, order) {
  const { id: orderId, buyer, clientSecret } = order;
  if (!clientSecret) return order;
  await context.paymentGateway.confirmPayment({ clientSecret });
  await callOperation(context, buyer, 'confirmOrder', { orderId });
  return { ...(await requireDocument(context, `orders/${orderId}`)), buyer };
}

export async function createPendingOrder(context, { buyer, ...options }) {
  const input = createTicketOrderInput(context, options);
  return placeOrder(context, buyer ?? (await createUser(context)), input);
}

/** Returns the order document with its `buyer` and `tickets`. */
export async function createPaidOrder(context, options) {
  const order = await payOrder(context, await createPendingOrder(context, options));
  const ticketPaths = order.items.map(({ id }) => `tickets/${id}`);
  return { ...order, tickets: await readDocuments(context, ticketPaths) };
}

/** Returns the pass purchase with its `buyer`. */
export async function createPassPurchase(context, { pass, buyer }) {
  const pendingOrder = await placeOrder(context, buyer ?? (await createUser(context)), {
    type: 'pass',
    requestId: randomUUID(),
    passId: pass.id,
    expectedTotalCents: pass.priceCents,
  });
  const order = await payOrder(context, pendingOrder);
  const passPurchase = await requireDocument(context, `passPurchases/${order.items[0].id}`);
  return { ...passPurchase, buyer: order.buyer };
}
