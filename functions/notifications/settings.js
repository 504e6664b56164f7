import { runTransaction } from '../firestore/transactions.js';

/** `changes` holds the topics to change; the others keep their value. */
export async function saveNotificationPreferences({ db, userId }, changes) {
  if (Object.keys(changes).length === 0) return;
  await db.doc(`users/${userId}`).set({ notificationPreferences: changes }, { merge: true });
}

/** A token identifies a device, so it is removed from the account that used the device before. */
export async function savePushToken(context, { pushToken }) {
  await runTransaction(context, async (transaction) => {
    const previousUsers = await transaction.query(
      context.db.collection('users').where('pushToken', '==', pushToken),
    );
    for (const { id } of previousUsers) transaction.update(`users/${id}`, { pushToken: null });
    transaction.update(`users/${context.userId}`, { pushToken });
  });
}
