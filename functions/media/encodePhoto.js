import { encode as encodeBlurhash } from 'blurhash';

import { OperationError } from '../../src/domain/errors.js';
import { MAX_PHOTO_PIXELS } from '../../src/domain/limits.js';
import { PHOTO_SIZES } from './photoPaths.js';

// A Firestore document holds at most 1 MiB.
const MAX_FILE_BYTES = 900_000;
const WEBP_QUALITIES = [80, 60, 40, 20];
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const PLACEHOLDER_EDGE_PIXELS = 32;

/** Returns `{ files: { small, large }, placeholder }`: upright WebP buffers without metadata. */
export async function encodePhoto(inputBuffer) {
  const { default: sharp } = await import('sharp');
  const { data, info } = await decodePhoto(sharp, inputBuffer);
  const createImage = (edgePixels) =>
    sharp(data, {
      raw: { width: info.width, height: info.height, channels: info.channels },
    }).resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
  const [small, large, placeholder] = await Promise.all([
    encodeWebp(createImage(PHOTO_SIZES.small)),
    encodeWebp(createImage(PHOTO_SIZES.large)),
    encodePlaceholder(createImage(PLACEHOLDER_EDGE_PIXELS)),
  ]);
  return { files: { small, large }, placeholder };
}

function rejectAsUnreadable(error) {
  throw new OperationError('photo-unreadable', `photo cannot be decoded: ${error.message}`);
}

/** Decodes once, to raw sRGB pixels of the large size. Raw pixels carry no metadata. */
async function decodePhoto(sharp, inputBuffer) {
  // metadata() reads only the header, so it is safe without a pixel limit.
  const { format, width, height } = await sharp(inputBuffer, { limitInputPixels: false })
    .metadata()
    .catch(rejectAsUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new OperationError('photo-unreadable', `format ${format} is not supported`);
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new OperationError(
      'photo-too-many-pixels',
      `photo of ${width} x ${height} pixels exceeds MAX_PHOTO_PIXELS ${MAX_PHOTO_PIXELS}`,
      { limit: MAX_PHOTO_PIXELS / 1_000_000 },
    );
  }
  return sharp(inputBuffer, { failOn: 'error' })
    .autoOrient()
    .resize(PHOTO_SIZES.large, PHOTO_SIZES.large, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectAsUnreadable);
}

async function encodeWebp(image) {
  for (const quality of WEBP_QUALITIES) {
    const buffer = await image.clone().webp({ quality }).toBuffer();
    if (buffer.length <= MAX_FILE_BYTES) return buffer;
  }
  throw new OperationError(
    'photo-too-detailed',
    `WebP output exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES} at the lowest quality`,
  );
}

async function encodePlaceholder(image) {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return encodeBlurhash(new Uint8ClampedArray(data), info.width, info.height, 4, 3);
}
