import { readDocument } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

/** Queues the job `jobName` for `period` on the first call. A later call costs one read. */
export async function startRunOnce(context, jobName, period) {
  const path = `billingRuns/${jobName}_${period}`;
  if (await readDocument(context, path)) return;
  await runTransaction(context, async (transaction) => {
    if (await transaction.get(path)) return;
    transaction.set(path, { jobName, period, startedAt: context.clock.now() });
    enqueueJob(context, transaction, jobName, { period, cursor: null });
  });
}
