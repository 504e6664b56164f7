// A PNG of 8 x 6 pixels in one colour.
const SAMPLE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWM42RWFFTEMpAQAp49QcafKfbgAAAAASUVORK5CYII=';
const SAMPLE_PHOTO = { uri: `data:image/png;base64,${SAMPLE_BASE64}`, base64: SAMPLE_BASE64 };

export function createFakePhotoPicker() {
  let photos = [SAMPLE_PHOTO];
  return {
    pickPhotos: async ({ limit = 1 } = {}) => photos.slice(0, limit),
    setPhotos(newPhotos) {
      photos = newPhotos;
    },
  };
}
