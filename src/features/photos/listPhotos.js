/** Converts the photos of a course or room document to the value of a PhotoListField. */
export function listPhotos({ photos, photoPlaceholders }) {
  return photos.map((id) => ({ id, placeholder: photoPlaceholders[id] ?? null }));
}
