import { runTransaction } from '../firestore/transactions.js';

/** `changes` holds the topics to change; the others keep their value. */
export async function saveNotificationPreferences({ db, userId }, changes) {
  if (Object.keys(changes).length === 0) return;
  await db.doc(`users/${userId}`).set({ notificationPreferences: changes }, { merge: true });
}

async function clearPushToken({ db }, transaction, pushToken) {
  const users = await transaction.query(db.collection('users').where('pushToken', '==', pushToken));
  for (const { id } of users) transaction.update(`users/${id}`, { pushToken: null });
}

/** A token identifies a device, so it is removed from the account that used the device before. */
export async function savePushToken(context, { pushToken }) {
  await runTransaction(context, async (transaction) => {
    await clearPushToken(context, transaction, pushToken);
    transaction.update(`users/${context.userId}`, { pushToken });
  });
}

/** Needs no account, because a device that signed out while offline can call it only as a guest. */
export async function removePushToken(context, { pushToken }) {
  await runTransaction(context, (transaction) => clearPushToken(context, transaction, pushToken));
}
