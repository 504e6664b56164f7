import { updateCourseEntries } from './courseBookings.js';
import { deleteIntervals, writeIntervals } from './occupancy.js';

// Every change of a booking's status goes through this module, which keeps roomBookings,
// roomOccupancy and courseBookings consistent.

function createBooking(order, item, status) {
  return {
    orderId: order.id,
    roomId: order.roomId,
    studioId: order.studioId,
    courseId: order.courseId,
    renterId: order.userId,
    providerId: order.sellerId,
    roomTitle: order.title,
    courseTitle: order.courseTitle,
    renterName: order.buyerName,
    start: item.start,
    end: item.end,
    timeZone: order.timeZone,
    priceCents: item.paidCents,
    netCents: item.paidCents - item.feeCents - item.processingCents,
    paymentId: order.paymentRef,
    status,
    cancelledBy: null,
  };
}

/** Gives every booking of `order` an active `status`: 'held', 'requested' or 'confirmed'. */
export async function writeActiveBookings(context, transaction, order, status) {
  const { id: orderId, roomId, courseId, items } = order;
  const isUnpaid = status === 'held' && order.acceptedAt === null;
  const isRequest = status === 'requested' || (isUnpaid && order.captureMethod === 'manual');
  for (const item of items) {
    transaction.set(`roomBookings/${item.id}`, createBooking(order, item, status));
  }
  await writeIntervals(
    transaction,
    order,
    items.map(({ id, start, end }) => ({ id, orderId, start, end, isRequest })),
  );
  await updateCourseEntries(context, transaction, {
    courseId,
    removedIds: items.map(({ id }) => id),
    newEntries: items.map(({ id, start }) => ({ id, orderId, roomId, start, isUnpaid })),
  });
}

/** Frees the slots of an order that was never confirmed. */
export async function releaseBookings(context, transaction, order, status) {
  const removedIds = order.items.map(({ id }) => id);
  removedIds.forEach((id) => transaction.update(`roomBookings/${id}`, { status }));
  await deleteIntervals(transaction, order, order.items);
  await updateCourseEntries(context, transaction, { courseId: order.courseId, removedIds });
}

/** The location fields of a course in `room`, or of one without a room if `room` is null. */
export function createCourseLocation(room) {
  return {
    roomId: room?.id ?? null,
    venueName: room?.studioName ?? '',
    address: room?.address ?? null,
    city: room?.city ?? null,
    lat: room?.lat ?? null,
    lng: room?.lng ?? null,
    timeZone: room?.timeZone ?? null,
    isLocationConfirmed: room !== null,
  };
}

/**
 * A draft can book a cancelled date again, and loses its location with its last booking. A
 * published course keeps the entry, because the date of a cancelled session gets no second one.
 */
async function detachFromDraft(context, transaction, { courseId, roomId }, item) {
  const course = await transaction.get(`courses/${courseId}`);
  if (course?.status !== 'draft') return;
  const entries = await updateCourseEntries(context, transaction, {
    courseId,
    removedIds: [item.id],
  });
  if (entries.length === 0 && course.roomId === roomId) {
    transaction.update(`courses/${courseId}`, createCourseLocation(null));
  }
}

/** Frees the slot of a confirmed booking. `cancelledBy` is 'renter', 'provider' or 'support'. */
export async function markBookingCancelled(context, transaction, { orderId, item, cancelledBy }) {
  const order = await transaction.require(`orders/${orderId}`);
  transaction.update(`orders/${orderId}`, {
    cancellations: { ...order.cancellations, [item.id]: cancelledBy },
  });
  transaction.update(`roomBookings/${item.id}`, { status: 'cancelled', cancelledBy });
  await deleteIntervals(transaction, order, [item]);
  await detachFromDraft(context, transaction, order, item);
}
