import sharp from 'sharp';

import { createResponseRecorder } from '../../../test/support/createResponseRecorder.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { getRateLimitPath } from '../../rateLimit.js';
import { runOperation } from '../../runOperation.js';
import { deletePhoto } from '../deletePhoto.js';
import { getPhoto } from '../getPhoto.js';
import { readOwnedPhotos } from '../readOwnedPhotos.js';
import { uploadPhotoOperation } from '../uploadPhoto.js';

const JPEG = await sharp({ create: { width: 90, height: 60, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

let context;

beforeEach(() => {
  context = { ...createTestContext(), userId: 'anna' };
});

function uploadPhoto({ buffer = JPEG, caller = { uid: 'anna' } } = {}) {
  const input = { base64: buffer.toString('base64') };
  return runOperation(context, uploadPhotoOperation, { input, caller });
}

async function requestPhoto(path, method = 'GET') {
  const { response, result } = createResponseRecorder();
  await getPhoto(context, { method, path }, response);
  return result;
}

describe('uploadPhoto', () => {
  test('stores the photo for an account without a profile', async () => {
    const { id, placeholder } = await uploadPhoto();
    expect(await readDocument(context, `photos/${id}`)).toEqual({
      id,
      ownerId: 'anna',
      placeholder,
      createdAt: new Date('2027-03-01T11:00:00Z'),
    });
  });

  test('rejects a guest', async () => {
    await expect(uploadPhoto({ caller: null })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('rejects more than 5 MB and names the limit', async () => {
    await expect(uploadPhoto({ buffer: Buffer.alloc(5_000_001) })).rejects.toMatchObject({
      code: 'photo-too-large',
      details: { limit: 5 },
    });
  });

  test.each([
    ['corrupt', JPEG.subarray(0, 100)],
    ['empty', Buffer.alloc(0)],
  ])('stores nothing of %s input', async (description, buffer) => {
    await expect(uploadPhoto({ buffer })).rejects.toMatchObject({ code: 'photo-unreadable' });
    expect(await listDocuments(context, 'files')).toEqual([]);
  });

  test('rejects the 101st upload of an hour', async () => {
    const counter = { userId: 'anna', count: 99, resetsAt: new Date('2027-03-01T11:30:00Z') };
    await context.db.doc(getRateLimitPath(context, 'uploads')).set(counter);
    await uploadPhoto();
    await expect(uploadPhoto()).rejects.toMatchObject({ code: 'rate-limited' });
  });
});

describe('readOwnedPhotos', () => {
  test('returns the placeholders by photo id', async () => {
    const { id, placeholder } = await uploadPhoto();
    expect(await readOwnedPhotos(context, [id])).toEqual({ [id]: placeholder });
  });

  test('accepts an empty list', async () => {
    expect(await readOwnedPhotos(context, [])).toEqual({});
  });

  test('rejects the photo of another user', async () => {
    const { id } = await uploadPhoto({ caller: { uid: 'ben' } });
    await expect(readOwnedPhotos(context, [id])).rejects.toMatchObject({ code: 'photo-not-found' });
  });

  test('rejects an unknown photo id', async () => {
    await expect(readOwnedPhotos(context, ['unknown'])).rejects.toMatchObject({
      code: 'photo-not-found',
    });
  });
});

describe('deletePhoto', () => {
  test('deletes the photo with its files', async () => {
    const { id } = await uploadPhoto();
    await deletePhoto(context, id);
    expect(await listDocuments(context, 'photos')).toEqual([]);
    expect(await listDocuments(context, 'files')).toEqual([]);
  });
});

describe('getPhoto', () => {
  test.each(['small', 'large'])('serves the %s size as WebP', async (size) => {
    const { id } = await uploadPhoto();
    const { body } = await requestPhoto(`/${id}/${size}`);
    expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 90 });
  });

  test('allows immutable caching from any origin', async () => {
    const { id } = await uploadPhoto();
    expect((await requestPhoto(`/${id}/small`)).headers).toMatchObject({
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Content-Type': 'image/webp',
    });
  });

  test.each(['/unknown/small', '/unknown/huge', '/small', '/'])(
    'responds to %s with an uncached 404',
    async (path) => {
      expect(await requestPhoto(path)).toMatchObject({
        statusCode: 404,
        headers: { 'Cache-Control': 'no-store' },
      });
    },
  );

  test('does not serve a file that is not a photo', async () => {
    await context.db.doc('files/invoice_large').set({ contentType: 'application/pdf', data: JPEG });
    expect(await requestPhoto('/invoice/large')).toMatchObject({ statusCode: 404 });
  });

  test('rejects a POST request', async () => {
    expect(await requestPhoto('/unknown/small', 'POST')).toMatchObject({ statusCode: 405 });
  });
});
