import { createRequestId } from '../../api/createRequestId.js';
import { OperationError } from '../../domain/errors.js';

// An attempt is `{ requestId, serializedInput, submittedOrderId, createdAt }`. `submittedOrderId` is
// set from the moment that money may have moved until the server reports the order's result.

// By then a notification has reported the result, and the same input is meant as a new purchase.
const MAX_ATTEMPT_AGE_MS = 24 * 60 * 60_000;

const DECLINE_CODES = ['card-declined', 'insufficient-funds', 'payment-expired'];
const CLOSED_ORDER_STATUSES = ['failed', 'refunded'];
const ERROR_CODES_BY_FAILURE_REASON = {
  // The bank can still complete this payment, which then books the order or is refunded.
  expired: 'payment-unconfirmed',
  'payment-failed': 'payment-failed',
};

function isAttemptOutdated({ getAttempt, clock }) {
  return clock.now() - getAttempt().createdAt > MAX_ATTEMPT_AGE_MS;
}

function applyOrderStatus({ getAttempt, setAttempt }, order) {
  if (order.status === 'pending') {
    setAttempt({ ...getAttempt(), submittedOrderId: order.orderId });
    return order;
  }
  const orderInput = JSON.parse(getAttempt().serializedInput);
  setAttempt(null);
  if (!CLOSED_ORDER_STATUSES.includes(order.status)) return { ...order, orderInput };
  const { orderId, status, failureReason } = order;
  throw new OperationError(
    ERROR_CODES_BY_FAILURE_REASON[failureReason] ?? 'order-not-completed',
    `orderId ${orderId} has status ${status} and failureReason ${failureReason}`,
  );
}

/**
 * Asks for the result of the submitted order. It stays 'pending' while the server is unreachable.
 * Returns null for a result that no longer concerns the current purchase.
 */
export async function confirmSubmittedOrder(dependencies) {
  const orderId = dependencies.getAttempt().submittedOrderId;
  let order;
  try {
    order = await dependencies.callOperation('confirmOrder', { orderId });
  } catch (error) {
    if (error.code !== 'not-found') return { orderId, status: 'pending' };
    dependencies.setAttempt(null);
    throw error;
  }
  if (order.status === 'refunded' || isAttemptOutdated(dependencies)) {
    dependencies.setAttempt(null);
    return null;
  }
  return applyOrderStatus(dependencies, order);
}

async function createOrder(dependencies, orderInput) {
  const { callOperation, getAttempt, setAttempt, clock } = dependencies;
  const serializedInput = JSON.stringify(orderInput);
  const attempt = getAttempt();
  if (attempt?.serializedInput === serializedInput && !isAttemptOutdated(dependencies)) {
    const { requestId } = attempt;
    const order = await callOperation('createOrder', { ...orderInput, requestId });
    if (!CLOSED_ORDER_STATUSES.includes(order.status)) return order;
  }
  const requestId = createRequestId();
  setAttempt({ requestId, serializedInput, submittedOrderId: null, createdAt: clock.now() });
  return callOperation('createOrder', { ...orderInput, requestId });
}

/**
 * Creates and pays the order, or resumes the stored attempt. Returns the order's summary with the
 * status 'paid', 'authorized' or 'pending', or null if the buyer closed the payment sheet.
 */
export async function payOrder(dependencies, orderInput) {
  const { getAttempt, setAttempt, paymentSheet } = dependencies;
  if (getAttempt()?.submittedOrderId) return confirmSubmittedOrder(dependencies);

  const order = await createOrder(dependencies, orderInput);
  const { orderId, clientSecret, totalCents } = order;
  if (!clientSecret) return applyOrderStatus(dependencies, order);

  const { status, declineCode } = await paymentSheet.present({
    clientSecret,
    amountCents: totalCents,
  });
  if (status === 'cancelled') return null;
  if (status === 'failed') {
    throw new OperationError(
      DECLINE_CODES.includes(declineCode) ? declineCode : 'payment-failed',
      `payment for orderId ${orderId} failed with declineCode ${declineCode}`,
    );
  }
  setAttempt({ ...getAttempt(), submittedOrderId: orderId });
  return confirmSubmittedOrder(dependencies);
}
