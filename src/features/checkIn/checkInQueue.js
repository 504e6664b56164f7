import { getAttendeesQueryKey } from '../../api/attendees.js';
import { callOperation, createSyncQueueHook } from '../../api/index.js';
import { applyQueueItems } from './applyQueueItems.js';

async function sendQueueItem({ functions, userId, queryClient }, item) {
  const { type, ticketId, sessionId, method, admissionIds } = item.payload;
  if (type === 'undo') {
    await callOperation(functions, 'undoCheckIn', { ticketId, admissionIds });
  } else {
    await callOperation(functions, 'checkInTicket', {
      admissionId: item.id,
      ticketId,
      sessionId,
      method,
      admittedAt: item.createdAt.toISOString(),
    });
  }
  // The stored list must have the effect, in case the app restarts offline before the next snapshot.
  queryClient.setQueryData(
    getAttendeesQueryKey(userId, sessionId),
    (tickets) => tickets && applyQueueItems(tickets, [item]),
  );
}

/**
 * A payload is `{ ticketId, sessionId, holderName }` with `{ type: 'check-in', method }` or
 * `{ type: 'undo', admissionIds }`. The item's id and createdAt are the admission's id and time.
 */
export const useCheckInQueue = createSyncQueueHook('checkIns', sendQueueItem);
