/** Maximum edge length in pixels of each stored size. */
export const PHOTO_SIZES = { small: 720, large: 1600 };

export function getPhotoPath(photoId) {
  return `photos/${photoId}`;
}

export function getPhotoFilePath(photoId, size) {
  return `files/${photoId}_${size}`;
}
