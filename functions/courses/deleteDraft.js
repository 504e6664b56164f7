import { OperationError } from '../../src/domain/errors.js';
import { assertOwner } from '../access.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { releaseUnpaidRoomOrder } from '../rooms/openOrders.js';
import { readUpcomingBookings } from './roomRules.js';

export async function deleteDraft(context, { courseId }) {
  await runSellerTransaction(context, context.userId, async (transaction) => {
    const path = `courses/${courseId}`;
    const course = assertOwner(context, await transaction.require(path), 'leaderId');
    if (course.status !== 'draft') {
      throw new OperationError('invalid-input', `courseId ${courseId} has status ${course.status}`);
    }
    await releaseUnpaidRoomOrder(context, transaction, courseId);
    if ((await readUpcomingBookings(context, transaction, courseId)).length > 0) {
      throw new OperationError('draft-has-bookings', `courseId ${courseId} has room bookings`);
    }
    const passes = await transaction.query(
      context.db.collection('passes').where('courseId', '==', courseId),
    );
    passes.forEach((pass) => transaction.delete(`passes/${pass.id}`));
    transaction.delete(path);
    enqueueJob(context, transaction, 'deleteUnusedPhotos', { photoIds: course.photos });
  });
}
