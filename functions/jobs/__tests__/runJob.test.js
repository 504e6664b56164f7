import { createUser, runDueJobs } from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { DAY_MS, MINUTE_MS } from '../../../test/support/durations.js';
import { runTransaction } from '../../firestore/transactions.js';
import { enqueueNotification } from '../../notifications/enqueueNotification.js';
import { runJob } from '../runJob.js';

let context;
let sendCount;
let jobId;

beforeEach(async () => {
  context = createTestContext();
  sendCount = 0;
  const user = await createUser(context);
  await runTransaction(context, (transaction) =>
    enqueueNotification(context, transaction, {
      userId: user.id,
      type: 'verification-verified',
      params: {},
      path: '/',
    }),
  );
  [{ id: jobId }] = await listDocuments(context, 'jobs');
});

function setPushResult({ isFailing }) {
  context.pushGateway.send = async () => {
    sendCount += 1;
    if (isFailing) throw new Error('push service is unreachable');
  };
}

test('runs a job once when its trigger is delivered twice', async () => {
  setPushResult({ isFailing: false });

  await Promise.all([runJob(context, jobId), runJob(context, jobId)]);

  expect(sendCount).toBe(1);
  expect(await listDocuments(context, 'jobs')).toEqual([]);
});

test('doubles the delay after each failure', async () => {
  setPushResult({ isFailing: true });
  await runDueJobs(context);
  context.clock.advance(MINUTE_MS);

  await runDueJobs(context);

  expect(await listDocuments(context, 'jobs')).toMatchObject([
    { attemptCount: 2, runAt: new Date('2027-03-01T11:03:00Z') },
  ]);
});

test('marks a job failed after 8 attempts', async () => {
  setPushResult({ isFailing: true });

  for (let index = 0; index < 9; index += 1) {
    await runDueJobs(context);
    context.clock.advance(DAY_MS);
  }

  expect(await listDocuments(context, 'jobs')).toMatchObject([
    { status: 'failed', attemptCount: 8, lastError: 'push service is unreachable' },
  ]);
});
