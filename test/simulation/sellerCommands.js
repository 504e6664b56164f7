import { randomUUID } from 'node:crypto';

import {
  callOperation,
  createDraftCourse,
  editCourse,
  publishCourse,
} from '../../dev/factories/index.js';
import { requireDocument } from '../../functions/firestore/documents.js';
import { calculateRentRefund } from '../../src/domain/roomBookings.js';
import { startCheckout } from './buyerCommands.js';
import { addCourse, pickItem, pickRecentItem } from './model.js';

function pickRoomOrder(model, choice) {
  return pickRecentItem(
    model.orders.filter(({ input, orderId }) => input.type === 'room' && orderId),
    choice,
  );
}

function changeCourse(context, model, [a, b, c]) {
  const course = pickRecentItem(model.courses, a);
  const startTime = pickItem([course.schedule.startTime, '19:00'], c);
  return editCourse(context, course, {
    capacity: 1 + (b % 6),
    schedule: { ...course.schedule, startTime },
  });
}

function cancelSession(context, model, [a, b]) {
  const { leader, sessions } = pickRecentItem(model.courses, a);
  return callOperation(context, leader, 'cancelSession', { sessionId: pickItem(sessions, b).id });
}

function cancelCourse(context, model, [a]) {
  const { leader, id } = pickRecentItem(model.courses, a);
  return callOperation(context, leader, 'cancelCourse', { courseId: id });
}

async function rentRoom(context, model, [a, b, c, d]) {
  const room = pickItem(model.rooms, a);
  const course = await createDraftCourse(context, {
    leader: pickItem(model.leaders, b),
    venueType: 'room',
    capacity: 3,
    schedule: {
      weekCount: 2,
      durationMinutes: 60,
      startTime: pickItem(['10:00', '10:30', '12:00'], c),
    },
  });
  const input = {
    type: 'room',
    requestId: randomUUID(),
    roomId: room.id,
    courseId: course.id,
    expectedTotalCents: 2 * room.hourlyPriceCents,
  };
  await startCheckout(context, model, { buyer: course.leader, input, course, room }, d);
}

async function answerRoomRequest(context, model, [a, b]) {
  const order = pickRoomOrder(model, a);
  const name = pickItem(['acceptRoomRequest', 'acceptRoomRequest', 'declineRoomRequest'], b);
  if (order) await callOperation(context, order.room.provider, name, order);
}

async function publishRoomCourse(context, model, [a]) {
  const order = pickRoomOrder(model, a);
  if (!order) return;
  // The leader's last pass belongs to another course, which the server must also handle.
  model.courses.push({
    ...(await publishCourse(context, order.course)),
    pass: model.courses.at(-1).pass,
  });
}

async function cancelRoomBooking(context, model, [a, b, c]) {
  const order = pickRoomOrder(model, a);
  if (!order) return;
  const item = pickItem((await requireDocument(context, `orders/${order.orderId}`)).items, b);
  const cancelledBy = pickItem(['renter', 'provider'], c);
  const user = cancelledBy === 'renter' ? order.buyer : order.room.provider;
  await callOperation(context, user, 'cancelRoomBookings', {
    orderId: order.orderId,
    bookingIds: [item.id],
    expectedRefundCents: calculateRentRefund([item], {
      cancelledBy,
      cancelledAt: context.clock.now(),
    }),
  });
}

export const sellerCommands = {
  addCourse: [2, (context, model, [a]) => addCourse(context, model, a)],
  changeCourse: [2, changeCourse],
  cancelSession: [1, cancelSession],
  cancelCourse: [1, cancelCourse],
  rentRoom: [4, rentRoom],
  answerRoomRequest: [3, answerRoomRequest],
  publishRoomCourse: [2, publishRoomCourse],
  cancelRoomBooking: [1, cancelRoomBooking],
};
