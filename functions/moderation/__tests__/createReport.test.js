import {
  createDraftCourse,
  createPublishedCourse,
  createReport,
  createRoom,
  createUser,
  runDueJobs,
  sendMessage,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

let context;
let reporter;

beforeEach(async () => {
  context = createTestContext();
  reporter = await createUser(context, { displayName: 'Mia Berg' });
});

function reportTarget(targetType, target, options) {
  return createReport(context, { reporter, targetType, target, ...options });
}

test('stores an open report with a snapshot of the content and its author', async () => {
  const course = await createPublishedCourse(context, { title: 'Raku', description: 'Fire.' });

  const report = await reportTarget('course', course, { reason: 'misleading' });

  expect(report).toMatchObject({
    status: 'open',
    reason: 'misleading',
    reporterId: reporter.id,
    authorId: course.leaderId,
    authorName: 'Mara Keller',
    snapshot: { title: 'Raku', text: 'Fire.' },
  });
});

test('keeps the first report of a user and target', async () => {
  const course = await createPublishedCourse(context);
  await reportTarget('course', course, { reason: 'spam' });

  await reportTarget('course', course, { reason: 'illegal' });

  expect(await listDocuments(context, 'reports')).toMatchObject([{ reason: 'spam' }]);
});

test('the reason "other" needs a comment', async () => {
  const result = reportTarget('course', { id: 'any' }, { reason: 'other' });

  await expect(result).rejects.toMatchObject({ code: 'report-comment-required' });
});

test("rejects the reporter's own content", async () => {
  const course = await createPublishedCourse(context);

  const result = reportTarget('course', course, { reporter: course.leader });

  await expect(result).rejects.toMatchObject({ code: 'own-content' });
});

test('a draft is not found', async () => {
  const draft = await createDraftCourse(context);

  await expect(reportTarget('course', draft)).rejects.toMatchObject({ code: 'not-found' });
});

test('an inactive room is not found', async () => {
  const room = await createRoom(context, { active: false });

  await expect(reportTarget('room', room)).rejects.toMatchObject({ code: 'not-found' });
});

test("a message outside the reporter's conversations is not found", async () => {
  const course = await createPublishedCourse(context);
  await runDueJobs(context);
  const message = await sendMessage(context, { conversationId: course.id, sender: course.leader });

  await expect(reportTarget('message', message)).rejects.toMatchObject({ code: 'not-found' });
});
