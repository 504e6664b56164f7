import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  createVerifiedLeader,
  refundTicketAsAdmin,
} from '../../../dev/factories/index.js';
import { createTestContext, readDocument } from '../../../test/support/createTestContext.js';

// The first session runs on 4 March 2027 from 17:30Z to 19:00Z.
let context;
let course;
let buyer;
let ticket;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context, { schedule: { weekCount: 2 } });
  const order = await createPaidOrder(context, { course });
  buyer = order.buyer;
  [ticket] = order.tickets;
  context.clock.setTime(new Date('2027-03-04T18:00:00Z'));
});

function sendCheckIn({ caller = course.leader, ...overrides } = {}) {
  return callOperation(context, caller, 'checkInTicket', {
    admissionId: 'first',
    ticketId: ticket.id,
    sessionId: ticket.sessionId,
    method: 'scanned',
    admittedAt: '2027-03-04T17:25:00Z',
    ...overrides,
  });
}

function sendUndo(caller = course.leader) {
  const input = { ticketId: ticket.id, admissionIds: ['first'] };
  return callOperation(context, caller, 'undoCheckIn', input);
}

function verifyToken(qrToken, { caller = course.leader, sessionId = ticket.sessionId } = {}) {
  return callOperation(context, caller, 'verifyTicket', { sessionId, qrToken });
}

function readTicket() {
  return readDocument(context, `tickets/${ticket.id}`);
}

async function moveTicketToSecondSession() {
  context.clock.setTime(new Date('2027-03-02T12:00:00Z'));
  const input = { ticketId: ticket.id, sessionId: course.sessions[1].id };
  await callOperation(context, buyer, 'rescheduleTicket', input);
  context.clock.setTime(new Date('2027-03-04T18:00:00Z'));
}

describe('checkInTicket', () => {
  test('stores the time of the scan, not of the request', async () => {
    await sendCheckIn();

    expect(await readTicket()).toMatchObject({
      checkIn: 'scanned',
      checkedInAt: new Date('2027-03-04T17:25:00Z'),
      checkInConflict: null,
    });
  });

  test('replaces a scan time in the future by the server time', async () => {
    await sendCheckIn({ admittedAt: '2027-03-04T18:20:00Z' });

    expect((await readTicket()).checkedInAt).toEqual(new Date('2027-03-04T18:00:00Z'));
  });

  test('keeps the earlier of two concurrent scans and marks a conflict', async () => {
    await Promise.all([
      sendCheckIn(),
      sendCheckIn({ admissionId: 'second', admittedAt: '2027-03-04T17:20:00Z' }),
    ]);

    expect(await readTicket()).toMatchObject({
      checkedInAt: new Date('2027-03-04T17:20:00Z'),
      checkInConflict: 'double',
    });
  });

  test('stores a repeated admissionId once', async () => {
    await sendCheckIn();
    await sendCheckIn();

    expect((await readTicket()).admissions).toHaveLength(1);
  });

  test('does not restore an undone admission when its request is repeated', async () => {
    await sendCheckIn();
    await sendUndo();
    await sendCheckIn();

    expect(await readTicket()).toMatchObject({ checkIn: 'none', checkedInAt: null });
  });

  test('stores the scan of a refunded ticket as a conflict, and the refund stands', async () => {
    await refundTicketAsAdmin(context, { ticket });

    await sendCheckIn();

    expect(await readTicket()).toMatchObject({
      status: 'cancelled',
      checkedInAt: new Date('2027-03-04T17:25:00Z'),
      checkInConflict: 'refunded',
    });
  });

  test('refuses a scan for the session that the ticket was moved from', async () => {
    await moveTicketToSecondSession();

    await expect(sendCheckIn()).rejects.toMatchObject({ code: 'ticket-moved' });
  });

  test('refuses a scan from over 2 hours before the start', async () => {
    await expect(sendCheckIn({ admittedAt: '2027-03-04T15:29:59Z' })).rejects.toMatchObject({
      code: 'check-in-not-open',
    });
  });

  test('accepts a scan that syncs a week late', async () => {
    context.clock.setTime(new Date('2027-03-11T12:00:00Z'));

    await sendCheckIn();

    expect((await readTicket()).checkIn).toBe('scanned');
  });

  test('accepts a manual check-in exactly 48 hours after the end', async () => {
    context.clock.setTime(new Date('2027-03-06T19:00:00Z'));

    await sendCheckIn({ method: 'manual', admittedAt: '2027-03-06T19:00:00Z' });

    expect((await readTicket()).checkIn).toBe('manual');
  });

  test('refuses a backdated manual check-in over 48 hours after the end', async () => {
    context.clock.setTime(new Date('2027-03-06T19:00:01Z'));

    await expect(sendCheckIn({ method: 'manual' })).rejects.toMatchObject({
      code: 'check-in-closed',
    });
  });

  test('refuses the holder as the caller', async () => {
    await expect(sendCheckIn({ caller: buyer })).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('undoCheckIn', () => {
  test('refuses an undo over 48 hours after the end', async () => {
    await sendCheckIn();
    context.clock.setTime(new Date('2027-03-06T19:00:01Z'));

    await expect(sendUndo()).rejects.toMatchObject({ code: 'check-in-closed' });
  });

  test('refuses another leader', async () => {
    await expect(sendUndo(await createVerifiedLeader(context))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('verifyTicket', () => {
  test('accepts a valid token and names its holder', async () => {
    expect(await verifyToken(ticket.qrToken)).toMatchObject({
      outcome: 'accepted',
      ticket: { holderName: buyer.displayName },
    });
  });

  test('reports a wrong signature as not-a-ticket', async () => {
    const qrToken = `${ticket.id}.${ticket.sessionId}.${'A'.repeat(22)}`;

    expect(await verifyToken(qrToken)).toEqual({ outcome: 'not-a-ticket', ticket: null });
  });

  test('reports the replaced token of a rescheduled ticket as ticket-moved', async () => {
    await moveTicketToSecondSession();

    expect((await verifyToken(ticket.qrToken)).outcome).toBe('ticket-moved');
  });

  test("does not name the holder of another session's ticket", async () => {
    expect(await verifyToken(ticket.qrToken, { sessionId: course.sessions[1].id })).toEqual({
      outcome: 'wrong-session',
      ticket: null,
    });
  });

  test('refuses another leader', async () => {
    const caller = await createVerifiedLeader(context);

    await expect(verifyToken(ticket.qrToken, { caller })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
