import * as factories from '../../../dev/factories/index.js';
import { auditDatabase } from '../../../scripts/audit/auditDatabase.js';
import { sumCents } from '../../../src/domain/money.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import {
  ADDRESS,
  findCollectionsContaining,
  PERSON,
  PERSONAL_DATA_PATTERN,
  requestDeletion,
  runDays,
  sumPayouts,
  VERIFICATION,
} from './privacyFixtures.js';

const { callOperation } = factories;
const SELLER = { ...PERSON, verification: VERIFICATION };
const HOME_VENUE = { ...ADDRESS, name: 'Atelier Quandt', pin: { lat: 52.4996, lng: 13.4352 } };
const SETUP_TIMEOUT_MS = 180_000;

describe('a leader with past and future sales', () => {
  let context, leader, course, attendee, futureOrder, roomCourse, preview;

  beforeAll(async () => {
    context = createTestContext();
    leader = await factories.createVerifiedLeader(context, SELLER);
    await factories.followLeader(context, { user: await factories.createUser(context), leader });
    course = await factories.createRunningCourse(context, {
      leader,
      venue: HOME_VENUE,
      description: 'With Zoe Quandt.',
      photoIds: [(await factories.uploadPlainPhoto(context, leader)).id],
    });
    attendee = await factories.createAttendee(context, { course });
    const sessions = [course.sessions[1]];
    futureOrder = await factories.createPaidOrder(context, { course, sessions });
    await factories.createPendingOrder(context, { course, sessions });
    const pass = await factories.createPass(context, { course });
    const passPurchase = await factories.createPassPurchase(context, { pass });
    const { buyer } = passPurchase;
    await factories.createPaidOrder(context, { course, sessions, buyer, passPurchase });
    await factories.createDiscountCode(context, { leader });
    await factories.createDraftCourse(context, { leader, venue: HOME_VENUE });
    const room = await factories.createRoom(context);
    roomCourse = await factories.createRoomCourse(context, { room, leader });
    const conversationId = await factories.openDirectChat(context, { user: leader, room });
    await factories.sendMessage(context, { conversationId, sender: leader });
    await factories.runDueJobs(context);
    await factories.sendBroadcast(context, { course });
    await factories.createReport(context, {
      reporter: buyer,
      targetType: 'course',
      target: course,
    });

    preview = await callOperation(context, leader, 'previewAccountDeletion', {});
    await requestDeletion(context, leader);
    await runDays(context, 8);
  }, SETUP_TIMEOUT_MS);

  test('previews the balance after the processing of the refunds', () => {
    expect(preview).toMatchObject({
      sessionCount: 3,
      soldPassCount: 1,
      refundedBookingCount: 1,
      finalBalanceCents: 1440,
    });
  });

  test('pays out the previewed balance and leaves no cent in the ledger', async () => {
    const entries = await listDocuments(context, 'ledgerEntries', { sellerId: leader.id });

    expect(await sumPayouts(context, leader)).toBe(1440);
    expect(sumCents(entries, 'netCents')).toBe(0);
  });

  test('refunds the future ticket and the rent', async () => {
    const orders = await listDocuments(context, 'orders', { status: 'refunded' });

    expect(orders.map(({ id }) => id)).toEqual(
      expect.arrayContaining([futureOrder.id, roomCourse.roomOrder.id]),
    );
  });

  test('leaves personal data only in invoices', async () => {
    expect(await findCollectionsContaining(context, PERSONAL_DATA_PATTERN)).toEqual(['invoices']);
  });

  test('deletes the photos', async () => {
    expect(await listDocuments(context, 'files', { ownerId: leader.id })).toEqual([]);
  });

  test("keeps an attendee's ticket and chat", async () => {
    expect(await listDocuments(context, 'tickets', { holderId: attendee.id })).toMatchObject([
      { status: 'valid', title: 'Wheel throwing for beginners', address: 'Berlin' },
    ]);
    expect(await readDocument(context, `conversations/${course.id}`)).toMatchObject({
      memberIds: [attendee.id],
    });
  });

  test('leaves the database consistent', async () => {
    expect(await auditDatabase(context)).toEqual([]);
    expect(context.logger.errors).toEqual([]);
  });
});

describe('a provider with past and future bookings', () => {
  let context, provider, course, ticketOrder, request, conversationId;

  beforeAll(async () => {
    context = createTestContext();
    provider = await factories.createVerifiedProvider(context, SELLER);
    const studio = await factories.createStudio(context, { provider, ...HOME_VENUE });
    const room = await factories.createRoom(context, { studio });
    const schedule = { startsInDays: 1, weekCount: 2 };
    course = await factories.createRoomCourse(context, { room, schedule });
    const { sessions, leader } = course;
    ticketOrder = await factories.createPaidOrder(context, { course, sessions });
    conversationId = await factories.openDirectChat(context, { user: leader, room });
    await factories.sendMessage(context, { conversationId, sender: provider });
    await runDays(context, 2);
    const requestRoom = await factories.createRoom(context, { studio, bookingMode: 'request' });
    request = await factories.createRoomOrder(context, { room: requestRoom, leader });
    const hours = { date: '2027-03-20', start: '10:00', end: '11:00' };
    await factories.createRoomBlock(context, { room, ...hours });

    await requestDeletion(context, provider);
    await runDays(context, 7);
  }, SETUP_TIMEOUT_MS);

  test("cancels and refunds the renter's future session only", async () => {
    const tickets = await listDocuments(context, 'tickets', { orderId: ticketOrder.id });

    expect(tickets.sort((a, b) => a.start - b.start)).toMatchObject([
      { status: 'valid' },
      { status: 'cancelled', cancellationReason: 'room-cancelled' },
    ]);
  });

  test('declines the open request', async () => {
    expect(await readDocument(context, `orders/${request.id}`)).toMatchObject({
      failureReason: 'declined',
    });
  });

  test('pays out the earnings that became available after the request', async () => {
    expect(await sumPayouts(context, provider)).toBe(3629);
  });

  test('leaves personal data only in invoices', async () => {
    expect(await findCollectionsContaining(context, PERSONAL_DATA_PATTERN)).toEqual(['invoices']);
  });

  test("keeps the renter's direct chat", async () => {
    const path = `inboxEntries/${course.leaderId}_${conversationId}`;

    expect(await readDocument(context, path)).toMatchObject({ title: null, type: 'direct' });
  });

  test('leaves the database consistent', async () => {
    expect(await auditDatabase(context)).toEqual([]);
    expect(context.logger.errors).toEqual([]);
  });
});
