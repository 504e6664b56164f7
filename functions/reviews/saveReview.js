import { OperationError } from '../../src/domain/errors.js';
import { ATTENDED_CHECK_INS, getReviewId } from '../../src/domain/reviews.js';
import { canRateAfterTicket } from '../../src/domain/tickets.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { updateRatings } from './updateRatings.js';

async function assertHasAttended({ db, clock, userId }, transaction, courseId) {
  const [ticket] = await transaction.query(
    db
      .collection('tickets')
      .where('holderId', '==', userId)
      .where('courseId', '==', courseId)
      .where('status', '==', 'valid')
      .where('checkIn', 'in', ATTENDED_CHECK_INS)
      .orderBy('end')
      .limit(1),
  );
  if (!ticket || !canRateAfterTicket(ticket, clock.now())) {
    throw new OperationError(
      'not-attended',
      `userId ${userId} has no checked-in ticket for an ended session of courseId ${courseId}`,
    );
  }
}

/** Creates or replaces the caller's one review of the course. */
export async function saveReview(context, { courseId, stars, text }) {
  const { userId, user, clock } = context;
  const { leaderId } = await requireDocument(context, `courses/${courseId}`);
  if (leaderId === userId) {
    throw new OperationError('forbidden', `userId ${userId} is the leader of courseId ${courseId}`);
  }

  await runSellerTransaction(context, leaderId, async (transaction) => {
    await assertHasAttended(context, transaction, courseId);
    const path = `reviews/${getReviewId(courseId, userId)}`;
    const previousReview = await transaction.get(path);
    if (previousReview?.isRemoved) {
      throw new OperationError('review-removed', `an admin removed ${path}`);
    }
    transaction.set(path, {
      courseId,
      leaderId,
      userId,
      userName: user.displayName,
      stars,
      text: text || null,
      isRemoved: false,
      createdAt: previousReview?.createdAt ?? clock.now(),
      editedAt: previousReview ? clock.now() : null,
    });
    const previousStars = previousReview?.stars ?? null;
    await updateRatings(context, transaction, { courseId, leaderId, previousStars, stars });
  });
}
