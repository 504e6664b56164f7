import { payTotal, pressButton, waitForTicket } from '../support/screen/bookingSteps.js';
import {
  chooseRoom,
  completeStepsBeforeVenue,
  continueTo,
  enterAddress,
  enterText,
  pressControl,
  saveCourse,
} from '../support/screen/editorSteps.js';
import { backend, renderApp, screen, waitUntil } from '../support/screen/index.js';

const JOURNEY_TIMEOUT_MS = 240_000;

async function listRoom(provider) {
  await renderApp({ path: '/my-rooms', user: provider });
  await pressButton('Add your studio');
  await enterText('Studio name', 'Studio Licht');
  await enterAddress();
  await pressButton('Confirm pin');
  await pressButton('Save and add a room');
  await enterText('Room name', 'Large hall');
  await enterText('Capacity', '20');
  await continueTo('Amenities and rules');
  await continueTo('Opening hours');
  await pressButton('Copy Monday to all days');
  await continueTo('Price and booking');
  await enterText('Price per hour', '28');
  await pressButton('Save room');
  await waitUntil(() => screen.getPathname() === '/my-rooms');
}

test(
  'check 2: a weekly course at €20 nets €17.45 and appears in Discover',
  async () => {
    const app = await renderApp({
      path: '/my-courses',
      user: await backend.createVerifiedLeader(),
    });
    await pressButton('Create a course');
    await completeStepsBeforeVenue(app, await backend.createSchedule({ weekCount: 4 }));
    await enterAddress();
    await pressButton('Confirm pin');
    await continueTo('Set your price');

    await enterText('Price per person', '20');

    expect(await screen.findByLabelText('Studiolo fee, 10%, −€2.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Payment processing, −€0.55')).toBeOnTheScreen();
    expect(screen.getByLabelText('You receive, €17.45')).toBeOnTheScreen();

    await pressButton('Review course');
    const course = await saveCourse('Publish');
    await renderApp({ path: '/', user: await backend.createUser() });

    expect(await backend.listSessions(course)).toHaveLength(4);
    expect(await screen.findByText('Sunrise vinyasa')).toBeOnTheScreen();
  },
  JOURNEY_TIMEOUT_MS,
);

test(
  'check 9: a declined request for 2 hours shows as declined and leaves no charge',
  async () => {
    const room = await backend.createRoom({ bookingMode: 'request' });
    const draft = await backend.createDraftCourse({
      venueType: 'room',
      schedule: { durationMinutes: 120 },
    });
    const editorPath = `/course-editor?courseId=${draft.id}`;
    await renderApp({ path: editorPath, user: draft.leader });
    await pressButton('Choose a room');
    await chooseRoom();
    await pressButton('Continue to room booking');
    await payTotal('€56.00');
    await screen.findByText('Awaiting provider');

    await renderApp({ path: '/room-calendar', user: room.provider });
    await pressButton('Decline the request from Mara Keller');
    await pressButton('Decline request');
    await waitUntil(
      async () => (await backend.listDocuments('roomBookings'))[0].status === 'declined',
    );
    await renderApp({ path: editorPath, user: draft.leader });

    expect(await screen.findByText('Request declined')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a room' })).toBeOnTheScreen();
    const listPayments = () => backend.listDocuments('fakeGateways/state/payments');
    await waitUntil(async () => (await listPayments())[0].status !== 'authorized');
    expect(await listPayments()).toMatchObject([{ amountCents: 5600, status: 'cancelled' }]);
  },
  JOURNEY_TIMEOUT_MS,
);

test(
  'a new provider lists a room, a leader rents it, and a participant gets a ticket',
  async () => {
    await listRoom(await backend.createVerifiedProvider());

    const leader = await backend.createVerifiedLeader();
    const app = await renderApp({ path: '/course-editor', user: leader });
    await completeStepsBeforeVenue(app, await backend.createSchedule({ weekCount: 3 }));
    await pressControl('tab', 'Rent a room');
    await chooseRoom();
    await enterText('Price per person', '20');
    await screen.findByText('2 people cover the rent');
    await pressButton('Review course');
    await pressButton('Continue to room booking');
    await payTotal('€84.00');
    await screen.findByText('Room booked');
    const course = await saveCourse('Publish');

    await renderApp({ path: `/course/${course.id}`, user: await backend.createUser() });
    await pressButton('Book');
    await payTotal('€20.00');

    expect(await waitForTicket()).toMatchObject({ courseId: course.id, paidCents: 2000 });
    expect((await screen.findAllByText(/Studio Licht/))[0]).toBeOnTheScreen();
  },
  JOURNEY_TIMEOUT_MS,
);
