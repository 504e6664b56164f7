import { shareStructure } from '../../api/shareStructure.js';
import { addAdmission, undoAdmissions } from '../../domain/checkIn.js';

function applyQueueItem(ticket, { id, payload, createdAt }) {
  const fields =
    payload.type === 'undo'
      ? undoAdmissions(ticket, payload.admissionIds)
      : addAdmission(ticket, { id, method: payload.method, admittedAt: createdAt });
  return shareStructure(ticket, { ...ticket, ...fields });
}

/** Returns `tickets` as they will be once `items` are stored. Unchanged tickets keep their identity. */
export function applyQueueItems(tickets, items) {
  const itemsByTicketId = new Map();
  for (const item of items) {
    const { ticketId } = item.payload;
    itemsByTicketId.set(ticketId, [...(itemsByTicketId.get(ticketId) ?? []), item]);
  }
  return tickets.map((ticket) =>
    (itemsByTicketId.get(ticket.id) ?? []).reduce(applyQueueItem, ticket),
  );
}
