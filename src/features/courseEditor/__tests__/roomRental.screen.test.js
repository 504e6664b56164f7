import { payTotal, pressButton } from '../../../../test/support/screen/bookingSteps.js';
import {
  chooseRoom,
  enterText,
  openEditor,
  pickDate,
  saveCourse,
} from '../../../../test/support/screen/editorSteps.js';
import {
  backend,
  renderApp,
  screen,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';
import { addDaysToDate } from '../../../domain/dates.js';

test('skips the dates on which the chosen room is not free', async () => {
  const draft = await backend.createDraftCourse({
    venueType: 'room',
    schedule: { weekCount: 3 },
  });
  await backend.createRoom({ blockedDates: [draft.schedule.endDate] });
  await openEditor(draft, 'venue');
  await screen.findByRole('heading', { name: 'Free on most dates' });

  await chooseRoom('Choose and skip 1 date');

  expect(await screen.findByText('2 dates to book for €84.00')).toBeOnTheScreen();
});

test('offers to skip a date that was taken before payment', async () => {
  const draft = await backend.createDraftCourse({
    venueType: 'room',
    schedule: { weekCount: 3 },
  });
  const room = await backend.createRoom();
  await openEditor(draft, 'venue');
  await chooseRoom();
  await pressButton('Continue to room booking');
  await screen.findByRole('button', { name: 'Book and pay €126.00' });
  await backend.createRoomOrder({ room, schedule: { startDate: draft.schedule.endDate } });

  await pressButton('Book and pay €126.00');
  await pressButton('Back to your course');
  await pressButton('Skip these dates');

  expect(await screen.findByText('2 dates to book for €84.00')).toBeOnTheScreen();
});

test('offers to publish as soon as the provider accepts', async () => {
  const room = await backend.createRoom({ bookingMode: 'request' });
  const order = await backend.createRoomOrder({ room });
  await openEditor(order.course);
  await screen.findByText('Awaiting provider');

  await backend.acceptRoomRequest(order);

  expect((await saveCourse('Publish')).status).toBe('published');
});

test('books only the further dates of an extended series', async () => {
  const room = await backend.createRoom();
  const course = await backend.createRoomCourse({ room, schedule: { weekCount: 2 } });
  const app = await openEditor(course, 'schedule');
  await screen.findByText(/^The room fixes these times/);
  await pickDate(app, 'Last date', addDaysToDate(course.schedule.endDate, 14));
  await pressButton('Review course');

  await pressButton('Continue to room booking');
  await payTotal('€84.00');

  await waitUntil(() => screen.getPathname() === '/course-editor');
  expect(await backend.listSessions(course)).toHaveLength(4);
});

test('lists the paid dates of an extension when the editor is closed', async () => {
  const course = await backend.createRoomCourse({
    room: await backend.createRoom(),
    schedule: { weekCount: 2 },
  });
  const app = await renderApp({ path: `/my-courses/${course.id}`, user: course.leader });
  await pressButton('Course options');
  await pressButton('Extend with more dates');
  await screen.findByText(/^The room fixes these times/);
  await pickDate(app, 'Last date', addDaysToDate(course.schedule.endDate, 7));
  await pressButton('Review course');
  await pressButton('Continue to room booking');
  await payTotal('€42.00');
  await waitUntil(() => screen.getPathname() === '/course-editor');

  await pressButton('Close editor');

  await waitFor(() => expect(screen.getAllByText('0 of 10 booked').length).toBe(3));
});

test('sends the billing address with a rent above €250', async () => {
  const draft = await backend.createDraftCourse({ venueType: 'room', schedule: { weekCount: 8 } });
  const room = await backend.createRoom();
  const path = `/room-checkout?courseId=${draft.id}&roomId=${room.id}`;
  await renderApp({ path, user: draft.leader });
  await enterText('Street and number', 'Oranienstraße 25');
  await enterText('Postcode', '10999');

  await payTotal('€336.00');

  await screen.findByText('Room booked');
  expect(await backend.listDocuments('orders')).toMatchObject([
    { status: 'paid', billingAddress: { postcode: '10999' } },
  ]);
});

test('shows the house rules of a room that is opened by its link', async () => {
  const room = await backend.createRoom({ houseRules: 'No street shoes.' });

  await renderApp({ path: `/room/${room.id}`, user: await backend.createUser() });

  expect(await screen.findByText('No street shoes.')).toBeOnTheScreen();
});
