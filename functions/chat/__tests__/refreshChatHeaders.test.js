import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  createRoom,
  createVerifiedLeader,
  editCourse,
  openDirectChat,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { refreshCourseChatHeaders } from '../refreshChatHeaders.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

async function listTitles(filters) {
  return (await listDocuments(context, 'inboxEntries', filters)).map(({ title }) => title);
}

describe('a renamed course', () => {
  let course;

  beforeEach(async () => {
    course = await createPublishedCourse(context);
    await createPaidOrder(context, { course });
    await runDueJobs(context);
    await editCourse(context, course, { title: 'Bowls and cups' });
  });

  test('shows in every inbox entry without a new message', async () => {
    await runDueJobs(context);

    expect(await listTitles()).toEqual(['Bowls and cups', 'Bowls and cups']);
  });

  test('reaches the entries after the first page', async () => {
    const { payload } = await refreshCourseChatHeaders(context, {
      courseId: course.id,
      pageSize: 1,
    });
    await refreshCourseChatHeaders(context, payload);

    expect(await listTitles()).toEqual(['Bowls and cups', 'Bowls and cups']);
  });
});

test("a renamed user shows in the peer's inbox entry without a new message", async () => {
  const room = await createRoom(context);
  const leader = await createVerifiedLeader(context);
  await openDirectChat(context, { user: leader, room });

  await callOperation(context, leader, 'saveProfile', {
    displayName: 'Mara Berg',
    city: 'Berlin',
    photoId: null,
    roles: ['leader'],
    language: 'en',
  });
  await runDueJobs(context);

  expect(await listTitles({ userId: room.ownerId })).toEqual(['Mara Berg']);
});
