import { readDocument } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

/**
 * Queues the job `jobName` for one period, unless it has started for `duePeriod`, which costs one
 * read. `getNextPeriod(lastPeriod)` selects the period that follows an earlier run.
 */
export async function startDueRun(context, { jobName, duePeriod, getNextPeriod }) {
  const path = `billingRuns/${jobName}`;
  const isUpToDate = (lastRun) => lastRun !== null && lastRun.period >= duePeriod;
  if (isUpToDate(await readDocument(context, path))) return;
  await runTransaction(context, async (transaction) => {
    const lastRun = await transaction.get(path);
    if (isUpToDate(lastRun)) return;
    const period = lastRun ? getNextPeriod(lastRun.period) : duePeriod;
    transaction.set(path, { period, startedAt: context.clock.now() });
    enqueueJob(context, transaction, jobName, { period, cursor: null });
  });
}
