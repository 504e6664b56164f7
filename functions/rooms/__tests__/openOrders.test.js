import {
  callOperation,
  createPendingRoomOrder,
  createRoom,
  createRoomCourse,
  createRoomOrder,
  createSchedule,
  editCourse,
  payOrder,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import {
  getPaymentStatus,
  listBookingStatuses,
  listRoomNotificationTypes,
} from './roomFixtures.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

describe('an unpaid order', () => {
  let order;

  function moveCourse() {
    const schedule = createSchedule(context, { startTime: '10:00' });
    return editCourse(context, order.course, { schedule });
  }

  beforeEach(async () => {
    order = await createPendingRoomOrder(context, { room: await createRoom(context) });
  });

  test('is released when the draft gets another time', async () => {
    await moveCourse();

    expect(await listBookingStatuses(context, order)).toEqual(['cancelled']);
  });

  test('is refunded if its payment arrives after the draft got another time', async () => {
    await moveCourse();

    expect(await payOrder(context, order)).toMatchObject({ status: 'failed', refundedCents: 4200 });
  });

  test('stays held when only the title changes', async () => {
    await editCourse(context, order.course, { title: 'Evening yin' });

    expect(await listBookingStatuses(context, order)).toEqual(['held']);
  });

  test('is released when the draft is deleted', async () => {
    await callOperation(context, order.buyer, 'deleteDraft', { courseId: order.courseId });

    expect(await listDocuments(context, 'roomOccupancy')).toEqual([]);
  });
});

describe('an open request of a cancelled course', () => {
  let room;
  let request;

  beforeEach(async () => {
    room = await createRoom(context, { bookingMode: 'request' });
    const course = await createRoomCourse(context, { room });
    await editCourse(context, course, { schedule: createSchedule(context, { weekCount: 2 }) });
    request = await createRoomOrder(context, { room, course });
    await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
    await runDueJobs(context);
  });

  test('leaves no authorization at the gateway', async () => {
    expect(await getPaymentStatus(context, request)).toBe('cancelled');
  });

  test('is reported to the provider as withdrawn', async () => {
    expect(await listRoomNotificationTypes(context, room.provider)).toContain(
      'room-request-withdrawn',
    );
  });
});
