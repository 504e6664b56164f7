import { addMinutes } from 'date-fns/addMinutes';
import { GrpcStatus } from 'firebase-admin/firestore';

import { collectFromAreas } from '../areas.js';
import { readQuery, toDocument } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from './enqueueJob.js';
import { runEachIndependently } from './runEachIndependently.js';

const jobHandlers = collectFromAreas('jobs');

// Longer than the function timeout, so that a job is retried only after its worker has ended.
const LEASE_MINUTES = 5;
const MAX_ATTEMPTS = 8;
const OVERDUE_BATCH_SIZE = 100;

/** Returns the job if it is due and no other worker has claimed it, otherwise null. */
async function claimJob({ db, clock }, jobId) {
  const snapshot = await db.doc(`jobs/${jobId}`).get();
  const job = toDocument(snapshot);
  if (job?.status !== 'pending' || job.runAt > clock.now()) return null;
  const lease = {
    runAt: addMinutes(clock.now(), LEASE_MINUTES),
    attemptCount: job.attemptCount + 1,
  };
  try {
    await snapshot.ref.update(lease, { lastUpdateTime: snapshot.updateTime });
    return { ...job, ...lease };
  } catch (error) {
    if ([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) return null;
    throw error;
  }
}

async function recordFailure(context, job, error) {
  context.logger.error(`job ${job.name} ${job.id} failed on attempt ${job.attemptCount}`, error);
  await runTransaction(context, async (transaction) => {
    const path = `jobs/${job.id}`;
    // The job is gone if its completion was committed although the call failed.
    if (!(await transaction.get(path))) return;
    transaction.update(path, {
      status: job.attemptCount >= MAX_ATTEMPTS ? 'failed' : 'pending',
      runAt: addMinutes(context.clock.now(), 2 ** (job.attemptCount - 1)),
      lastError: error.message,
    });
  });
}

async function completeJob(context, job, continuation) {
  if (!continuation) {
    await context.db.doc(`jobs/${job.id}`).delete();
    return;
  }
  await runTransaction(context, (transaction) => {
    const { payload = job.payload, runAt } = continuation;
    transaction.delete(`jobs/${job.id}`);
    enqueueJob(context, transaction, job.name, payload, runAt);
  });
}

export async function runJob(context, jobId) {
  const job = await claimJob(context, jobId);
  if (!job) return;
  try {
    if (job.attemptCount > MAX_ATTEMPTS) throw new Error(`attempt ${MAX_ATTEMPTS} timed out`);
    await completeJob(context, job, await jobHandlers.get(job.name)(context, job.payload));
  } catch (error) {
    await recordFailure(context, job, error);
  }
}

/** Runs one batch of the jobs that are due, and returns its size. */
export async function runOverdueJobs(context) {
  const jobs = await readQuery(
    context.db
      .collection('jobs')
      .where('status', '==', 'pending')
      .where('runAt', '<=', context.clock.now())
      .orderBy('runAt')
      .limit(OVERDUE_BATCH_SIZE),
  );
  await runEachIndependently(jobs, (job) => runJob(context, job.id));
  return jobs.length;
}
