import {
  callOperation,
  createPaidOrder,
  createPendingOrder,
  createPublishedCourse,
  createUser,
  editCourse,
  listSessions,
  runDueJobs,
  runSchedule,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { HOUR_MS, MINUTE_MS } from '../../../test/support/durations.js';
import { listNotificationTypes, readSeatsTaken } from '../../../test/support/orderState.js';
import { createContext } from '../../createContext.js';

let context;
let course;
let session;
let order;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context, { capacity: 2 });
  [session] = course.sessions;
  order = await createPaidOrder(context, { course, quantity: 2 });
});

async function joinWaitlist(quantity = 1) {
  const user = await createUser(context);
  await callOperation(context, user, 'joinWaitlist', { sessionId: session.id, quantity });
  return user;
}

/** Shares the database and the gateways with `context`, but not its transaction queue. */
function createServerInstance() {
  return createContext(context);
}

function cancelTicket(index = 0, instance = context) {
  return callOperation(instance, order.buyer, 'cancelTicket', { ticketId: order.items[index].id });
}

function readEntry(user) {
  return readDocument(context, `waitlistEntries/${session.id}_${user.id}`);
}

test("counts the session's demand", async () => {
  await joinWaitlist(2);
  await joinWaitlist(1);

  expect(await listSessions(context, course)).toMatchObject([
    { waitlistCount: 2, waitlistSeats: 3 },
  ]);
});

test('refuses to join while enough seats are free', async () => {
  await cancelTicket();

  await expect(joinWaitlist()).rejects.toMatchObject({ code: 'seats-available' });
});

test('moves later entries up when someone leaves', async () => {
  const firstUser = await joinWaitlist();
  const secondUser = await joinWaitlist();

  await callOperation(context, firstUser, 'leaveWaitlist', { sessionId: session.id });

  expect((await readEntry(secondUser)).position).toBe(1);
});

test('offers a freed seat for 2 hours to the first user whose quantity fits', async () => {
  const pairUser = await joinWaitlist(2);
  const singleUser = await joinWaitlist(1);

  await cancelTicket();
  await runDueJobs(context);

  expect((await readEntry(pairUser)).status).toBe('waiting');
  expect((await readEntry(singleUser)).offerExpiresAt).toEqual(new Date('2027-03-01T13:00:00Z'));
  expect(await listNotificationTypes(context, singleUser)).toEqual(['waitlist-offer']);
});

test('ends an offer at the start of the session', async () => {
  const user = await joinWaitlist();
  context.clock.setTime(session.start.getTime() - HOUR_MS);

  await editCourse(context, course, { capacity: 3 });

  expect((await readEntry(user)).offerExpiresAt).toEqual(session.start);
});

test('lets the offered user book the seat and removes the entry', async () => {
  const buyer = await joinWaitlist();
  await cancelTicket();

  await createPaidOrder(context, { course, buyer });

  expect(await readEntry(buyer)).toBeNull();
  expect(await readSeatsTaken(context, session)).toBe(2);
});

test('keeps the offer when the unpaid order expires', async () => {
  const buyer = await joinWaitlist();
  await joinWaitlist();
  await cancelTicket();
  await createPendingOrder(context, { course, buyer });

  context.clock.advance(15 * MINUTE_MS);
  await runSchedule(context);

  expect(await readEntry(buyer)).toMatchObject({ status: 'offered', heldSeats: 1 });
});

test('passes an expired offer to the next user', async () => {
  await joinWaitlist();
  const nextUser = await joinWaitlist();
  await cancelTicket();

  context.clock.advance(2 * HOUR_MS);
  await runSchedule(context);

  expect(await readEntry(nextUser)).toMatchObject({ status: 'offered', position: 1 });
});

test('notifies the user of an expired offer', async () => {
  const user = await joinWaitlist();
  await cancelTicket();

  context.clock.advance(2 * HOUR_MS);
  await runSchedule(context);

  expect(await listNotificationTypes(context, user)).toContain('waitlist-offer-expired');
});

test('passes on the seats of two offers that expire together', async () => {
  await joinWaitlist();
  await joinWaitlist();
  const pairUser = await joinWaitlist(2);
  await editCourse(context, course, { capacity: 4 });

  context.clock.advance(2 * HOUR_MS);
  await runSchedule(context);

  expect(await readEntry(pairUser)).toMatchObject({ position: 1, heldSeats: 2 });
});

test('passes a declined offer to the next user', async () => {
  const firstUser = await joinWaitlist();
  const nextUser = await joinWaitlist();
  await cancelTicket();

  await callOperation(context, firstUser, 'leaveWaitlist', { sessionId: session.id });

  expect((await readEntry(nextUser)).status).toBe('offered');
});

test('makes offers when the capacity is raised', async () => {
  const user = await joinWaitlist(2);

  await editCourse(context, course, { capacity: 4 });

  expect(await readEntry(user)).toMatchObject({ status: 'offered', heldSeats: 2 });
});

test('makes an offer when the capacity of a session without tickets is raised', async () => {
  const user = await joinWaitlist(2);
  await cancelTicket(0);
  await editCourse(context, course, { capacity: 1 });
  await cancelTicket(1);

  await editCourse(context, course, { capacity: 2 });

  expect(await readEntry(user)).toMatchObject({ status: 'offered', heldSeats: 2 });
});

test('sells no seat to outside buyers who race with cancellations on other server instances', async () => {
  const waitingUsers = [await joinWaitlist(), await joinWaitlist()];
  const outsideBuyers = await Promise.all(Array.from({ length: 10 }, () => createUser(context)));

  await Promise.allSettled([
    cancelTicket(0, createServerInstance()),
    ...outsideBuyers.map((buyer) => createPaidOrder(context, { course, buyer })),
    cancelTicket(1, createServerInstance()),
  ]);

  expect(await listDocuments(context, 'tickets', { status: 'valid' })).toEqual([]);
  expect(await Promise.all(waitingUsers.map(readEntry))).toMatchObject([
    { heldSeats: 1 },
    { heldSeats: 1 },
  ]);
});

test('keeps one holder of a seat when a decline and an expiry race on two server instances', async () => {
  const firstUser = await joinWaitlist();
  await joinWaitlist();
  await joinWaitlist();
  await cancelTicket();
  context.clock.advance(2 * HOUR_MS);

  await Promise.all([
    callOperation(createServerInstance(), firstUser, 'leaveWaitlist', { sessionId: session.id }),
    runSchedule(context),
  ]);

  const entries = await listDocuments(context, 'waitlistEntries');
  expect(entries.sort((first, second) => first.position - second.position)).toMatchObject([
    { position: 1, heldSeats: 1 },
    { position: 2, heldSeats: 0 },
  ]);
  expect(await readSeatsTaken(context, session)).toBe(2);
});

test('deletes the entries of a cancelled session', async () => {
  await joinWaitlist();

  await callOperation(context, course.leader, 'cancelSession', { sessionId: session.id });

  expect(await listDocuments(context, 'waitlistEntries')).toEqual([]);
});

test('notifies the users who wait for a cancelled session', async () => {
  const user = await joinWaitlist();

  await callOperation(context, course.leader, 'cancelSession', { sessionId: session.id });
  await runDueJobs(context);

  expect(await listNotificationTypes(context, user)).toEqual(['waitlist-session-cancelled']);
});
