import { groupTickets } from '../../domain/tickets.js';

function listSeatsByHolder(tickets) {
  const ticketsByHolderId = new Map();
  for (const ticket of tickets) {
    const { holderId } = ticket;
    ticketsByHolderId.set(holderId, [...(ticketsByHolderId.get(holderId) ?? []), ticket]);
  }
  return [...ticketsByHolderId.values()].flatMap(groupTickets).map((group) => group.tickets);
}

/**
 * Numbers each holder's tickets as the holder's phone does. The stored numbers are those of the
 * order, which cancellations, date changes and further orders make wrong. An unchanged ticket keeps
 * its identity.
 */
export function numberSeats(tickets) {
  return listSeatsByHolder(tickets).flatMap((seats) =>
    seats.map((ticket, index) => {
      const numbers = { seatNumber: index + 1, seatCount: seats.length };
      const isUnchanged =
        ticket.seatNumber === numbers.seatNumber && ticket.seatCount === numbers.seatCount;
      return isUnchanged ? ticket : { ...ticket, ...numbers };
    }),
  );
}
