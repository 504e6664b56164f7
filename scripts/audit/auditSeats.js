import { createLookup, findMismatches, sumField } from './comparisons.js';

function auditSession(session, { capacity, tickets, pendingOrders, entries }) {
  const path = `sessions/${session.id}`;
  const heldSeats = sumField(pendingOrders, 'quantity') + sumField(entries, 'heldSeats');
  // A later, lower capacity does not apply to a session that has ended.
  const isOverbooked = session.status === 'scheduled' && session.seatsTaken > capacity;
  return [
    ...findMismatches(path, {
      seatsTaken: [session.seatsTaken, tickets.length + heldSeats],
      waitlistCount: [session.waitlistCount, entries.length],
      waitlistSeats: [session.waitlistSeats, sumField(entries, 'quantity')],
      'waitlist positions': [
        entries
          .map(({ position }) => position)
          .sort((a, b) => a - b)
          .join(),
        entries.map((_, index) => index + 1).join(),
      ],
    }),
    ...(isOverbooked
      ? [`${path}: seatsTaken ${session.seatsTaken} exceeds capacity ${capacity}`]
      : []),
  ];
}

/** Seats equal valid tickets plus holds and offers, and every sold seat has its ticket. */
export function auditSeats({ courses, sessions, tickets, orders, waitlistEntries }) {
  const capacities = new Map(courses.map(({ id, capacity }) => [id, capacity]));
  const validTickets = tickets.filter(({ status }) => status === 'valid');
  const ticketOrders = orders.filter(({ type }) => type === 'ticket');
  const getSessionTickets = createLookup(validTickets, (ticket) => ticket.sessionId);
  const getOrderTickets = createLookup(validTickets, (ticket) => ticket.orderId);
  const getEntries = createLookup(waitlistEntries, (entry) => entry.sessionId);
  const getPendingOrders = createLookup(
    ticketOrders.filter(({ status }) => status === 'pending'),
    (order) => order.sessionIds,
  );
  return [
    ...sessions.flatMap((session) =>
      auditSession(session, {
        capacity: capacities.get(session.courseId),
        tickets: getSessionTickets(session.id),
        pendingOrders: getPendingOrders(session.id),
        entries: getEntries(session.id),
      }),
    ),
    ...ticketOrders.flatMap(({ id, paidAt, items }) =>
      findMismatches(`orders/${id}`, {
        'the number of valid tickets': [
          getOrderTickets(id).length,
          paidAt ? items.filter(({ isRevoked }) => !isRevoked).length : 0,
        ],
      }),
    ),
  ];
}
