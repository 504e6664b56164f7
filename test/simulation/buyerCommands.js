import { randomUUID } from 'node:crypto';

import { callOperation, createTicketOrderInput, createUser } from '../../dev/factories/index.js';
import { pickItem, pickRecentItem } from './model.js';

const PAYMENT_OUTCOMES = ['success', 'success', 'success', 'processing', 'card-declined', null];

/** Runs the app's checkout. Repeating it for the same `order` reuses the requestId. */
async function runCheckout(context, model, order, choice) {
  Object.assign(order, await callOperation(context, order.buyer, 'createOrder', order.input));
  const outcome = pickItem(PAYMENT_OUTCOMES, choice);
  if (order.clientSecret) {
    // A null outcome is a buyer who closes the app in the payment sheet.
    if (outcome === null) return;
    await context.paymentGateway.confirmPayment({ clientSecret: order.clientSecret, outcome });
    Object.assign(order, await callOperation(context, order.buyer, 'confirmOrder', order));
  }
  if (order.status === 'paid') model.confirmedOrderIds.add(order.orderId);
}

export function startCheckout(context, model, order, choice) {
  model.orders.push(order);
  return runCheckout(context, model, order, choice);
}

export function pickPaidOrder(model, choice, type) {
  const isMatch = ({ status, input }) => status === 'paid' && (!type || input.type === type);
  return pickRecentItem(model.orders.filter(isMatch), choice);
}

function pickSession(model, [courseChoice, sessionChoice]) {
  const course = pickRecentItem(model.courses, courseChoice);
  return { course, session: pickItem(course.sessions, sessionChoice) };
}

async function buyTickets(context, model, [a, b, c, d]) {
  const { course, session } = pickSession(model, [a, b]);
  const input = createTicketOrderInput(context, {
    course,
    sessions: c % 5 === 0 ? course.sessions.slice(-2) : [session],
    quantity: 1 + (c % 2),
    discountCode: c % 3 === 0 ? model.discountCode : null,
  });
  await startCheckout(context, model, { buyer: pickItem(model.buyers, a + d), input, course }, d);
}

async function repeatCheckout(context, model, [a, b]) {
  const order = pickRecentItem(model.orders, a);
  if (order) await runCheckout(context, model, order, b);
}

async function buyPass(context, model, [a, b, c]) {
  const course = pickRecentItem(model.courses, a);
  const { id: passId, priceCents } = course.pass;
  const input = { type: 'pass', requestId: randomUUID(), passId, expectedTotalCents: priceCents };
  await startCheckout(context, model, { buyer: pickItem(model.buyers, b), input, course }, c);
}

async function redeemPass(context, model, [a, b]) {
  const passOrder = pickPaidOrder(model, a, 'pass');
  if (!passOrder) return;
  const { buyer, course, itemIds } = passOrder;
  const input = createTicketOrderInput(context, {
    course,
    sessions: [pickItem(course.sessions, b)],
    passPurchase: { id: itemIds[0] },
  });
  await startCheckout(context, model, { buyer, input, course }, 0);
}

/** A command that calls `name` as the buyer of a paid order of `type`. */
function createOrderCommand(name, type, createInput) {
  return async (context, model, [a, b, c]) => {
    const order = pickPaidOrder(model, a, type);
    if (!order) return;
    const input = createInput({ order, itemId: pickItem(order.itemIds, b), choice: c });
    await callOperation(context, order.buyer, name, input);
  };
}

function createWaitlistCommand(name) {
  return (context, model, [a, b, c, d]) =>
    callOperation(context, pickItem(model.buyers, c), name, {
      sessionId: pickSession(model, [a, b]).session.id,
      quantity: 1 + (d % 2),
    });
}

/** A new buyer replaces the deleted one, whose orders stay in the model for later commands. */
async function deleteAccount(context, model, [a]) {
  const newBuyer = await createUser(context);
  const [buyer] = model.buyers.splice(a % model.buyers.length, 1, newBuyer);
  const token = { auth_time: context.clock.now().getTime() / 1000 };
  await callOperation(context, { ...buyer, token }, 'deleteAccount', {});
}

/** Command name -> `[weight, runCommand]`. */
export const buyerCommands = {
  buyTickets: [14, buyTickets],
  repeatCheckout: [5, repeatCheckout],
  buyPass: [2, buyPass],
  redeemPass: [3, redeemPass],
  joinWaitlist: [4, createWaitlistCommand('joinWaitlist')],
  leaveWaitlist: [1, createWaitlistCommand('leaveWaitlist')],
  deleteAccount: [1, deleteAccount],
  cancelTicket: [
    5,
    createOrderCommand('cancelTicket', 'ticket', ({ itemId }) => ({ ticketId: itemId })),
  ],
  returnPass: [
    1,
    createOrderCommand('returnPass', 'pass', ({ itemId }) => ({ passPurchaseId: itemId })),
  ],
  rescheduleTicket: [
    3,
    createOrderCommand('rescheduleTicket', 'ticket', ({ order, itemId, choice }) => ({
      ticketId: itemId,
      sessionId: pickItem(order.course.sessions, choice).id,
    })),
  ],
  reportProblem: [
    1,
    createOrderCommand('reportProblem', null, ({ order }) => ({
      orderId: order.orderId,
      category: 'other',
      description: 'Simulated problem',
    })),
  ],
};
