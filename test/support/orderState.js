import { listDocuments, readDocument } from './createTestContext.js';

export async function readSeatsTaken(context, session) {
  return (await readDocument(context, `sessions/${session.id}`)).seatsTaken;
}

export function readOrder(context, order) {
  return readDocument(context, `orders/${order.id}`);
}

export function readPayment(context, order) {
  return context.paymentGateway.getPayment({ paymentId: order.paymentRef });
}

export async function readLedgerBalance(context, seller) {
  const entries = await listDocuments(context, 'ledgerEntries', { sellerId: seller.id });
  return entries.reduce((total, entry) => total + entry.netCents, 0);
}

export async function listNotificationTypes(context, user) {
  const notifications = await listDocuments(context, 'notifications', { userId: user.id });
  return notifications.map(({ type }) => type).sort();
}
