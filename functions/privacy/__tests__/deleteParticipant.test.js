import { subMinutes } from 'date-fns/subMinutes';

import * as factories from '../../../dev/factories/index.js';
import { auditDatabase } from '../../../scripts/audit/auditDatabase.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { eraseAccount } from '../deletion/eraseAccount.js';
import {
  ADDRESS,
  completeDeletion,
  findCollectionsContaining,
  PERSON,
  PERSONAL_DATA_PATTERN,
  requestDeletion,
  runDays,
} from './privacyFixtures.js';

const { callOperation } = factories;

/** Returns the one order that stays unpaid. */
async function createPurchases(context, { buyer, course }) {
  const billingAddress = { ...ADDRESS, name: PERSON.displayName };
  const sessions = [course.sessions[1]];
  await factories.createPaidOrder(context, {
    course,
    sessions,
    buyer,
    billingAddress,
  });
  const pass = await factories.createPass(context, { course });
  const passPurchase = await factories.createPassPurchase(context, { pass, buyer });
  await factories.createPaidOrder(context, { course, sessions, buyer, passPurchase });
  const pendingOrder = await factories.createPendingOrder(context, { course, sessions, buyer });

  const fullCourse = await factories.createImminentCourse(context, { capacity: 1 });
  await factories.createPaidOrder(context, { course: fullCourse, buyer });
  const sessionId = fullCourse.sessions[0].id;
  await callOperation(context, buyer, 'joinWaitlist', { sessionId, quantity: 1 });
  return pendingOrder;
}

async function createSocialActivity(context, { user, classmate, course }) {
  const conversationId = course.id;
  await factories.createAttendee(context, { course, buyer: user });
  await factories.createReview(context, { course, author: user, text: 'Calm and clear.' });
  await factories.runDueJobs(context);
  const message = await factories.sendMessage(context, { conversationId, sender: user });
  const targetType = 'message';
  await factories.createReport(context, { reporter: classmate, targetType, target: message });
  await factories.createReport(context, { reporter: user, targetType: 'course', target: course });
  await factories.followLeader(context, { user, leader: course.leader });
  await factories.blockUser(context, { user, blockedUser: classmate });
  await context.db
    .doc(`savedCourses/${user.id}_${course.id}`)
    .set({ userId: user.id, courseId: course.id });
  await factories.uploadPlainPhoto(context, user);
}

describe('a participant with purchases and messages', () => {
  let context, user, course, classmateOrder, pendingOrder, preview;

  beforeAll(async () => {
    context = createTestContext();
    user = await factories.createUser(context, PERSON);
    course = await factories.createRunningCourse(context);
    const sessions = [course.sessions[1]];
    classmateOrder = await factories.createPaidOrder(context, { course, sessions });
    await createSocialActivity(context, { user, classmate: classmateOrder.buyer, course });
    pendingOrder = await createPurchases(context, { buyer: user, course });
    preview = await callOperation(context, user, 'previewAccountDeletion', {});
    await completeDeletion(context, user);
  }, 120_000);

  test('previews the refunds and what is forfeited', () => {
    expect(preview).toMatchObject({
      refundedTicketCount: 2,
      forfeitedTicketCount: 1,
      refundedPassCount: 1,
      waitlistCount: 1,
      refundCents: 17000,
      blocker: null,
    });
  });

  test('refunds the cancellable ticket and the unused pass, but not a late ticket', async () => {
    const refunds = await listDocuments(context, 'refunds', { status: 'succeeded' });

    expect(refunds.map(({ amountCents }) => amountCents).sort()).toEqual([15000, 2000]);
  });

  test('withdraws the pending order', async () => {
    expect(await readDocument(context, `orders/${pendingOrder.id}`)).toMatchObject({
      status: 'failed',
      failureReason: 'withdrawn',
    });
  });

  test('leaves personal data only in invoices', async () => {
    expect(await findCollectionsContaining(context, PERSONAL_DATA_PATTERN)).toEqual(['invoices']);
  });

  test('leaves the userId only in business records and anonymized content', async () => {
    expect(await findCollectionsContaining(context, new RegExp(user.id))).toEqual([
      'inboxEntries',
      'invoices',
      'messages',
      'orders',
      'passPurchases',
      'refunds',
      'reports',
      'reviews',
      'tickets',
    ]);
  });

  test('deletes the Auth account', async () => {
    await expect(context.auth.getUser(user.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test("keeps a classmate's ticket and chat", async () => {
    const { tickets, buyer } = classmateOrder;

    expect(await readDocument(context, `tickets/${tickets[0].id}`)).toEqual(tickets[0]);
    expect(await readDocument(context, `inboxEntries/${buyer.id}_${course.id}`)).toMatchObject({
      lastMessage: { senderName: null, preview: 'Do I need to bring an apron?' },
    });
  });

  test('leaves the database consistent', async () => {
    expect(await auditDatabase(context)).toEqual([]);
    expect(context.logger.errors).toEqual([]);
  });
});

describe('deleteAccount', () => {
  let context, user;

  beforeEach(async () => {
    context = createTestContext();
    user = await factories.createUser(context, PERSON);
  });

  test('refuses a sign-in that is older than 5 minutes', async () => {
    const authTime = subMinutes(context.clock.now(), 6);

    await expect(requestDeletion(context, user, { authTime })).rejects.toMatchObject({
      code: 'reauthentication-required',
    });
  });

  test.each(['saveProfile', 'createOrder', 'deleteAccount'])(
    'makes %s refuse a token that is still valid',
    async (name) => {
      await requestDeletion(context, user);

      await expect(callOperation(context, user, name, {})).rejects.toMatchObject({
        code: 'account-deleted',
      });
    },
  );

  test('refunds once when its job is repeated and paged', async () => {
    const course = await factories.createPublishedCourse(context);
    const order = await factories.createPaidOrder(context, { course, buyer: user, quantity: 3 });
    await requestDeletion(context, user);

    const continuation = await eraseAccount(context, { userId: user.id, pageSize: 1 });
    await eraseAccount(context, continuation.payload);
    await eraseAccount(context, continuation.payload);
    await runDays(context, 1);

    expect(await readDocument(context, `orders/${order.id}`)).toMatchObject({
      refundedCents: 6000,
    });
  });

  test('anonymizes a message that is stored during the first pass', async () => {
    await requestDeletion(context, user);
    await factories.runDueJobs(context);
    await factories.storeMessage(context, { conversationId: 'chat', sender: user });

    await runDays(context, 1);

    expect(await findCollectionsContaining(context, PERSONAL_DATA_PATTERN)).toEqual([]);
  });

  test('deletes an account without a profile, with its uploaded photo', async () => {
    const account = await factories.createAccount(context);
    await factories.uploadPlainPhoto(context, account);

    await completeDeletion(context, account);

    expect(await findCollectionsContaining(context, new RegExp(account.id))).toEqual([]);
    await expect(context.auth.getUser(account.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test("removes an admin's name from the audit log", async () => {
    await context.db.doc(`users/${user.id}`).update({ roles: ['admin'] });
    const { id: userId } = await factories.createVerifiedLeader(context);
    const decision = { userId, status: 'suspended', reason: 'Complaints' };
    await callOperation(context, user, 'decideVerification', decision);

    await completeDeletion(context, user);

    expect(await listDocuments(context, 'auditLog')).toMatchObject([{ adminName: null }]);
  });
});
