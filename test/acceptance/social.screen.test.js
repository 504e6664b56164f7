import { pressButton } from '../support/screen/bookingSteps.js';
import { backend, renderApp, screen, userEvent, waitUntil } from '../support/screen/index.js';
import { receivePush } from '../support/screen/receivePush.js';

test('check 8: 4 stars from a checked-in participant update the course average', async () => {
  const course = await backend.createRunningCourse();
  await backend.createReview({ course, stars: 5 });
  const attendee = await backend.createAttendee({ course });
  await renderApp({ path: `/course/${course.id}`, user: attendee });
  await pressButton('Rate this course');
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));

  await pressButton('Submit review');

  expect(await screen.findByText('4.5')).toBeOnTheScreen();
  expect(await screen.findByText('2 reviews')).toBeOnTheScreen();
});

test('check 8: a non-attendee sees no rate button', async () => {
  const course = await backend.createRunningCourse();
  const { buyer } = await backend.createPaidOrder({ course, sessions: [course.sessions[1]] });
  // This screen shows once the eligibility has loaded, which Course detail then reuses.
  await renderApp({ path: `/rate/${course.id}`, user: buyer });
  await screen.findByText("You can't rate this course yet");

  await pressButton('Back to the course');

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rate this course' })).toBeNull();
});

test('check 11: a follower is notified of a new course and opens it', async () => {
  const { id: courseId, leader } = await backend.createPublishedCourse();
  const user = await backend.createUser();
  await backend.runDueJobs();
  const app = await renderApp({ path: `/course/${courseId}`, user });
  await pressButton('Follow Mara Keller');
  await waitUntil(() => backend.readDocument(`follows/${user.id}_${leader.id}`));

  const newCourse = await backend.createPublishedCourse({ leader, title: 'Raku firing' });
  await receivePush(app, { user, title: 'New from Mara Keller' });
  await userEvent.press(await screen.findByText('Raku firing is open for booking.'));

  expect(await screen.findByRole('heading', { name: 'Raku firing' })).toBeOnTheScreen();
  expect(screen).toHavePathname(`/course/${newCourse.id}`);
});
