import {
  blockUser,
  callOperation,
  createDraftCourse,
  createPaidOrder,
  createPublishedCourse,
  createRoom,
  createRoomOrder,
  createUser,
  createVerifiedLeader,
  editRoom,
  openDirectChat,
  runDueJobs,
  sendMessage,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

describe('course chat', () => {
  let course;

  beforeEach(async () => {
    course = await createPublishedCourse(context);
    await runDueJobs(context);
  });

  async function readMemberIds() {
    await runDueJobs(context);
    return (await readDocument(context, `conversations/${course.id}`)).memberIds;
  }

  function cancelFirstTicket({ buyer, tickets }) {
    return callOperation(context, buyer, 'cancelTicket', { ticketId: tickets[0].id });
  }

  function joinChat(user, courseId = course.id) {
    return callOperation(context, user, 'joinCourseChat', { courseId });
  }

  test('keeps a holder while one ticket is valid', async () => {
    const order = await createPaidOrder(context, { course, quantity: 2 });
    await cancelFirstTicket(order);

    expect(await readMemberIds()).toEqual([course.leaderId, order.buyer.id]);
  });

  test('removes the member and the inbox entry with the last refund', async () => {
    const order = await createPaidOrder(context, { course });
    await runDueJobs(context);
    await cancelFirstTicket(order);

    expect(await readMemberIds()).toEqual([course.leaderId]);
    expect(await listDocuments(context, 'inboxEntries', { userId: order.buyer.id })).toEqual([]);
  });

  test('gives a new member the last message', async () => {
    await sendMessage(context, {
      conversationId: course.id,
      sender: course.leader,
      body: 'Welcome',
    });
    const { buyer } = await createPaidOrder(context, { course });
    await runDueJobs(context);

    expect(await readDocument(context, `inboxEntries/${buyer.id}_${course.id}`)).toMatchObject({
      title: 'Wheel throwing for beginners',
      lastMessage: { preview: 'Welcome' },
    });
  });

  test('admits a buyer before the membership job has run', async () => {
    const { buyer } = await createPaidOrder(context, { course });

    expect(await joinChat(buyer)).toEqual({ status: 'member' });
  });

  test('refuses a user without a ticket', async () => {
    expect(await joinChat(await createUser(context))).toEqual({ status: 'not-member' });
  });

  test('has no chat for a draft', async () => {
    const draft = await createDraftCourse(context, { leader: course.leader });

    expect(await joinChat(course.leader, draft.id)).toEqual({ status: 'not-member' });
  });

  test('refuses member 10,001', async () => {
    const memberIds = Array.from({ length: 10_000 }, (_, index) => `user${index}`);
    await context.db.doc(`conversations/${course.id}`).update({ memberIds });
    const { buyer } = await createPaidOrder(context, { course });

    expect(await joinChat(buyer)).toEqual({ status: 'full' });
  });
});

describe('direct chat', () => {
  let room;
  let leader;

  beforeEach(async () => {
    room = await createRoom(context);
    leader = await createVerifiedLeader(context);
  });

  test('gives renter and provider the same conversation', async () => {
    await createRoomOrder(context, { room, leader });
    const conversationId = await openDirectChat(context, {
      user: room.provider,
      peer: leader,
      room,
    });

    expect(await openDirectChat(context, { user: leader, room })).toBe(conversationId);
  });

  test("stays out of the peer's Inbox until the first message", async () => {
    await openDirectChat(context, { user: leader, room });

    expect(await listDocuments(context, 'inboxEntries', { userId: room.ownerId })).toMatchObject([
      { title: 'Mara Keller', roomTitle: 'Large hall', lastActivityAt: null },
    ]);
  });

  test('refuses a provider who addresses a leader without a booking', async () => {
    await expect(
      openDirectChat(context, { user: room.provider, peer: leader, room }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a peer who does not own the room', async () => {
    const peer = await createUser(context);

    await expect(openDirectChat(context, { user: leader, peer, room })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('refuses a user without the leader role', async () => {
    const user = await createUser(context);

    await expect(openDirectChat(context, { user, room })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('refuses an enquiry about an inactive room', async () => {
    await editRoom(context, room, { active: false });

    await expect(openDirectChat(context, { user: leader, room })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('refuses a user whom the peer has blocked', async () => {
    await blockUser(context, { user: room.provider, blockedUser: leader });

    await expect(openDirectChat(context, { user: leader, room })).rejects.toMatchObject({
      code: 'chat-unavailable',
    });
  });
});
