import sharp from 'sharp';

import {
  callOperation,
  createDraftCourse,
  createVerifiedLeader,
  editCourse,
  runDueJobs,
  uploadPhoto,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { HOUR_MS } from '../../../test/support/durations.js';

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

test('deletes the photos of a deleted draft', async () => {
  await callOperation(context, course.leader, 'deleteDraft', { courseId: course.id });
  await runDueJobs(context);

  expect(await listDocuments(context, 'photos')).toEqual([]);
});

test('deletes only the upload that no course uses after 30 days', async () => {
  await uploadPhoto(context, course.leader, JPEG.toString('base64'));

  context.clock.advance(30 * 24 * HOUR_MS);
  await runDueJobs(context);

  expect(await listDocuments(context, 'photos')).toMatchObject([{ id: photo.id }]);
});
