import { FieldValue } from 'firebase-admin/firestore';

import {
  createPendingOrder,
  createPublishedCourse,
  editCourse,
  payOrder,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { listNotificationTypes } from '../../../test/support/orderState.js';

let context;
let course;
let order;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context);
  order = await createPendingOrder(context, { course, quantity: 2 });
});

async function editCourseThenPay(changes) {
  await editCourse(context, course, changes);
  await runDueJobs(context);
  await payOrder(context, order);
  await runDueJobs(context);
}

async function readCancellationDeadline() {
  const [{ cancellableUntil }] = await listDocuments(context, 'tickets');
  return cancellableUntil;
}

test('allows cancelling until the start when the time changed during checkout', async () => {
  await editCourseThenPay({ schedule: { ...course.schedule, startTime: '20:00' } });

  expect(await readCancellationDeadline()).toEqual(new Date('2027-03-04T19:00:00Z'));
});

test('allows cancelling until the start when the address changed during checkout', async () => {
  await editCourseThenPay({ venue: { ...course.input.venue, street: 'Adalbertstraße 9' } });

  expect(await readCancellationDeadline()).toEqual(new Date('2027-03-04T17:30:00Z'));
});

test('notifies the buyer of two seats once of a change during checkout', async () => {
  await editCourseThenPay({ venue: { ...course.input.venue, street: 'Adalbertstraße 9' } });

  expect((await listNotificationTypes(context, order.buyer)).sort()).toEqual([
    'session-changed',
    'ticket-order-paid',
  ]);
});

test('notifies the buyer of a series once of a change during checkout', async () => {
  course = await createPublishedCourse(context, { schedule: { weekCount: 3 } });
  order = await createPendingOrder(context, { course, sessions: course.sessions });

  await editCourseThenPay({ schedule: { ...course.schedule, startTime: '20:00' } });

  expect((await listNotificationTypes(context, order.buyer)).sort()).toEqual([
    'session-changed',
    'ticket-order-paid',
  ]);
});

test('keeps the 24-hour deadline when only the title changed during checkout', async () => {
  await editCourseThenPay({ title: 'Glazing for beginners' });

  expect(await readCancellationDeadline()).toEqual(new Date('2027-03-03T17:30:00Z'));
});

test('keeps the 24-hour deadline for an order without addressDigest', async () => {
  await context.db.doc(`orders/${order.id}`).update({ addressDigest: FieldValue.delete() });

  await payOrder(context, order);

  expect(await readCancellationDeadline()).toEqual(new Date('2027-03-03T17:30:00Z'));
});
