import { createPublishedCourse, runDueJobs } from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { startMigrations } from '../startMigrations.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

test('adds stem combinations to a listing that has only prefixes', async () => {
  await createPublishedCourse(context, { title: 'Evening pasta' });
  await runDueJobs(context);
  const [listing] = await listDocuments(context, 'sessionListings');
  const prefixes = listing.keywords.filter((keyword) => !keyword.includes(' '));
  await context.db.doc(`sessionListings/${listing.id}`).update({ keywords: prefixes });

  await startMigrations(context);
  await runDueJobs(context);

  expect(await listDocuments(context, 'sessionListings')).toEqual([listing]);
});

test('queues each migration only once', async () => {
  await startMigrations(context);
  await startMigrations(context);

  const jobNames = (await listDocuments(context, 'jobs')).map(({ name }) => name);
  expect(jobNames.sort()).toEqual(['backfillUnreadFlags', 'syncAllListings']);
});
