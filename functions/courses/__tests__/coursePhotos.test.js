import sharp from 'sharp';

import {
  createDraftCourse,
  createVerifiedLeader,
  editCourse,
  runDueJobs,
  uploadPhoto,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

const JPEG = await sharp({ create: { width: 90, height: 60, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

let context;
let photo;
let course;

beforeEach(async () => {
  context = createTestContext();
  const leader = await createVerifiedLeader(context);
  photo = await uploadPhoto(context, leader, JPEG.toString('base64'));
  course = await createDraftCourse(context, { leader, photoIds: [photo.id] });
});

test('deletes a photo that is removed from its course', async () => {
  await editCourse(context, course, { photoIds: [] });
  await runDueJobs(context);

  expect(await listDocuments(context, 'photos')).toEqual([]);
});

test('keeps a removed photo that a duplicate still uses', async () => {
  await createDraftCourse(context, { leader: course.leader, photoIds: [photo.id] });

  await editCourse(context, course, { photoIds: [] });
  await runDueJobs(context);

  expect(await listDocuments(context, 'photos')).toMatchObject([{ id: photo.id }]);
});
