import {
  callOperation,
  createAdmin,
  createDraftCourse,
  createPaidOrder,
  createPublishedCourse,
  createReport,
  createReview,
  createRoom,
  createRunningCourse,
  createUser,
  createVerifiedLeader,
  createVerifiedProvider,
  editRoom,
  listPushMessages,
  runDueJobs,
  sendBroadcast,
  sendMessage,
  uploadPlainPhoto,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';

let context;
let admin;

beforeEach(async () => {
  context = createTestContext();
  admin = await createAdmin(context);
});

async function reportTarget(targetType, target, reporter) {
  const user = reporter ?? (await createUser(context));
  return createReport(context, { reporter: user, targetType, target });
}

async function resolveReport(report, { shouldRemove = true, caller = admin } = {}) {
  const input = { reportId: report.id, shouldRemove, reason: 'Advertising is not allowed.' };
  await callOperation(context, caller, 'resolveReport', input);
  await runDueJobs(context);
}

async function removeTarget(targetType, target, reporter) {
  await resolveReport(await reportTarget(targetType, target, reporter));
}

describe('any report', () => {
  let course;
  let report;

  beforeEach(async () => {
    course = await createPublishedCourse(context, { title: 'Raku firing' });
    report = await reportTarget('course', course);
  });

  test('needs an admin', async () => {
    const result = resolveReport(report, { caller: course.leader });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a dismissal leaves the content', async () => {
    await resolveReport(report, { shouldRemove: false });

    expect((await readDocument(context, `reports/${report.id}`)).status).toBe('dismissed');
    expect((await readDocument(context, `courses/${course.id}`)).status).toBe('published');
  });

  test('cannot be resolved twice', async () => {
    await resolveReport(report, { shouldRemove: false });

    await expect(resolveReport(report)).rejects.toMatchObject({ code: 'report-resolved' });
  });

  test('a removal closes the other reports of the target', async () => {
    const otherReport = await reportTarget('course', course);

    await resolveReport(report);

    expect((await readDocument(context, `reports/${otherReport.id}`)).status).toBe('removed');
  });

  test('a removal tells the author the reason', async () => {
    await resolveReport(report);

    expect(await listPushMessages(context, course.leader)).toContainEqual(
      expect.objectContaining({
        title: 'We removed Raku firing',
        body: 'Its upcoming dates are cancelled and refunded. Advertising is not allowed.',
      }),
    );
  });

  test('the decision is in the audit log', async () => {
    await resolveReport(report);

    expect(await listDocuments(context, 'auditLog')).toMatchObject([
      { adminId: admin.id, action: 'report-removed', targetPath: `reports/${report.id}` },
    ]);
  });
});

test('removing a message empties it and its inbox previews', async () => {
  const course = await createPublishedCourse(context);
  const { buyer } = await createPaidOrder(context, { course });
  await runDueJobs(context);
  const message = await sendMessage(context, { conversationId: course.id, sender: buyer });
  await runDueJobs(context);

  await removeTarget('message', message, course.leader);

  const storedMessage = await readDocument(context, `messages/${message.id}`);
  const entry = await readDocument(context, `inboxEntries/${course.leaderId}_${course.id}`);
  expect(storedMessage).toMatchObject({ isRemoved: true, body: '' });
  expect(entry.lastMessage).toMatchObject({ isRemoved: true, preview: '' });
});

test('removing a broadcast deletes the notifications that quote it', async () => {
  const course = await createPublishedCourse(context);
  const { buyer } = await createPaidOrder(context, { course });
  await runDueJobs(context);
  await sendBroadcast(context, { course, body: 'Use the side door' });
  const [message] = await sendBroadcast(context, { course, body: 'Buy my watches' });

  await removeTarget('message', message, buyer);

  expect(await listDocuments(context, 'notifications', { type: 'broadcast' })).toMatchObject([
    { params: { preview: 'Use the side door' } },
  ]);
});

describe('removing a review', () => {
  test('corrects the rating', async () => {
    const course = await createRunningCourse(context);
    await createReview(context, { course, stars: 5 });

    await removeTarget('review', await createReview(context, { course, stars: 1 }));

    const expectedRating = { ratingCount: 1, ratingAvg: 5, ratingDistribution: { 1: 0, 5: 1 } };
    expect(await readDocument(context, `courses/${course.id}`)).toMatchObject(expectedRating);
    expect(await readDocument(context, `publicProfiles/${course.leaderId}`)).toMatchObject(
      expectedRating,
    );
  });

  test('prevents its author from posting it again', async () => {
    const course = await createRunningCourse(context);
    const review = await createReview(context, { course });
    await removeTarget('review', review);

    const result = createReview(context, { course, author: review.author });

    await expect(result).rejects.toMatchObject({ code: 'review-removed' });
  });
});

describe('removing a course', () => {
  test('refunds its tickets', async () => {
    const course = await createPublishedCourse(context);
    const order = await createPaidOrder(context, { course });

    await removeTarget('course', course);

    expect((await readDocument(context, `orders/${order.id}`)).status).toBe('refunded');
  });

  test('takes its text off the public documents', async () => {
    const course = await createPublishedCourse(context);

    await removeTarget('course', course);

    expect(await listDocuments(context, 'sessionListings')).toEqual([]);
    expect(await readDocument(context, `courses/${course.id}`)).toMatchObject({
      status: 'cancelled',
      title: 'Removed course',
      description: '',
    });
  });

  test('takes its title off the chat', async () => {
    const course = await createPublishedCourse(context);
    await runDueJobs(context);

    await removeTarget('course', course);

    expect(await listDocuments(context, 'inboxEntries')).toMatchObject([
      { title: 'Removed course' },
    ]);
  });

  test('deletes the photos that no other course uses', async () => {
    const leader = await createVerifiedLeader(context);
    const ownPhoto = await uploadPlainPhoto(context, leader);
    const sharedPhoto = await uploadPlainPhoto(context, leader);
    const photoIds = [ownPhoto.id, sharedPhoto.id];
    const course = await createPublishedCourse(context, { leader, photoIds });
    await createDraftCourse(context, { leader, photoIds: [sharedPhoto.id] });

    await removeTarget('course', course);

    expect(await listDocuments(context, 'photos')).toMatchObject([{ id: sharedPhoto.id }]);
  });
});

describe('removing a room', () => {
  test('deactivates it', async () => {
    const room = await createRoom(context);

    await removeTarget('room', room);

    expect((await readDocument(context, `rooms/${room.id}`)).active).toBe(false);
  });

  test('deletes its photos', async () => {
    const provider = await createVerifiedProvider(context);
    const photoIds = [(await uploadPlainPhoto(context, provider)).id];

    await removeTarget('room', await createRoom(context, { provider, photoIds }));

    expect(await listDocuments(context, 'photos')).toEqual([]);
  });

  test('prevents its provider from activating it again', async () => {
    const room = await createRoom(context);
    await removeTarget('room', room);

    const result = editRoom(context, room, { active: true });

    await expect(result).rejects.toMatchObject({ code: 'room-removed' });
  });
});
