import { runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

/** The job that brings stored documents up to date, by migration id. Never reuse an id. */
const MIGRATION_JOBS = {
  'listing-stem-combinations': 'syncAllListings',
  'inbox-unread-flags': 'backfillUnreadFlags',
};

/** Queues each migration once for a database, and records it in `migrations`. */
export function startMigrations(context) {
  return runTransaction(context, async (transaction) => {
    for (const [migrationId, jobName] of Object.entries(MIGRATION_JOBS)) {
      const path = `migrations/${migrationId}`;
      if (await transaction.get(path)) continue;
      transaction.set(path, { startedAt: context.clock.now() });
      enqueueJob(context, transaction, jobName, {});
    }
  });
}
