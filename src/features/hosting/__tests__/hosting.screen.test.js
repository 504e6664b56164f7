import { countFirestoreReads } from '../../../../test/support/screen/countFirestoreReads.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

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

// Fewer courses than a page: the test viewport is 30 rows tall, and would load the next page too.
test('opens My courses with at most 60 reads for 10 courses with 200 sessions', async () => {
  const leader = await backend.createVerifiedLeader();
  for (let index = 0; index < 10; index += 1) {
    await backend.createPublishedCourse({ leader, schedule: { weekCount: 20 } });
  }
  // Each new inbox entry would add reads to the app-wide unread count.
  await waitUntil(async () => (await backend.listDocuments('inboxEntries')).length === 10);

  const readCount = await countFirestoreReads(async () => {
    await renderApp({ path: '/my-courses', user: leader });
    await waitFor(() => expect(screen.getAllByText(/0 of 10 booked/)).toHaveLength(10));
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
