import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  createUser,
  editCourse,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { listNotificationTypes } from '../../../test/support/orderState.js';

let context;
let course;
let user;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context, { capacity: 1 });
  await createPaidOrder(context, { course });
  user = await createUser(context);
  await callOperation(context, user, 'joinWaitlist', {
    sessionId: course.sessions[0].id,
    quantity: 1,
  });
});

async function editCourseAndRunJobs(changes) {
  await editCourse(context, course, changes);
  await runDueJobs(context);
}

test('notifies a waiting user of a new time', async () => {
  await editCourseAndRunJobs({ schedule: { ...course.schedule, startTime: '20:00' } });

  expect(await listDocuments(context, 'notifications', { userId: user.id })).toMatchObject([
    { type: 'waitlist-session-changed', params: { start: '2027-03-04T19:00:00.000Z' } },
  ]);
});

test('notifies a waiting user of a new address', async () => {
  await editCourseAndRunJobs({ venue: { ...course.input.venue, street: 'Adalbertstraße 9' } });

  expect(await listDocuments(context, 'notifications', { userId: user.id })).toMatchObject([
    { type: 'waitlist-session-changed', params: { address: 'Adalbertstraße 9, 10999 Berlin' } },
  ]);
});

test('does not notify a waiting user of a new title', async () => {
  await editCourseAndRunJobs({ title: 'Glazing for beginners' });

  expect(await listNotificationTypes(context, user)).toEqual([]);
});

test('ends an open offer at the new start of a session that moved forward', async () => {
  context.clock.setTime(new Date('2027-03-04T14:00:00Z'));
  await editCourseAndRunJobs({ capacity: 2 });

  await editCourseAndRunJobs({ capacity: 2, schedule: { ...course.schedule, startTime: '16:00' } });

  expect(await listDocuments(context, 'waitlistEntries')).toMatchObject([
    { offerExpiresAt: new Date('2027-03-04T15:00:00Z') },
  ]);
});
