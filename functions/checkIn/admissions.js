import { min } from 'date-fns/min';

import {
  addAdmission,
  findWindowRejection,
  hasAdmission,
  MAX_ADMISSIONS_PER_TICKET,
  undoAdmissions,
} from '../../src/domain/checkIn.js';
import { OperationError } from '../../src/domain/errors.js';
import { assertOwner } from '../access.js';
import { runTransaction } from '../firestore/transactions.js';

function assertWindowOpen(ticket, method, time) {
  const rejectionCode = findWindowRejection(ticket, method, time);
  if (rejectionCode) {
    throw new OperationError(
      rejectionCode,
      `time ${time.toISOString()} is outside the ${method} check-in window of ticketId ${ticket.id}`,
    );
  }
}

/**
 * Records that the holder was let in at `admittedAt`, which may be long before the request. The
 * person is already inside, so a second or refunded admission is stored as a conflict.
 */
export async function checkInTicket(context, input) {
  const { admissionId, ticketId, sessionId, method } = input;
  const path = `tickets/${ticketId}`;
  const now = context.clock.now();
  // The phone's clock can run ahead of the server's.
  const admittedAt = min([input.admittedAt, now]);

  await runTransaction(context, async (transaction) => {
    const ticket = assertOwner(context, await transaction.require(path), 'leaderId');
    if (hasAdmission(ticket, admissionId)) return;
    if (ticket.sessionId !== sessionId) {
      throw new OperationError(
        'ticket-moved',
        `ticketId ${ticketId} belongs to sessionId ${ticket.sessionId}, not ${sessionId}`,
      );
    }
    assertWindowOpen(ticket, method, admittedAt);
    if (method === 'manual') assertWindowOpen(ticket, method, now);

    const fields = addAdmission(ticket, { id: admissionId, method, admittedAt });
    if (fields.admissions.length > MAX_ADMISSIONS_PER_TICKET) {
      throw new OperationError(
        'too-many-admissions',
        `ticketId ${ticketId} already has ${MAX_ADMISSIONS_PER_TICKET} admissions`,
        { limit: MAX_ADMISSIONS_PER_TICKET },
      );
    }
    transaction.update(path, fields);
  });
}

/** Only the named admissions are undone, so a late undo keeps a newer one from another phone. */
export async function undoCheckIn(context, { ticketId, admissionIds }) {
  const path = `tickets/${ticketId}`;
  await runTransaction(context, async (transaction) => {
    const ticket = assertOwner(context, await transaction.require(path), 'leaderId');
    assertWindowOpen(ticket, 'manual', context.clock.now());
    transaction.update(path, undoAdmissions(ticket, admissionIds));
  });
}
