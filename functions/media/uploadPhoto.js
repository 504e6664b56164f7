import { z } from 'zod';

import { OperationError } from '../../src/domain/errors.js';
import { MAX_PHOTO_BYTES } from '../../src/domain/limits.js';
import { consumeHourlyLimit } from '../rateLimit.js';
import { encodePhoto } from './encodePhoto.js';
import { getPhotoFilePath, getPhotoPath } from './photoPaths.js';

async function uploadPhoto(context, { base64 }) {
  const inputBuffer = decodeBase64(base64);
  await consumeHourlyLimit(context, 'uploads');
  const { files, placeholder } = await encodePhoto(inputBuffer);

  const { db, clock, userId: ownerId } = context;
  const { id } = db.collection('photos').doc();
  const batch = db.batch();
  batch.create(db.doc(getPhotoPath(id)), { ownerId, placeholder, createdAt: clock.now() });
  for (const [size, data] of Object.entries(files)) {
    batch.create(db.doc(getPhotoFilePath(id, size)), { ownerId, contentType: 'image/webp', data });
  }
  await batch.commit();
  return { id, placeholder };
}

function decodeBase64(base64) {
  const buffer = Buffer.from(base64, 'base64');
  if (buffer.length === 0) throw new OperationError('photo-unreadable', 'base64 has no content');
  if (buffer.length > MAX_PHOTO_BYTES) {
    throw new OperationError(
      'photo-too-large',
      `photo of ${buffer.length} bytes exceeds MAX_PHOTO_BYTES ${MAX_PHOTO_BYTES}`,
      { limit: MAX_PHOTO_BYTES / 1_000_000 },
    );
  }
  return buffer;
}

export const uploadPhotoOperation = {
  inputSchema: z.object({ base64: z.string({ error: 'photo-unreadable' }) }),
  access: 'account',
  handler: uploadPhoto,
};
