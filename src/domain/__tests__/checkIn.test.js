import {
  addAdmission,
  decideScan,
  indexTickets,
  selectSessionsToDownload,
  undoAdmissions,
} from '../checkIn.js';

const TICKET_ID = '11111111-1111-1111-1111-111111111111';
const SESSION_ID = '22222222-2222-2222-2222-222222222222';
const OTHER_ID = '33333333-3333-3333-3333-333333333333';
const SIGNATURE = 'A'.repeat(22);
const QR_TOKEN = `${TICKET_ID}.${SESSION_ID}.${SIGNATURE}`;
const session = {
  id: SESSION_ID,
  start: new Date('2027-03-04T17:00:00Z'),
  end: new Date('2027-03-04T18:30:00Z'),
};
const ticket = {
  id: TICKET_ID,
  sessionId: SESSION_ID,
  qrToken: QR_TOKEN,
  status: 'valid',
  checkIn: 'none',
};

function getOutcome({ text = QR_TOKEN, changes, sessionChanges, now = '2027-03-04T16:55:00Z' }) {
  const ticketsById = indexTickets([{ ...ticket, ...changes }]);
  return decideScan({
    text,
    session: { ...session, ...sessionChanges },
    ticketsById,
    now: new Date(now),
  }).outcome;
}

function admitTicket(currentTicket, id, time) {
  const admission = { id, method: 'scanned', admittedAt: new Date(`2027-03-04T${time}:00Z`) };
  return { ...currentTicket, ...addAdmission(currentTicket, admission) };
}

describe('decideScan', () => {
  test.each([
    ['a valid ticket', 'accepted', {}],
    ['a token with surrounding whitespace', 'accepted', { text: ` ${QR_TOKEN}\n` }],
    ['a checked-in ticket', 'already-checked-in', { changes: { checkIn: 'manual' } }],
    ['a refunded ticket', 'cancelled', { changes: { status: 'cancelled' } }],
    ['a cancelled session', 'cancelled', { sessionChanges: { status: 'cancelled' } }],
    ['another session', 'wrong-session', { text: `${TICKET_ID}.${OTHER_ID}.${SIGNATURE}` }],
    ['an unknown ticket id', 'unlisted', { text: `${OTHER_ID}.${SESSION_ID}.${SIGNATURE}` }],
    ['a wrong signature', 'not-a-ticket', { text: QR_TOKEN.replace(SIGNATURE, 'B'.repeat(22)) }],
    ['arbitrary text', 'not-a-ticket', { text: 'WIFI:S:Studio;;' }],
    ['a scan exactly 2 hours ahead', 'accepted', { now: '2027-03-04T15:00:00Z' }],
    ['a scan over 2 hours ahead', 'check-in-not-open', { now: '2027-03-04T14:59:59Z' }],
    ['a scan after the end', 'check-in-closed', { now: '2027-03-04T18:30:01Z' }],
  ])('decides %s as %s', (_, expectedOutcome, scan) => {
    expect(getOutcome(scan)).toBe(expectedOutcome);
  });

  test('needs one lookup and no iteration over the list', () => {
    const requestedIds = [];
    const ticketsById = { get: (id) => requestedIds.push(id) && ticket };

    decideScan({ text: QR_TOKEN, session, ticketsById, now: session.start });

    expect(requestedIds).toEqual([TICKET_ID]);
  });
});

describe('admissions', () => {
  test('the earliest admission counts, whichever is stored first', () => {
    const { checkedInAt } = admitTicket(admitTicket(ticket, 'late', '16:58'), 'early', '16:50');

    expect(checkedInAt).toEqual(new Date('2027-03-04T16:50:00Z'));
  });

  test('a repeated admission id is not a conflict', () => {
    const { checkInConflict } = admitTicket(admitTicket(ticket, 'a', '16:50'), 'a', '16:50');

    expect(checkInConflict).toBeNull();
  });

  test('an undo keeps an admission that it does not name', () => {
    const admittedTicket = admitTicket(admitTicket(ticket, 'a', '16:50'), 'b', '16:58');

    expect(undoAdmissions(admittedTicket, ['a'])).toMatchObject({
      checkedInAt: new Date('2027-03-04T16:58:00Z'),
      checkInConflict: null,
    });
  });
});

test('downloads the lists of the next sessions up to 1,000 tickets', () => {
  const sessions = [500, 400, 100, 1].map((seatsTaken) => ({ seatsTaken }));

  expect(selectSessionsToDownload(sessions)).toEqual(sessions.slice(0, 3));
});
