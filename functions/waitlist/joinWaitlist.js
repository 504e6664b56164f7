import { countSeatsLeft } from '../../src/domain/course.js';
import { OperationError } from '../../src/domain/errors.js';
import { MAX_WAITLIST_LENGTH } from '../../src/domain/limits.js';
import { summarizeCourse } from '../courses/listings.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { assertSessionOnSale } from '../orders/seats.js';
import { getEntryPath, readWaitlist, writeWaitlist } from './waitlist.js';

function assertCanJoin({ course, session, quantity }) {
  if (quantity > course.capacity) {
    throw new OperationError('too-large', `quantity ${quantity} exceeds the capacity`, {
      field: 'quantity',
      limit: course.capacity,
    });
  }
  if (quantity <= countSeatsLeft(course, session)) {
    throw new OperationError(
      'seats-available',
      `sessionId ${session.id} has ${quantity} free seats`,
    );
  }
  if (session.waitlistCount >= MAX_WAITLIST_LENGTH) {
    throw new OperationError('waitlist-full', `waitlist of sessionId ${session.id} is full`, {
      limit: MAX_WAITLIST_LENGTH,
    });
  }
}

/** Joining twice keeps the first entry. Returns the caller's position. */
export async function joinWaitlist(context, { sessionId, quantity }) {
  const { userId, clock } = context;
  const { leaderId, courseId } = await requireDocument(context, `sessions/${sessionId}`);

  return runSellerTransaction(context, leaderId, async (transaction) => {
    const [session, course] = await transaction.requireAll([
      `sessions/${sessionId}`,
      `courses/${courseId}`,
    ]);
    assertSessionOnSale(context, session);
    const entries = await readWaitlist(transaction, session);
    const existingEntry = entries.find((entry) => entry.userId === userId);
    if (existingEntry) return { position: existingEntry.position };
    assertCanJoin({ course, session, quantity });

    const entry = {
      ...summarizeCourse(course),
      sessionId,
      userId,
      start: session.start,
      end: session.end,
      quantity,
      position: entries.length + 1,
      status: 'waiting',
      heldSeats: 0,
      offerExpiresAt: null,
      createdAt: clock.now(),
    };
    transaction.set(getEntryPath(sessionId, userId), entry);
    writeWaitlist(transaction, sessionId, [...entries, entry]);
    return { position: entry.position };
  });
}
