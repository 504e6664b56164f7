/** Returns the order's one payment, creating it and storing its id if that has not happened yet. */
export async function createOrderPayment({ db, paymentGateway }, order) {
  const payment = await paymentGateway.createPayment({
    amountCents: order.totalCents,
    captureMethod: order.captureMethod,
    reference: order.id,
    idempotencyKey: order.id,
  });
  if (!order.paymentRef) await db.doc(`orders/${order.id}`).update({ paymentRef: payment.id });
  return payment;
}
