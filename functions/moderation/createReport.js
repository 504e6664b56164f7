import { OperationError } from '../../src/domain/errors.js';
import { readDocument } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { runTransaction } from '../firestore/transactions.js';
import { REPORT_TARGETS } from './targets/index.js';

/** Content that the caller cannot see is reported as missing, which does not reveal that it exists. */
async function readVisibleContent(context, { targetType, targetId }) {
  const { collectionName, authorField, createSnapshot } = REPORT_TARGETS[targetType];
  const path = `${collectionName}/${targetId}`;
  const document = await readDocument(context, path);
  const snapshot = document && !document.isRemoved && (await createSnapshot(context, document));
  if (!snapshot) {
    throw new OperationError('not-found', `${path} is not visible to userId ${context.userId}`);
  }
  return { authorId: document[authorField], snapshot };
}

/** A user has one report for each target; repeating it changes nothing. */
export async function createReport(context, input) {
  const { userId, user, clock } = context;
  const { authorId, snapshot } = await readVisibleContent(context, input);
  if (authorId === userId) {
    throw new OperationError('own-content', `userId ${userId} wrote targetId ${input.targetId}`);
  }
  const author = await readDocument(context, `publicProfiles/${authorId}`);
  const reportId = deriveId('report', userId, input.targetType, input.targetId);

  return runTransaction(context, async (transaction) => {
    const path = `reports/${reportId}`;
    if (await transaction.get(path)) return { reportId, isRepeat: true };
    transaction.set(path, {
      ...input,
      reporterId: userId,
      reporterName: user.displayName,
      authorId,
      authorName: author?.displayName ?? null,
      snapshot,
      status: 'open',
      resolution: null,
      createdAt: clock.now(),
      resolvedAt: null,
    });
    return { reportId, isRepeat: false };
  });
}
