import { assertNotDeleted, getAccountDeletionPath } from '../../src/domain/accountDeletion.js';
import { SELLER_ROLES } from '../../src/domain/profile.js';
import { runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueueRemovedPhotoDeletion } from '../media/enqueueRemovedPhotoDeletion.js';
import { readOwnedPhotos } from '../media/readOwnedPhotos.js';

function createUserDefaults({ clock }) {
  return {
    roles: [],
    verificationStatus: 'none',
    verificationReason: null,
    paymentAccountId: null,
    pushToken: null,
    createdAt: clock.now(),
  };
}

const PUBLIC_PROFILE_DEFAULTS = { isVerified: false, vatPercent: 0 };

export async function saveProfile(context, { displayName, city, photoId, roles, language }) {
  const { userId, token, config } = context;
  if (photoId) await readOwnedPhotos(context, [photoId]);
  const publicFields = {
    displayName,
    city,
    photoId,
    photoUrl: photoId && `${config.functionsUrl}/getPhoto/${photoId}/small`,
  };

  await runTransaction(context, async (transaction) => {
    const [storedUser, publicProfile] = await transaction.getAll([
      `users/${userId}`,
      `publicProfiles/${userId}`,
    ]);
    if (!storedUser) assertNotDeleted(await transaction.get(getAccountDeletionPath(userId)));
    const user = storedUser ?? createUserDefaults(context);
    const operatorGrantedRoles = user.roles.filter((role) => !SELLER_ROLES.includes(role));
    transaction.set(`users/${userId}`, {
      ...user,
      ...publicFields,
      language,
      roles: [...new Set([...roles, ...operatorGrantedRoles])],
      email: token.email?.toLowerCase() ?? null,
      appleSub: token.firebase?.identities['apple.com']?.[0] ?? null,
    });
    transaction.set(`publicProfiles/${userId}`, {
      ...(publicProfile ?? PUBLIC_PROFILE_DEFAULTS),
      ...publicFields,
    });
    if (storedUser && (storedUser.displayName !== displayName || storedUser.photoId !== photoId)) {
      enqueueJob(context, transaction, 'refreshDirectChatHeaders', { peerId: userId });
    }
    enqueueRemovedPhotoDeletion(context, transaction, {
      previousPhotoIds: user.photoId ? [user.photoId] : [],
      photoIds: [photoId],
    });
  });
}
