import * as factories from '../../../dev/factories/index.js';
import { ACCESS_TABLE } from '../../../test/rules/accessTable.js';
import { createTestContext } from '../../../test/support/createTestContext.js';
import { EXPORT_SECTIONS } from '../export/exportSections.js';
import { ADDRESS, PERSON, PERSONAL_DATA_PATTERN, VERIFICATION } from './privacyFixtures.js';

const ACCOUNT_COLLECTIONS = ['users', 'publicProfiles', 'verifications', 'balances'];
// These hold counters, file contents, queued work or copies of exported data.
// prettier-ignore
const DERIVED_COLLECTIONS = [
  'accountDeletions', 'billingRuns', 'conversations', 'courseBookings', 'files', 'invoiceCounters',
  'jobs', 'migrations', 'pendingOrders', 'roomOccupancy', 'sessionListings', 'waitlists',
];

let context;

beforeEach(() => {
  context = createTestContext();
});

function exportPage(user, cursor = null) {
  return factories.callOperation(context, user, 'exportAccountData', { cursor });
}

test('covers every collection that is not derived', () => {
  const coveredNames = [
    ...Object.values(EXPORT_SECTIONS).map(([collectionName]) => collectionName),
    ...ACCOUNT_COLLECTIONS,
    ...DERIVED_COLLECTIONS,
  ];
  const collectionNames = Object.keys(ACCESS_TABLE).map((name) => name.split(' ')[0]);

  expect(collectionNames.filter((name) => !coveredNames.includes(name))).toEqual([]);
});

test('contains the account, purchases, waitlist entries and saved courses', async () => {
  const buyer = await factories.createUser(context, PERSON);
  const course = await factories.createPublishedCourse(context, { capacity: 1 });
  await factories.createPaidOrder(context, { course, buyer });
  const sessionId = course.sessions[0].id;
  await factories.callOperation(context, buyer, 'joinWaitlist', { sessionId, quantity: 1 });
  await context.db.doc('savedCourses/link').set({ userId: buyer.id, courseId: course.id });

  expect(await exportPage(buyer)).toMatchObject({
    account: { signIn: { email: 'zq1990@example.com' }, profile: { displayName: 'Zoe Quandt' } },
    sections: {
      purchases: [{ totalCents: 2000 }],
      invoicesReceived: [{ number: '2027-0001', buyer: { name: 'Zoe Quandt' } }],
      waitlistEntries: [{ sessionId }],
      savedCourses: [{ courseId: course.id }],
    },
    nextCursor: null,
  });
});

test("omits a buyer's data from the seller's export", async () => {
  const buyer = await factories.createUser(context, PERSON);
  const course = await factories.createPublishedCourse(context);
  const billingAddress = { ...ADDRESS, name: PERSON.displayName };
  const order = await factories.createPaidOrder(context, { course, buyer, billingAddress });
  await factories.createDispute(context, { order, description: 'Call Zoe Quandt.' });
  await factories.createReport(context, { reporter: buyer, targetType: 'course', target: course });
  await factories.runDueJobs(context);
  await factories.sendMessage(context, { conversationId: course.id, sender: buyer });

  const content = JSON.stringify(await exportPage(course.leader));

  expect(content).not.toMatch(PERSONAL_DATA_PATTERN);
  expect(content).not.toContain(buyer.id);
});

test("omits a provider's data from the renter's export", async () => {
  const seller = { ...PERSON, verification: VERIFICATION };
  const provider = await factories.createVerifiedProvider(context, seller);
  const room = await factories.createRoom(context, { provider });
  const { buyer } = await factories.createRoomOrder(context, { room });
  await factories.openDirectChat(context, { user: buyer, room });

  expect(JSON.stringify(await exportPage(buyer))).not.toMatch(PERSONAL_DATA_PATTERN);
});

test('continues after 100 documents without a gap or a repeat', async () => {
  const user = await factories.createUser(context);
  const batch = context.db.batch();
  for (let index = 0; index < 60; index += 1) {
    batch.set(context.db.doc(`savedCourses/saved-${index}`), { userId: user.id });
    batch.set(context.db.doc(`messages/message-${index}`), { senderId: user.id });
  }
  await batch.commit();

  const firstPage = await exportPage(user);
  const lastPage = await exportPage(user, firstPage.nextCursor);

  const messages = [...firstPage.sections.messages, ...lastPage.sections.messages];
  expect(Object.values(firstPage.sections).flat()).toHaveLength(100);
  expect(messages).toHaveLength(60);
  expect(new Set(messages.map(({ id }) => id)).size).toBe(60);
  expect(lastPage.nextCursor).toBeNull();
});
