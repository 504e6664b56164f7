import { deletePhoto } from './deletePhoto.js';

async function isPhotoInUse({ db }, photoId) {
  const queries = [
    db.collection('courses').where('photos', 'array-contains', photoId),
    db.collection('rooms').where('photos', 'array-contains', photoId),
    db.collection('users').where('photoId', '==', photoId),
  ];
  const results = await Promise.all(queries.map((query) => query.limit(1).get()));
  return results.some(({ empty }) => !empty);
}

/** A duplicated course shares the photos of its original, and keeps them. */
export async function deleteUnusedPhotos(context, { photoIds }) {
  for (const photoId of photoIds) {
    if (!(await isPhotoInUse(context, photoId))) await deletePhoto(context, photoId);
  }
}
