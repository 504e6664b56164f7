import { act } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import {
  backend,
  pressHardwareBack,
  renderApp,
  screen,
  userEvent,
  waitUntil,
} from '../../../../test/support/screen/index.js';

async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

async function pickTime(app, fieldName, time) {
  await pressButton(fieldName);
  await act(() => app.services.datePicker.pickDate(new Date(`2024-01-15T${time}`)));
  await pressButton('Done');
}

async function enterBasics() {
  await fillField('Room name', 'Large hall');
  await fillField('Capacity', '24');
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Amenities and rules' });
}

async function continueToHours() {
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Opening hours' });
}

async function createRequest() {
  const room = await backend.createRoom({ bookingMode: 'request' });
  const order = await backend.createRoomOrder({ room, schedule: { durationMinutes: 120 } });
  return { room, order, date: order.course.schedule.startDate };
}

test('lists the first room of a provider without a studio', async () => {
  await renderApp({ path: '/my-rooms', user: await backend.createVerifiedProvider() });

  await pressButton('Add your studio');
  await fillField('Studio name', 'Studio Licht');
  await fillField('Street and number', 'Oranienstr. 25');
  await fillField('Postcode', '10999');
  await fillField('City', 'Berlin');
  await pressButton('Confirm pin');
  await pressButton('Save and add a room');
  await enterBasics();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Mirrors' }));
  await continueToHours();
  await pressButton('Continue');
  await fillField('Price per hour', '28,50');
  await pressButton('Save room');

  expect(await screen.findByText('Listed')).toBeOnTheScreen();
  expect(await backend.listDocuments('rooms')).toMatchObject([
    { title: 'Large hall', capacity: 24, hourlyPriceCents: 2850, amenities: ['mirrors'] },
  ]);
});

test('names reversed and overlapping opening hours at their fields', async () => {
  const studio = await backend.createStudio();
  const path = `/room-editor?studioId=${studio.id}`;
  const app = await renderApp({ path, user: studio.provider });
  await enterBasics();
  await continueToHours();
  await pressButton('Add hours on Monday');
  await pickTime(app, 'Monday, period 2, from', '20:00');
  await pickTime(app, 'Tuesday, period 1, until', '08:00');

  await pressButton('Continue');

  expect(
    await screen.findByHintText('This overlaps other hours on this day.'),
  ).toHaveAccessibleName('Monday, period 2, from');
  expect(screen.getByHintText('The end must be after the start.')).toHaveAccessibleName(
    'Tuesday, period 1, until',
  );
});

test('goes one step back in a new room on the hardware back button', async () => {
  const studio = await backend.createStudio();
  await renderApp({ path: `/room-editor?studioId=${studio.id}`, user: studio.provider });
  await enterBasics();

  await pressHardwareBack();

  expect(await screen.findByLabelText('Room name')).toHaveDisplayValue('Large hall');
});

test('offers no editor for a room that an admin removed', async () => {
  const room = await backend.createRoom();
  await backend.updateDocument(`rooms/${room.id}`, { active: false, isRemoved: true });

  await renderApp({ path: '/my-rooms', user: room.provider });

  await screen.findByText('Removed by Studiolo');
  expect(screen.queryByRole('button', { name: /Large hall/ })).toBeNull();
});

test('names a date that is not refundable before the renter pays', async () => {
  const room = await backend.createRoom();
  const schedule = { startsInDays: 1, weekCount: 2 };
  const draft = await backend.createDraftCourse({ venueType: 'room', schedule });

  const path = `/room-checkout?courseId=${draft.id}&roomId=${room.id}`;
  await renderApp({ path, user: draft.leader });

  expect(await screen.findByText(/is less than 48 hours away/)).toBeOnTheScreen();
});

test('lists a request on Hosting with the time left to answer', async () => {
  const { room } = await createRequest();

  await renderApp({ path: '/hosting', user: room.provider });

  expect(await screen.findByText(/^Request · answer within 47/)).toBeOnTheScreen();
});

test('offers the renter another room after a request has expired', async () => {
  backend.clock.setTime(subHours(new Date(), 49));
  const { order } = await createRequest();
  backend.clock.setTime(null);
  await backend.runSchedule();

  await renderApp({ path: `/room-booking/${order.id}`, user: order.buyer });

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another room' })).toBeOnTheScreen();
});

test('offers no other room after the draft was deleted', async () => {
  const { room, order } = await createRequest();
  await backend.callOperation(room.provider, 'declineRoomRequest', { orderId: order.id });
  await backend.callOperation(order.buyer, 'deleteDraft', { courseId: order.courseId });

  await renderApp({ path: `/room-booking/${order.id}`, user: order.buyer });

  await screen.findByText('You deleted this draft');
  expect(screen.queryByRole('button', { name: 'Choose another room' })).toBeNull();
});

test('shows an accepted request as a booking in the calendar', async () => {
  const { room, date } = await createRequest();
  await renderApp({ path: `/room-calendar?date=${date}`, user: room.provider });

  await pressButton('Accept the request from Mara Keller');
  await screen.findByText('Booking confirmed');

  expect(await screen.findByText('18:30–20:30 · Mara Keller · €56')).toBeOnTheScreen();
});

test("includes the rent of a late cancellation in the calendar's earnings", async () => {
  const room = await backend.createRoom();
  const order = await backend.createRoomOrder({ room, schedule: { startsInDays: 1 } });
  await backend.callOperation(order.buyer, 'cancelRoomBookings', {
    orderId: order.id,
    bookingIds: [order.items[0].id],
    expectedRefundCents: 0,
  });

  const path = `/room-calendar?date=${order.course.schedule.startDate}`;
  await renderApp({ path, user: room.provider });

  expect(
    await screen.findByRole('button', { name: '1 late cancellation, after fees' }),
  ).toHaveTextContent(/€36\.92/);
});

test('shows a declined request to the renter', async () => {
  const { room, order } = await createRequest();
  await renderApp({ path: '/room-calendar', user: room.provider });

  await pressButton('Decline the request from Mara Keller');
  await pressButton('Decline request');
  await waitUntil(async () => {
    const payment = await backend.callPaymentGateway('getPayment', { paymentId: order.paymentRef });
    return payment.status === 'cancelled';
  });
  await renderApp({ path: '/my-bookings', user: order.buyer });

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

test('shows blocked hours in the calendar', async () => {
  const room = await backend.createRoom();
  await renderApp({ path: '/room-calendar', user: room.provider });
  await pressButton('Next week');

  await pressButton('Block hours');
  await pressButton('Block these hours');

  expect(await screen.findByRole('button', { name: 'Blocked, 12:00–13:00' })).toBeOnTheScreen();
});

test('names the one room that is blocked on a date in the week view', async () => {
  const { studio, provider } = await backend.createRoom({ blockedDates: ['2099-02-17'] });
  await backend.createRoom({ studio, title: 'Garden room' });
  await renderApp({ path: '/room-calendar?date=2099-02-16', user: provider });

  await userEvent.press(await screen.findByRole('tab', { name: 'Week' }));

  expect(await screen.findByText('Blocked all day: Large hall')).toBeOnTheScreen();
});

test('states the refund before a provider cancels a booking', async () => {
  const room = await backend.createRoom();
  const order = await backend.createRoomOrder({ room });
  await renderApp({ path: `/room-booking/${order.id}`, user: room.provider });

  await pressButton(/^Cancel /);
  await screen.findByText('Mara Keller gets €42.00 back.');
  await pressButton('Cancel this date');

  expect(await screen.findByText('Cancelled by you')).toBeOnTheScreen();
});
