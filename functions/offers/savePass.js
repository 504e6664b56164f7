import { OperationError } from '../../src/domain/errors.js';
import { MAX_PASSES_PER_COURSE } from '../../src/domain/passes.js';
import { assertOwner } from '../access.js';
import { runSellerTransaction } from '../firestore/transactions.js';

async function assertBelowPassLimit({ db }, transaction, courseId) {
  const passes = await transaction.query(db.collection('passes').where('courseId', '==', courseId));
  if (passes.length >= MAX_PASSES_PER_COURSE) {
    throw new OperationError(
      'too-many-passes',
      `courseId ${courseId} has ${passes.length} passes`,
      {
        limit: MAX_PASSES_PER_COURSE,
      },
    );
  }
}

/** A purchase copies the pass, so an edit affects later purchases only. */
export async function savePass(context, { passId, ...fields }) {
  const { userId, clock } = context;
  await runSellerTransaction(context, userId, async (transaction) => {
    const path = `passes/${passId}`;
    const course = await transaction.require(`courses/${fields.courseId}`);
    assertOwner(context, course, 'leaderId');
    const pass = await transaction.get(path);
    if (!pass) {
      await assertBelowPassLimit(context, transaction, course.id);
      transaction.set(path, { ...fields, leaderId: userId, soldCount: 0, createdAt: clock.now() });
      return;
    }
    assertOwner(context, pass, 'leaderId');
    if (pass.courseId !== course.id) {
      throw new OperationError('invalid-input', `passId ${passId} belongs to another courseId`);
    }
    transaction.update(path, fields);
  });
}
