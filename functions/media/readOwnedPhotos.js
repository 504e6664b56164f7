import { OperationError } from '../../src/domain/errors.js';
import { getPhotoPath } from './photoPaths.js';

/** Returns `{ [photoId]: placeholder }`. Throws unless `context.userId` owns every photo. */
export async function readOwnedPhotos({ db, userId }, photoIds) {
  if (photoIds.length === 0) return {};
  const snapshots = await db.getAll(...photoIds.map((photoId) => db.doc(getPhotoPath(photoId))));
  const rejectedSnapshot = snapshots.find(
    (snapshot) => !snapshot.exists || snapshot.get('ownerId') !== userId,
  );
  if (rejectedSnapshot) {
    throw new OperationError(
      'photo-not-found',
      `photoId ${rejectedSnapshot.id} does not exist or is not owned by userId ${userId}`,
    );
  }
  return Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.id, snapshot.get('placeholder')]),
  );
}
