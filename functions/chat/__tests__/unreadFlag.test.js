import { FieldValue } from 'firebase-admin/firestore';

import {
  createPaidOrder,
  createPublishedCourse,
  runDueJobs,
  sendMessage,
  storeMessage,
} from '../../../dev/factories/index.js';
import { createTestContext } from '../../../test/support/createTestContext.js';
import { backfillUnreadFlags } from '../backfillUnreadFlags.js';
import { handleMessageCreated } from '../distributeMessage.js';

let context;
let buyer;
let buyerEntry;
let fromLeader;

async function readUnreadFlag() {
  return (await buyerEntry.get()).get('isUnread');
}

beforeEach(async () => {
  context = createTestContext();
  const course = await createPublishedCourse(context);
  ({ buyer } = await createPaidOrder(context, { course }));
  await runDueJobs(context);
  context.clock.advance(1000);
  buyerEntry = context.db.doc(`inboxEntries/${buyer.id}_${course.id}`);
  fromLeader = { conversationId: course.id, sender: course.leader };
});

describe('isUnread', () => {
  test("is true after another member's message", async () => {
    await sendMessage(context, fromLeader);

    expect(await readUnreadFlag()).toBe(true);
  });

  test("is false after the member's own reply", async () => {
    await sendMessage(context, fromLeader);
    context.clock.advance(1000);

    await sendMessage(context, { ...fromLeader, sender: buyer });

    expect(await readUnreadFlag()).toBe(false);
  });

  test('is false for a message that was read before its trigger ran', async () => {
    const message = await storeMessage(context, fromLeader);
    await buyerEntry.update({ lastReadAt: message.sentAt });

    await handleMessageCreated(context, { messageId: message.id });

    expect(await readUnreadFlag()).toBe(false);
  });
});

describe('backfillUnreadFlags', () => {
  test('flags an unread entry that lacks the field', async () => {
    await sendMessage(context, fromLeader);
    await buyerEntry.update({ isUnread: FieldValue.delete() });

    await backfillUnreadFlags(context, {});

    expect(await readUnreadFlag()).toBe(true);
  });

  test('does not flag an entry without a message', async () => {
    await backfillUnreadFlags(context, {});

    expect(await readUnreadFlag()).toBeUndefined();
  });
});
