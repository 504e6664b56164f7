import * as factories from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

let context;
let photo;

beforeEach(async () => {
  context = createTestContext();
  const provider = await factories.createVerifiedProvider(context);
  photo = await factories.uploadPlainPhoto(context, provider);
  const room = await factories.createRoom(context, { provider, photoIds: [photo.id] });
  const reporter = await factories.createUser(context);
  await factories.createReport(context, { reporter, targetType: 'room', target: room });
  await factories.editRoom(context, room, { photoIds: [] });
  await factories.runDueJobs(context);
});

test('keeps a removed photo while its report is open', async () => {
  expect(await listDocuments(context, 'photos')).toMatchObject([{ id: photo.id }]);
});

test('deletes a removed photo once its report is resolved', async () => {
  const [{ id: reportId }] = await listDocuments(context, 'reports');
  const resolution = { reportId, shouldRemove: false, reason: 'The photo is gone.' };

  await factories.callOperation(
    context,
    await factories.createAdmin(context),
    'resolveReport',
    resolution,
  );
  await factories.runDueJobs(context);

  expect(await listDocuments(context, 'photos')).toEqual([]);
});
