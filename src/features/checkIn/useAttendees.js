import { useCallback, useMemo } from 'react';

import { listActiveAdmissions } from '../../domain/checkIn.js';
import { applyQueueItems } from './applyQueueItems.js';
import { useCheckInQueue } from './checkInQueue.js';
import { numberSeats } from './numberSeats.js';

/** The session's tickets with this phone's changes applied, and the actions on them. */
export function useAttendees(sessionId, storedTickets) {
  const { items, sentItems, enqueueItem, removeItem } = useCheckInQueue();
  const [pendingItems, failedItems] = useMemo(() => {
    const sessionItems = items.filter(({ payload }) => payload.sessionId === sessionId);
    return [
      sessionItems.filter(({ status }) => status === 'pending'),
      sessionItems.filter(({ status }) => status === 'failed'),
    ];
  }, [items, sessionId]);
  const numberedTickets = useMemo(() => numberSeats(storedTickets), [storedTickets]);
  // `storedTickets` can be older than a sent item, and applying an item again has no effect.
  const tickets = useMemo(
    () => applyQueueItems(numberedTickets, [...sentItems, ...pendingItems]),
    [numberedTickets, sentItems, pendingItems],
  );

  const checkInTicket = useCallback(
    ({ id, holderName }, method) =>
      enqueueItem({ type: 'check-in', ticketId: id, sessionId, holderName, method }),
    [enqueueItem, sessionId],
  );
  const undoCheckIn = useCallback(
    (ticket) =>
      enqueueItem({
        type: 'undo',
        ticketId: ticket.id,
        sessionId,
        holderName: ticket.holderName,
        admissionIds: listActiveAdmissions(ticket).map(({ id }) => id),
      }),
    [enqueueItem, sessionId],
  );

  const validTickets = tickets.filter(({ status }) => status === 'valid');
  return {
    tickets,
    validTickets,
    checkedInCount: validTickets.filter(({ checkIn }) => checkIn !== 'none').length,
    pendingCount: pendingItems.length,
    failedItems,
    checkInTicket,
    undoCheckIn,
    dismissFailedItem: removeItem,
  };
}
