import { collectFromAreas } from './areas.js';
import { runEachIndependently } from './jobs/runEachIndependently.js';
import { runOverdueJobs } from './jobs/runJob.js';

const scheduledTasks = [...collectFromAreas('scheduledTasks').values(), runOverdueJobs];

/** Runs once a minute. Every task is idempotent and handles a bounded number of documents. */
export function runScheduledTasks(context) {
  return runEachIndependently(scheduledTasks, (runTask) => runTask(context));
}
