import { enqueueJob } from '../jobs/enqueueJob.js';

/** Queues the deletion of those `previousPhotoIds` that an edit has removed from `photoIds`. */
export function enqueueRemovedPhotoDeletion(context, transaction, { previousPhotoIds, photoIds }) {
  const removedIds = previousPhotoIds.filter((photoId) => !photoIds.includes(photoId));
  if (removedIds.length === 0) return;
  enqueueJob(context, transaction, 'deleteUnusedPhotos', { photoIds: removedIds });
}
