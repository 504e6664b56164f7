import { readDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { failOrder } from '../orders/failOrder.js';
import {
  findUnpaidOrderId,
  getCourseBookingsPath,
  listUpcomingEntries,
  readCourseEntries,
} from './courseBookings.js';

/** Releases the slots of a checkout that the leader left unpaid, so that they fix nothing. */
export async function releaseUnpaidRoomOrder(context, transaction, courseId) {
  const orderId = findUnpaidOrderId(await readCourseEntries(context, transaction, courseId));
  if (orderId) await failOrder(context, transaction, { orderId, failureReason: 'replaced' });
}

/** Job: fails the open room orders of a cancelled course, which releases their authorizations. */
export async function withdrawCourseRoomOrders(context, { courseId }) {
  const document = await readDocument(context, getCourseBookingsPath(courseId));
  const orderIds = new Set(listUpcomingEntries(context, document).map(({ orderId }) => orderId));
  for (const orderId of orderIds) {
    const { sellerId } = await readDocument(context, `orders/${orderId}`);
    await runSellerTransaction(context, sellerId, (transaction) =>
      failOrder(context, transaction, { orderId, failureReason: 'course-cancelled' }),
    );
  }
}
