import { idSchema } from '../../src/domain/fields.js';
import { getPhotoFilePath, PHOTO_SIZES } from './photoPaths.js';

const ONE_YEAR_SECONDS = 365 * 24 * 60 * 60;

/** Serves `GET …/{photoId}/{small|large}`. The content of a photoId never changes. */
export async function getPhoto({ db }, request, response) {
  response.set('Access-Control-Allow-Origin', '*');
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').status(405).end();
    return;
  }

  const [photoId, size] = request.path.split('/').slice(-2);
  const isValidPath = idSchema.safeParse(photoId).success && Object.hasOwn(PHOTO_SIZES, size);
  const file = isValidPath && (await db.doc(getPhotoFilePath(photoId, size)).get()).data();
  // `files` also holds private documents, which this public endpoint must not serve.
  if (!file || file.contentType !== 'image/webp') {
    response.set('Cache-Control', 'no-store').status(404).end();
    return;
  }

  response
    .set('Content-Type', file.contentType)
    .set('Cache-Control', `public, max-age=${ONE_YEAR_SECONDS}, immutable`)
    .set('X-Content-Type-Options', 'nosniff')
    .send(file.data);
}
