import sharp from 'sharp';

import {
  createRoom,
  createVerifiedProvider,
  editRoom,
  runDueJobs,
  uploadPhoto,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { HOUR_MS } from './roomFixtures.js';

const JPEG = await sharp({ create: { width: 90, height: 60, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

let context;
let room;

beforeEach(async () => {
  context = createTestContext();
  const provider = await createVerifiedProvider(context);
  const photo = await uploadPhoto(context, provider, JPEG.toString('base64'));
  room = await createRoom(context, { provider, photoIds: [photo.id] });
  // The upload's own cleanup job runs after 30 days, and finds the photo in use.
  context.clock.advance(31 * 24 * HOUR_MS);
  await runDueJobs(context);
});

test('deletes the files of a photo that is removed from a room', async () => {
  await editRoom(context, room, { photoIds: [] });
  await runDueJobs(context);

  expect(await listDocuments(context, 'files')).toEqual([]);
});

test('keeps a removed photo that another room still uses', async () => {
  await createRoom(context, { studio: room.studio, photoIds: room.photos });

  await editRoom(context, room, { photoIds: [] });
  await runDueJobs(context);

  expect(await listDocuments(context, 'photos')).toHaveLength(1);
});
