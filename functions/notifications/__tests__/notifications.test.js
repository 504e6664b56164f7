import { randomUUID } from 'node:crypto';

import { callOperation, createUser, listPushMessages } from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { deliverNotifications } from '../deliverNotifications.js';
import { markAllNotificationsRead } from '../markRead.js';

const PARAMS = { title: 'Raku firing', leaderName: 'Mara Keller', amountCents: 2000, count: 1 };

let context;
let user;

beforeEach(async () => {
  context = createTestContext();
  user = await createUser(context);
});

async function notifyUser(recipient, type = 'new-course') {
  const notification = { id: randomUUID(), userId: recipient.id, type, params: PARAMS, path: '/' };
  await deliverNotifications(context, [notification]);
  return notification;
}

function savePreferences(preferences) {
  return callOperation(context, user, 'saveNotificationPreferences', preferences);
}

function listUnread() {
  return listDocuments(context, 'notifications', { isRead: false });
}

describe('preferences', () => {
  test.each([
    ['newCourses', 'new-course'],
    ['messages', 'broadcast'],
  ])('%s false stores a %s notification without a push', async (topic, type) => {
    await savePreferences({ [topic]: false });

    await notifyUser(user, type);

    expect(await listPushMessages(context, user)).toEqual([]);
    expect(await listUnread()).toHaveLength(1);
  });

  test.each(['ticket-order-paid', 'refund-succeeded'])('never suppress %s', async (type) => {
    await savePreferences({ newCourses: false, messages: false, reminders: false });

    await notifyUser(user, type);

    expect(await listPushMessages(context, user)).toHaveLength(1);
  });

  test('saving one topic keeps the others', async () => {
    await savePreferences({ newCourses: false });

    await savePreferences({ reminders: false });

    const { notificationPreferences } = await readDocument(context, `users/${user.id}`);
    expect(notificationPreferences).toEqual({ newCourses: false, reminders: false });
  });
});

describe('marking as read', () => {
  test('marks one notification', async () => {
    const readNotification = await notifyUser(user);
    const otherNotification = await notifyUser(user);

    await callOperation(context, user, 'markNotificationRead', {
      notificationId: readNotification.id,
    });

    expect(await listUnread()).toMatchObject([{ id: otherNotification.id }]);
  });

  test("rejects another user's notification", async () => {
    const { id } = await notifyUser(await createUser(context));

    const result = callOperation(context, user, 'markNotificationRead', { notificationId: id });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("marks all of the caller's notifications across pages", async () => {
    await Promise.all([1, 2, 3, 4, 5].map(() => notifyUser(user)));
    const otherNotification = await notifyUser(await createUser(context));

    await markAllNotificationsRead({ ...context, userId: user.id }, { pageSize: 2 });

    expect(await listUnread()).toMatchObject([{ id: otherNotification.id }]);
  });
});

test('concurrent deliveries of one id leave one pushed notification and no retry job', async () => {
  const notification = { id: 'n1', userId: user.id, type: 'new-course', params: PARAMS, path: '/' };

  await Promise.all([1, 2, 3].map(() => deliverNotifications(context, [notification])));

  expect(await listDocuments(context, 'notifications')).toMatchObject([{ isPushed: true }]);
  expect(await listDocuments(context, 'jobs')).toEqual([]);
});

test('a pushToken moves to the account that last used the device', async () => {
  const nextUser = await createUser(context);
  await callOperation(context, user, 'savePushToken', { pushToken: 'device-1' });

  await callOperation(context, nextUser, 'savePushToken', { pushToken: 'device-1' });

  const owners = await listDocuments(context, 'users', { pushToken: 'device-1' });
  expect(owners).toMatchObject([{ id: nextUser.id }]);
});

describe('removePushToken by a signed-out device', () => {
  async function readPushToken() {
    return (await readDocument(context, `users/${user.id}`)).pushToken;
  }

  beforeEach(() => callOperation(context, user, 'savePushToken', { pushToken: 'device-1' }));

  test('clears the token of that device', async () => {
    await callOperation(context, null, 'removePushToken', { pushToken: 'device-1' });

    expect(await readPushToken()).toBeNull();
  });

  test('keeps the token of another device', async () => {
    await callOperation(context, null, 'removePushToken', { pushToken: 'device-2' });

    expect(await readPushToken()).toBe('device-1');
  });
});
