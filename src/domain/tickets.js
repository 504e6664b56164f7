import { addHours } from 'date-fns/addHours';

const REMINDER_HOURS = [24, 2];

function compareTickets(first, second) {
  return (
    first.createdAt - second.createdAt ||
    first.seatNumber - second.seatNumber ||
    first.id.localeCompare(second.id)
  );
}

function compareByStart(first, second) {
  const isCancelled = ({ status }) => Number(status === 'cancelled');
  return first.start - second.start || isCancelled(first) - isCancelled(second);
}

function getGroupId({ sessionId, status }) {
  return `${sessionId}_${status}`;
}

/** Returns `[{ id, tickets }]` in the order of `tickets`: one group for each session and status. */
export function groupTickets(tickets) {
  const ticketsByGroupId = new Map();
  for (const ticket of tickets) {
    const id = getGroupId(ticket);
    ticketsByGroupId.set(id, [...(ticketsByGroupId.get(id) ?? []), ticket]);
  }
  return [...ticketsByGroupId].map(([id, group]) => ({ id, tickets: group.sort(compareTickets) }));
}

/** Returns the groups of the sessions that have not ended, by start time, valid ones first. */
export function groupUpcomingTickets(tickets, now) {
  return groupTickets(tickets.filter(({ end }) => end > now).sort(compareByStart));
}

/** Returns the group of `ticket`, whether or not `tickets` contains it. */
export function listSeats(tickets, ticket) {
  const otherSeats = tickets.filter(
    (other) => other.id !== ticket.id && getGroupId(other) === getGroupId(ticket),
  );
  return [ticket, ...otherSeats].sort(compareTickets);
}

/** Returns one valid ticket for each session that has not started. */
export function listBookedSessions(tickets, now) {
  const validTickets = tickets.filter(({ status, start }) => status === 'valid' && start > now);
  return groupUpcomingTickets(validTickets, now).map((group) => group.tickets[0]);
}

/** Returns the `sessionId` of each valid ticket for the course, so an id repeats for each seat. */
export function listBookedSessionIds(tickets, courseId) {
  return tickets
    .filter((ticket) => ticket.courseId === courseId && ticket.status === 'valid')
    .map(({ sessionId }) => sessionId);
}

/** Returns `[{ ticket, hoursAhead, date }]` for the reminders that are still due. */
export function planReminders(tickets, now) {
  return listBookedSessions(tickets, now)
    .flatMap((ticket) =>
      REMINDER_HOURS.map((hoursAhead) => ({
        ticket,
        hoursAhead,
        date: addHours(ticket.start, -hoursAhead),
      })),
    )
    .filter(({ date }) => date > now);
}

export function canRateAfterTicket(ticket, now) {
  return ticket.status === 'valid' && ticket.checkIn !== 'none' && ticket.end <= now;
}
