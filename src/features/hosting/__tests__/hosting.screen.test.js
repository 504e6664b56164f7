import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import { countFirestoreReads } from '../../../../test/support/screen/countFirestoreReads.js';
import { pickDate, saveCourse } from '../../../../test/support/screen/editorSteps.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';

const PHONE_VIEWPORT = { x: 0, y: 0, width: 390, height: 750 };

beforeAll(() => {
  // The default test viewport is 30 rows tall, and would load the next page too.
  const layout = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
  jest.spyOn(layout, 'measureParentSize').mockReturnValue(PHONE_VIEWPORT);
  jest.spyOn(layout, 'measureFirstChildLayout').mockReturnValue(PHONE_VIEWPORT);
});

function openCourse(course) {
  return renderApp({ path: `/my-courses/${course.id}`, user: course.leader });
}

test('opens the scanner of the next session after an offline restart', async () => {
  const course = await backend.createPublishedCourse();
  const app = await renderApp({ path: '/hosting', user: course.leader });
  await screen.findByRole('button', { name: 'Scan tickets' });
  await app.restart({ path: '/hosting', isOnline: false });

  await pressButton('Scan tickets');

  expect(screen).toHavePathname(`/scanner/${course.sessions[0].id}`);
});

test('shows a provider no course links', async () => {
  await renderApp({ path: '/hosting', user: await backend.createVerifiedProvider() });

  await screen.findByRole('button', { name: /^My rooms/ });

  expect(screen.queryByRole('button', { name: /^My courses/ })).not.toBeOnTheScreen();
});

test('shows the seats and the waitlist of the next date in My courses', async () => {
  const course = await backend.createPublishedCourse({ capacity: 2 });
  await backend.createPaidOrder({ course, quantity: 2 });
  await backend.callOperation(await backend.createUser(), 'joinWaitlist', {
    sessionId: course.sessions[0].id,
    quantity: 2,
  });

  await renderApp({ path: '/my-courses', user: course.leader });

  expect(await screen.findByText(/2 of 2 booked · 1 waiting for 2 spots/)).toBeOnTheScreen();
});

test('opens My courses with at most 60 reads for 30 courses with 120 sessions', async () => {
  const leader = await backend.createVerifiedLeader();
  for (let index = 0; index < 30; index += 1) {
    await backend.createPublishedCourse({ leader, schedule: { weekCount: 4 } });
  }
  // Each course has a chat, which the launch must not read.
  await waitUntil(async () => (await backend.listDocuments('inboxEntries')).length === 30);

  const readCount = await countFirestoreReads(async () => {
    await renderApp({ path: '/my-courses', user: leader });
    const countRows = (text) => screen.queryAllByText(text).length;
    await screen.findAllByText('Published');
    await waitUntil(() => countRows(/0 of 10 booked/) === countRows('Published'));
  });

  expect(readCount).toBeGreaterThanOrEqual(20);
  expect(readCount).toBeLessThanOrEqual(60);
});

test('opens the attendees of a past session', async () => {
  const course = await backend.createPublishedCourse();
  const [{ id: sessionId }] = course.sessions;
  await backend.updateDocument(`sessions/${sessionId}`, {
    start: new Date('2025-01-06T17:30:00Z'),
    end: new Date('2025-01-06T19:00:00Z'),
    status: 'done',
  });
  await openCourse(course);

  await userEvent.press(await screen.findByRole('tab', { name: 'Past' }));
  await pressButton(/^Mon 6 Jan · 18:30–20:00/);

  expect(screen).toHavePathname(`/attendees/${sessionId}`);
});

test('extends a series from the course options', async () => {
  const course = await backend.createPublishedCourse({
    schedule: { startDate: '2035-03-06', weekCount: 2 },
  });
  const app = await openCourse(course);
  await pressButton('Course options');
  await pressButton('Extend with more dates');
  await pickDate(app, 'Last date', '2035-03-20');
  await pressButton('Review course');

  await saveCourse('Save changes');

  expect(await screen.findByRole('button', { name: /^Tue 20 Mar.* · 18:30/ })).toBeOnTheScreen();
});

test('marks a cancelled date when the series is extended', async () => {
  const course = await backend.createPublishedCourse({
    schedule: { startDate: '2035-03-06', weekCount: 2 },
  });
  await backend.callOperation(course.leader, 'cancelSession', { sessionId: course.sessions[1].id });
  await openCourse(course);
  await pressButton('Course options');

  await pressButton('Extend with more dates');

  expect(
    await screen.findByRole('checkbox', { name: /13 March/, checked: false, disabled: true }),
  ).toBeOnTheScreen();
});

test('leaves a cancelled date out of the count in the review', async () => {
  const course = await backend.createPublishedCourse({ schedule: { weekCount: 3 } });
  await backend.callOperation(course.leader, 'cancelSession', { sessionId: course.sessions[1].id });
  await openCourse(course);

  await pressButton('Edit');

  expect(await screen.findByText(/^2 dates · /)).toBeOnTheScreen();
});

test('opens a duplicate with the title of its course', async () => {
  await openCourse(await backend.createPublishedCourse({ title: 'Raku firing' }));
  await pressButton('Course options');

  await pressButton('Duplicate');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Raku firing');
});

test('opens the course as participants see it', async () => {
  const course = await backend.createPublishedCourse({ description: 'Fire your own bowl.' });
  await openCourse(course);
  await pressButton('Course options');

  await pressButton('View as participant');

  expect(await screen.findByText('Fire your own bowl.')).toBeOnTheScreen();
});

test('opens the group chat of the course', async () => {
  const course = await backend.createPublishedCourse();
  await waitUntil(async () => (await backend.listDocuments('inboxEntries')).length === 1);
  await openCourse(course);

  await pressButton('Group chat');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('cancels a course after showing the refund of all its sessions', async () => {
  const course = await backend.createPublishedCourse({ schedule: { weekCount: 2 } });
  await backend.createPaidOrder({ course, sessions: course.sessions });
  await openCourse(course);
  await pressButton('Course options');
  await pressButton('Cancel course');
  await screen.findByText('1 person gets €40.00 back.');

  await pressButton('Cancel course');

  await screen.findByText('Course cancelled');
  expect(await backend.readDocument(`courses/${course.id}`)).toMatchObject({ status: 'cancelled' });
});

async function createDraftWithRoomRequest() {
  const room = await backend.createRoom({ bookingMode: 'request' });
  return (await backend.createRoomOrder({ room })).course;
}

test('marks a draft with an open room request in My courses', async () => {
  const draft = await createDraftWithRoomRequest();

  await renderApp({ path: '/my-courses', user: draft.leader });

  expect(await screen.findByText('Room requested')).toBeOnTheScreen();
});

test('shows an open room request on the page of its draft', async () => {
  await openCourse(await createDraftWithRoomRequest());

  expect(await screen.findByText('Awaiting provider')).toBeOnTheScreen();
});

test('removes a deleted draft from My courses', async () => {
  const draft = await backend.createDraftCourse({ title: 'Raku firing' });
  await renderApp({ path: '/my-courses', user: draft.leader });
  await pressButton(/^Raku firing/);
  await pressButton('Course options');
  await pressButton('Delete draft');

  await pressButton('Delete draft');

  await waitFor(() => expect(screen).toHavePathname('/my-courses'));
  expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
});
