import {
  callOperation,
  createPublishedCourse,
  createUser,
  createVerifiedLeader,
  editCourse,
  followLeader,
  listPushMessages,
  publishCourse,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { alertFollowers } from '../alertFollowers.js';

let context;
let leader;

beforeEach(async () => {
  context = createTestContext();
  leader = await createVerifiedLeader(context, { displayName: 'Mara Keller' });
  await runDueJobs(context);
});

async function createFollower(options) {
  const user = await createUser(context, options);
  await followLeader(context, { user, leader });
  return user;
}

function createFollowers(count) {
  return Promise.all(Array.from({ length: count }, () => createFollower()));
}

function publishRakuCourse() {
  return createPublishedCourse(context, { leader, title: 'Raku firing' });
}

function listAlerts() {
  return listDocuments(context, 'notifications', { type: 'new-course' });
}

async function countPushes(users) {
  const messageLists = await Promise.all(users.map((user) => listPushMessages(context, user)));
  return messageLists.map((messages) => messages.length);
}

async function runAllPages(jobContext, course) {
  let continuation = { payload: { courseId: course.id, pageSize: 2 } };
  while (continuation) continuation = await alertFollowers(jobContext, continuation.payload);
}

function createContextWithFailingPush(failingUser) {
  async function sendPush(userId, payload) {
    if (userId === failingUser.id) throw new Error(`push to userId ${userId} failed`);
    await context.pushGateway.send(userId, payload);
  }
  return { ...context, pushGateway: { send: sendPush } };
}

test('the publish call leaves the alerts to a job', async () => {
  await createFollower();

  await publishRakuCourse();

  expect(await listAlerts()).toEqual([]);
});

test('alerts followers and nobody else', async () => {
  const follower = await createFollower();
  await createUser(context);
  const course = await publishRakuCourse();

  await runDueJobs(context);

  expect(await listAlerts()).toMatchObject([
    { userId: follower.id, path: `/course/${course.id}`, isRead: false },
  ]);
});

test.each([
  ['en', 'New from Mara Keller', 'Raku firing is open for booking.'],
  ['de', 'Neu von Mara Keller', 'Raku firing ist jetzt buchbar.'],
])('pushes in the recipient language %s', async (language, title, body) => {
  const follower = await createFollower({ language });
  await publishRakuCourse();

  await runDueJobs(context);

  expect(await listPushMessages(context, follower)).toMatchObject([{ title, body }]);
});

test('editing and publishing again sends no second alert', async () => {
  const follower = await createFollower();
  const course = await publishRakuCourse();
  await runDueJobs(context);

  await editCourse(context, course, { title: 'Raku firing outdoors' });
  await publishCourse(context, course);
  await runDueJobs(context);

  expect(await countPushes([follower])).toEqual([1]);
});

test('a run that is interrupted and repeated sends each follower one push', async () => {
  const followers = await createFollowers(5);
  const course = await publishRakuCourse();
  // Unlike the fake gateway, this one does not drop a repeated push.
  const pushedUserIds = [];
  const pushGateway = { send: async (userId) => void pushedUserIds.push(userId) };
  await alertFollowers({ ...context, pushGateway }, { courseId: course.id, pageSize: 2 });

  await runAllPages({ ...context, pushGateway }, course);

  expect(pushedUserIds.sort()).toEqual(followers.map(({ id }) => id).sort());
  expect(await listAlerts()).toHaveLength(5);
});

test('a failing push on the first page does not block the other followers', async () => {
  const followers = (await createFollowers(5)).sort((a, b) => (a.id < b.id ? -1 : 1));
  const course = await publishRakuCourse();

  await runAllPages(createContextWithFailingPush(followers[0]), course);

  expect(await countPushes(followers)).toEqual([0, 1, 1, 1, 1]);
});

test('a failed push is retried by its own job', async () => {
  const follower = await createFollower();
  await publishRakuCourse();
  await runDueJobs(createContextWithFailingPush(follower));

  context.clock.advance(60_000);
  await runDueJobs(context);

  expect(await countPushes([follower])).toEqual([1]);
});

test('a course that is cancelled before the job runs alerts nobody', async () => {
  await createFollower();
  const course = await publishRakuCourse();
  await callOperation(context, leader, 'cancelCourse', { courseId: course.id });

  await runDueJobs(context);

  expect(await listAlerts()).toEqual([]);
});
