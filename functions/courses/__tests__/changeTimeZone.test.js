import {
  callOperation,
  createPublishedCourse,
  editCourse,
  listSessions,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

const LISBON_VENUE = {
  name: '',
  street: 'Rua Augusta 1',
  postcode: '1100-048',
  city: 'Lisboa',
  pin: { lat: 38.71, lng: -9.137 },
};
// 00:30 in Berlin is still the previous date in Lisbon.
const SCHEDULE = {
  startDate: '2027-03-04',
  endDate: '2027-03-05',
  weekdays: [4, 5],
  startTime: '00:30',
};

let context;

beforeEach(() => {
  context = createTestContext();
});

test('keeps the local date and time of each session', async () => {
  const course = await createPublishedCourse(context, { schedule: SCHEDULE });

  await editCourse(context, course, { venue: LISBON_VENUE });

  expect(await listSessions(context, course)).toMatchObject([
    { id: course.sessions[0].id, start: new Date('2027-03-04T00:30:00Z') },
    { id: course.sessions[1].id, start: new Date('2027-03-05T00:30:00Z') },
  ]);
});

test('does not recreate a cancelled date', async () => {
  const course = await createPublishedCourse(context, { schedule: SCHEDULE });
  await callOperation(context, course.leader, 'cancelSession', {
    sessionId: course.sessions[1].id,
  });

  await editCourse(context, course, { venue: LISBON_VENUE });

  expect(await listDocuments(context, 'sessions', { status: 'scheduled' })).toMatchObject([
    { start: new Date('2027-03-04T00:30:00Z') },
  ]);
});
