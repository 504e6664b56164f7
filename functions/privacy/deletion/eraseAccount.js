import { addHours } from 'date-fns/addHours';

import { getAccountDeletionPath } from '../../../src/domain/accountDeletion.js';
import { readPage, requireDocument } from '../../firestore/documents.js';
import { runTransaction } from '../../firestore/transactions.js';
import { getI18n } from '../../i18n.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { selectDocuments } from '../selectDocuments.js';
import { ERASURE_STEPS } from './erasureSteps.js';
import { SETTLEMENT_STEPS } from './settlementSteps.js';
import { offsetCancelledSales } from './unpaidEntries.js';

/**
 * Step name -> `{ collectionName, userField, filters, processDocument(context, document) }`. A step
 * visits the documents whose `userField` is the userId. `context` has `userId`, `requestedAt` and
 * `placeholderName`.
 */
const STEPS = { ...SETTLEMENT_STEPS, ...ERASURE_STEPS };
const STEP_NAMES = Object.keys(STEPS);
const PAGE_SIZE = 50;
const ID_TOKEN_LIFETIME_HOURS = 1;

async function deleteIdentity({ auth, db }, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
  // An operation that was running during the request can have written the profile again.
  await db.doc(`users/${userId}`).delete();
}

async function createStepContext(context, userId) {
  const { language, requestedAt } = await requireDocument(context, getAccountDeletionPath(userId));
  return {
    ...context,
    userId,
    requestedAt,
    placeholderName: getI18n(language).t('account:formerMember'),
  };
}

/** Processes the next page that has documents. Returns the position after it, or null at the end. */
async function processNextPage(context, position, pageSize) {
  for (const stepName of STEP_NAMES.slice(STEP_NAMES.indexOf(position.stepName))) {
    const { collectionName, userField, filters, processDocument } = STEPS[stepName];
    const { documents } = await readPage(
      selectDocuments(context, collectionName, { [userField]: context.userId, ...filters }),
      { cursor: stepName === position.stepName ? position.cursor : null, pageSize },
    );
    for (const document of documents) await processDocument(context, document);
    if (documents.length > 0) return { stepName, cursor: documents.at(-1).id };
  }
  return null;
}

/**
 * Job: runs all steps, a page at a time, and once more when the last ID token has expired. The second
 * pass covers what operations, triggers and queued jobs wrote during the first.
 */
export async function eraseAccount(context, payload) {
  const { userId, position = null, isFinalPass = false, pageSize = PAGE_SIZE } = payload;
  if (position === null) await deleteIdentity(context, userId);
  const nextPosition = await processNextPage(
    await createStepContext(context, userId),
    position ?? { stepName: STEP_NAMES[0], cursor: null },
    pageSize,
  );
  if (nextPosition) return { payload: { ...payload, position: nextPosition } };

  if (isFinalPass) {
    await runTransaction(context, (transaction) => {
      transaction.update(getAccountDeletionPath(userId), { isPayoutOnHold: false });
      enqueueJob(context, transaction, 'closeAccount', { userId });
    });
    return null;
  }
  await offsetCancelledSales(context, userId);
  return {
    payload: { ...payload, position: null, isFinalPass: true },
    runAt: addHours(context.clock.now(), ID_TOKEN_LIFETIME_HOURS),
  };
}
