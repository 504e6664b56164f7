import { getPhotoFilePath, getPhotoPath, PHOTO_SIZES } from './photoPaths.js';

/** Deletes a photo and its files. Idempotent; the caller checks ownership. */
export async function deletePhoto({ db }, photoId) {
  const batch = db.batch();
  batch.delete(db.doc(getPhotoPath(photoId)));
  for (const size of Object.keys(PHOTO_SIZES)) {
    batch.delete(db.doc(getPhotoFilePath(photoId, size)));
  }
  await batch.commit();
}
