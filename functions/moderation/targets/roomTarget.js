import { enqueueJob } from '../../jobs/enqueueJob.js';

function createSnapshot(context, { active, title, houseRules, photos }) {
  return active ? { title, text: houseRules, photos, stars: null } : null;
}

/** Confirmed bookings stay valid. */
function removeContent(context, transaction, room) {
  transaction.update(`rooms/${room.id}`, {
    isRemoved: true,
    active: false,
    photos: [],
    photoPlaceholders: {},
  });
  enqueueJob(context, transaction, 'deleteUnusedPhotos', { photoIds: room.photos });
}

export const roomTarget = {
  collectionName: 'rooms',
  authorField: 'ownerId',
  createSnapshot,
  getAppPath: () => '/my-rooms',
  removeContent,
};
