import { randomUUID } from 'node:crypto';

import { enqueueJob } from '../jobs/enqueueJob.js';

/**
 * Notifies one user after `transaction` commits. `type` selects the text under `notificationTypes`,
 * `params` (instants as ISO strings) fills it in, and `path` is the app route that it opens.
 * Notifications with the same `id` are delivered once.
 */
export function enqueueNotification(context, transaction, notification) {
  enqueueJob(context, transaction, 'sendNotification', { id: randomUUID(), ...notification });
}
