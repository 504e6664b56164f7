import { decideScan, indexTickets } from '../../src/domain/checkIn.js';
import { parseQrToken } from '../../src/domain/qrToken.js';
import { assertOwner } from '../access.js';
import { readDocument, requireDocument } from '../firestore/documents.js';
import { hasValidSignature } from '../orders/qrTokens.js';

function summarizeTicket({ id, holderName, seatNumber, seatCount, passPurchaseId, checkedInAt }) {
  return {
    id,
    holderName,
    seatNumber,
    seatCount,
    passPurchaseId,
    checkedInAt: checkedInAt?.toISOString() ?? null,
  };
}

/** Decides a scan that the phone's list cannot. It stores nothing; the phone queues the check-in. */
export async function verifyTicket(context, { sessionId, qrToken }) {
  const session = await requireDocument(context, `sessions/${sessionId}`);
  assertOwner(context, session, 'leaderId');

  const token = parseQrToken(qrToken);
  const isAuthentic = token !== null && hasValidSignature(context, token);
  const ticket = isAuthentic ? await readDocument(context, `tickets/${token.ticketId}`) : null;
  if (!ticket) return { outcome: 'not-a-ticket', ticket: null };

  const ticketsById = indexTickets([ticket]);
  const { outcome } = decideScan({ text: qrToken, session, ticketsById, now: context.clock.now() });
  // A ticket of another session can be another leader's, whose attendees are private.
  return { outcome, ticket: outcome === 'wrong-session' ? null : summarizeTicket(ticket) };
}
