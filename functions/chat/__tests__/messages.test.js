import {
  blockUser,
  createPaidOrder,
  createPublishedCourse,
  createVerifiedLeader,
  listPushMessages,
  runDueJobs,
  sendBroadcast,
  sendMessage,
  storeMessage,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { handleMessageCreated } from '../distributeMessage.js';
import { refreshMessagePreviews } from '../refreshMessagePreviews.js';

let context;
let course;
let buyer;
let fromLeader;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context);
  ({ buyer } = await createPaidOrder(context, { course }));
  await runDueJobs(context);
  fromLeader = { conversationId: course.id, sender: course.leader, body: 'See you at six' };
});

function readBuyerEntry() {
  return readDocument(context, `inboxEntries/${buyer.id}_${course.id}`);
}

function muteChat() {
  return context.db.doc(`inboxEntries/${buyer.id}_${course.id}`).update({ isMuted: true });
}

async function listChatPushes(user) {
  return (await listPushMessages(context, user)).filter(({ path }) => path.startsWith('/chat/'));
}

describe('a message', () => {
  test('is pushed once when its trigger repeats', async () => {
    const message = await sendMessage(context, fromLeader);
    await handleMessageCreated(context, { messageId: message.id });

    expect(await listChatPushes(buyer)).toMatchObject([
      {
        title: 'Wheel throwing for beginners',
        body: 'Mara Keller: See you at six',
        path: `/chat/${course.id}`,
      },
    ]);
  });

  test('is not pushed to its sender', async () => {
    await sendMessage(context, fromLeader);

    expect(await listChatPushes(course.leader)).toEqual([]);
  });

  test('is not pushed in a muted chat', async () => {
    await muteChat();
    await sendMessage(context, fromLeader);

    expect(await listChatPushes(buyer)).toEqual([]);
  });

  test('does not reach a member who blocked its sender', async () => {
    await blockUser(context, { user: buyer, blockedUser: course.leader });
    await sendMessage(context, fromLeader);

    expect(await listChatPushes(buyer)).toEqual([]);
    expect((await readBuyerEntry()).lastMessage).toBeNull();
  });

  test('stays the last message when earlier triggers run concurrently', async () => {
    const messages = [];
    for (const body of ['First', 'Second', 'Third']) {
      context.clock.advance(1000);
      messages.unshift(await storeMessage(context, { ...fromLeader, body }));
    }
    await Promise.all(messages.map(({ id }) => handleMessageCreated(context, { messageId: id })));

    expect((await readBuyerEntry()).lastMessage.preview).toBe('Third');
  });

  test('reaches the members after the first page through jobs', async () => {
    const message = await storeMessage(context, fromLeader);
    await handleMessageCreated(context, { messageId: message.id, pageSize: 1 });
    await runDueJobs(context);

    expect(
      await listDocuments(context, 'inboxEntries', { 'lastMessage.id': message.id }),
    ).toHaveLength(2);
  });

  test('loses its preview after removal', async () => {
    const message = await sendMessage(context, fromLeader);
    await context.db.doc(`messages/${message.id}`).update({ isRemoved: true });
    await refreshMessagePreviews(context, { messageId: message.id });

    expect((await readBuyerEntry()).lastMessage).toMatchObject({ isRemoved: true, preview: '' });
  });
});

describe('a broadcast', () => {
  test('is pushed in a muted chat', async () => {
    await muteChat();
    await sendBroadcast(context, { course, body: 'Use the side door' });

    expect(await listChatPushes(buyer)).toMatchObject([
      { title: 'Mara Keller · Wheel throwing for beginners', body: 'Use the side door' },
    ]);
  });

  test('to all courses posts in each and notifies a member of both once', async () => {
    const secondCourse = await createPublishedCourse(context, { leader: course.leader });
    await createPaidOrder(context, { course: secondCourse, buyer });
    await runDueJobs(context);

    const messages = await sendBroadcast(context, { leader: course.leader });

    expect(messages).toMatchObject([{ isBroadcast: true }, { isBroadcast: true }]);
    expect(await listChatPushes(buyer)).toHaveLength(1);
  });

  test('is stored and counted once for a repeated requestId', async () => {
    await sendBroadcast(context, { course, requestId: 'request-1' });
    await sendBroadcast(context, { course, requestId: 'request-1' });

    expect(await listDocuments(context, 'messages')).toHaveLength(1);
    expect((await readDocument(context, `rateLimits/${course.leaderId}_broadcasts`)).count).toBe(1);
  });

  test('is refused after 10 in an hour', async () => {
    for (let index = 0; index < 10; index += 1) await sendBroadcast(context, { course });

    await expect(sendBroadcast(context, { course })).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  test("is refused for another leader's course", async () => {
    const leader = await createVerifiedLeader(context);

    await expect(sendBroadcast(context, { course, leader })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is refused without a published course', async () => {
    const leader = await createVerifiedLeader(context);

    await expect(sendBroadcast(context, { leader })).rejects.toMatchObject({
      code: 'no-published-course',
    });
  });
});
