import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import { OperationError } from '../../src/domain/errors.js';
import { MAX_PHOTO_BYTES } from '../../src/domain/limits.js';
import { runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { consumeHourlyLimit } from '../rateLimit.js';
import { encodePhoto } from './encodePhoto.js';
import { getPhotoFilePath, getPhotoPath } from './photoPaths.js';

// Until a course is saved, only the draft on the phone refers to its photos.
const UNUSED_PHOTO_DAYS = 30;

async function uploadPhoto(context, { base64 }) {
  const inputBuffer = decodeBase64(base64);
  await consumeHourlyLimit(context, 'uploads');
  const { files, placeholder } = await encodePhoto(inputBuffer);

  const { db, clock, userId: ownerId } = context;
  const { id } = db.collection('photos').doc();
  await runTransaction(context, (transaction) => {
    transaction.set(getPhotoPath(id), { ownerId, placeholder, createdAt: clock.now() });
    for (const [size, data] of Object.entries(files)) {
      transaction.set(getPhotoFilePath(id, size), { ownerId, contentType: 'image/webp', data });
    }
    const runAt = addHours(clock.now(), UNUSED_PHOTO_DAYS * 24);
    enqueueJob(context, transaction, 'deleteUnusedPhotos', { photoIds: [id] }, runAt);
  });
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
