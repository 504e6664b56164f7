import { readDocument, readQuery } from '../firestore/documents.js';
import { deletePhoto } from './deletePhoto.js';
import { getPhotoPath } from './photoPaths.js';

async function isPhotoInUse({ db }, photoId) {
  const queries = [
    db.collection('courses').where('photos', 'array-contains', photoId),
    db.collection('rooms').where('photos', 'array-contains', photoId),
    db.collection('users').where('photoId', '==', photoId),
  ];
  const results = await Promise.all(queries.map((query) => query.limit(1).get()));
  return results.some(({ empty }) => !empty);
}

async function isPhotoReported({ db }, { id, ownerId }) {
  const reports = await readQuery(
    db.collection('reports').where('authorId', '==', ownerId).where('status', '==', 'open'),
  );
  return reports.some(({ snapshot }) => snapshot.photos.includes(id));
}

/** A duplicated course shares the photos of its original, and an open report keeps its evidence. */
export async function deleteUnusedPhotos(context, { photoIds }) {
  for (const photoId of photoIds) {
    const photo = await readDocument(context, getPhotoPath(photoId));
    if (!photo || (await isPhotoInUse(context, photoId))) continue;
    if (!(await isPhotoReported(context, photo))) await deletePhoto(context, photoId);
  }
}
