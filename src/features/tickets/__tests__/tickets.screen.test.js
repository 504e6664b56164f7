import { act, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import QRCode from 'react-native-qrcode-svg';

import { HOUR_MS } from '../../../../test/support/durations.js';
import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import { backend, renderApp, screen, userEvent } from '../../../../test/support/screen/index.js';

async function openTicket({ course, ...orderOptions }) {
  const order = await backend.createPaidOrder({ course, ...orderOptions });
  const app = await renderApp({ path: `/ticket/${order.tickets[0].id}`, user: order.buyer });
  await screen.findByRole('img', { name: 'Ticket QR code' });
  return { app, order };
}

async function cancelOpenTicket() {
  await pressButton('More');
  await pressButton('Cancel ticket');
  await screen.findByText('Cancel this ticket?');
  await pressButton('Cancel ticket');
}

function waitForReminderTimes(app, expectedTimes) {
  return waitFor(() => {
    const reminders = app.services.localNotifications.getReminders();
    expect(reminders.map(({ date }) => date.getTime())).toEqual(expectedTimes);
  });
}

function listReminderTimes({ start }) {
  return [start - 24 * HOUR_MS, start - 2 * HOUR_MS];
}

test('keeps full brightness only while the ticket is open', async () => {
  const { app } = await openTicket({ course: await backend.createPublishedCourse() });
  expect(app.services.brightness.getLevel()).toBe(1);

  await pressButton('Back');
  await screen.findByText('Show ticket');

  expect(app.services.brightness.getLevel()).toBe(0.5);
});

test('cancels the selected seat and shows the remaining one', async () => {
  const { order } = await openTicket({
    course: await backend.createPublishedCourse(),
    quantity: 2,
  });
  await pressButton('Next ticket');
  await screen.findByText('Ticket 2 of 2');

  await cancelOpenTicket();

  expect(await screen.findByText('€20.00 is on its way back to you.')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(order.tickets[0].qrToken),
  );
  expect((await backend.readDocument(`tickets/${order.tickets[1].id}`)).status).toBe('cancelled');
});

test('changing the date replaces the QR code and moves the reminders', async () => {
  const course = await backend.createPublishedCourse({ schedule: { weekCount: 2 } });
  const { app } = await openTicket({ course });
  await waitForReminderTimes(app, listReminderTimes(course.sessions[0]));

  await pressButton('More');
  await pressButton('Change date');
  await userEvent.press(await screen.findByRole('radio'));
  await pressButton('Move ticket');

  await waitForReminderTimes(app, listReminderTimes(course.sessions[1]));
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(QRCode).props.value).toContain(course.sessions[1].id),
  );
});

test("moves a ticket to the seat that the user's waitlist offer holds", async () => {
  const course = await backend.createPublishedCourse({ capacity: 1, schedule: { weekCount: 2 } });
  const sessionId = course.sessions[1].id;
  const otherOrder = await backend.createPaidOrder({ course, sessions: [course.sessions[1]] });
  const { order } = await openTicket({ course });
  await backend.callOperation(order.buyer, 'joinWaitlist', { sessionId, quantity: 1 });
  await backend.callOperation(otherOrder.buyer, 'cancelTicket', {
    ticketId: otherOrder.tickets[0].id,
  });

  await pressButton('More');
  await pressButton('Change date');
  await userEvent.press(await screen.findByRole('radio', { name: /1 spot left/ }));
  await pressButton('Move ticket');

  await screen.findByText(/^Moved to/);
  expect(await backend.readDocument(`tickets/${order.tickets[0].id}`)).toMatchObject({ sessionId });
});

test("shows a ticket's new time on its receipt", async () => {
  const course = await backend.createPublishedCourse();
  await openTicket({ course });
  await backend.editCourse(course, { schedule: { ...course.schedule, startTime: '20:00' } });

  await pressButton('More');
  await pressButton('Receipt');

  expect(await screen.findByText('20:00–21:30 · 1 ticket')).toBeOnTheScreen();
});

test("moves the reminders to a leader's new time", async () => {
  const course = await backend.createPublishedCourse();
  const { app } = await openTicket({ course });
  await waitForReminderTimes(app, listReminderTimes(course.sessions[0]));

  await backend.editCourse(course, { schedule: { ...course.schedule, startTime: '20:00' } });

  const [movedSession] = await backend.listSessions(course);
  await waitForReminderTimes(app, listReminderTimes(movedSession));
  expect(app.services.localNotifications.getReminders()[0].body).toMatch(/^Tomorrow at 20:00/);
});

test("a leader's cancellation replaces the QR code and removes the reminders", async () => {
  const course = await backend.createPublishedCourse();
  const { app } = await openTicket({ course });
  await waitForReminderTimes(app, listReminderTimes(course.sessions[0]));

  await backend.callOperation(course.leader, 'cancelSession', { sessionId: course.sessions[0].id });

  expect(await screen.findByText('The leader cancelled this date')).toBeOnTheScreen();
  await waitForReminderTimes(app, []);
});

test('removes the reminders on sign-out', async () => {
  const course = await backend.createPublishedCourse();
  const { app } = await openTicket({ course });
  await waitForReminderTimes(app, listReminderTimes(course.sessions[0]));

  await act(() => signOut(app.services.firebase.auth));

  await waitForReminderTimes(app, []);
  expect(app.services.localNotifications.getReminders()).toEqual([]);
});

test('removes the reminders when the user turns them off', async () => {
  const course = await backend.createPublishedCourse();
  const { app, order } = await openTicket({ course });
  await waitForReminderTimes(app, listReminderTimes(course.sessions[0]));

  await backend.updateDocument(`users/${order.buyer.id}`, {
    notificationPreferences: { reminders: false },
  });

  await waitForReminderTimes(app, []);
  expect(app.services.localNotifications.getReminders()).toEqual([]);
});

test('tapping a reminder opens its ticket', async () => {
  const course = await backend.createPublishedCourse();
  const { buyer, tickets } = await backend.createPaidOrder({ course });
  const app = await renderApp({ path: '/tickets', user: buyer });
  await waitForReminderTimes(app, listReminderTimes(course.sessions[0]));
  const { localNotifications } = app.services;

  await act(async () => localNotifications.emitOpen(localNotifications.getReminders()[0]));

  expect(screen).toHavePathname(`/ticket/${tickets[0].id}`);
});

test('adds every booked date of a series to the calendar', async () => {
  const course = await backend.createPublishedCourse({ schedule: { weekCount: 3 } });
  const sessions = course.sessions.slice(0, 2);
  const { app } = await openTicket({ course, sessions });

  await pressButton('Calendar');
  await pressButton(/All 2 booked dates/);

  await screen.findByText('2 dates added to your calendar');
  expect(app.services.calendar.events).toMatchObject(
    sessions.map(({ start, end }) => ({ title: 'Wheel throwing for beginners', start, end })),
  );
});

test('opens directions to the venue', async () => {
  const { app } = await openTicket({ course: await backend.createPublishedCourse() });

  await pressButton('Directions');

  expect(app.services.externalApps.openedItems).toMatchObject([
    { type: 'directions', lat: 52.5011, lng: 13.4194 },
  ]);
});

test('shows 10, 9 and 10 visits left as a pass ticket is booked and cancelled', async () => {
  const course = await backend.createPublishedCourse();
  const passPurchase = await backend.createPassPurchase({
    pass: await backend.createPass({ course }),
  });
  await renderApp({ path: '/tickets?tab=passes', user: passPurchase.buyer });
  await screen.findByText('10 of 10 visits left');

  await backend.createPaidOrder({ course, passPurchase, buyer: passPurchase.buyer });
  await screen.findByText('9 of 10 visits left');
  await userEvent.press(screen.getByRole('tab', { name: 'Upcoming' }));
  await userEvent.press(await screen.findByText('Show ticket'));
  await cancelOpenTicket();
  await screen.findByText('The visit went back to your pass.');
  await waitFor(() => expect(screen.queryByText('Cancel this ticket?')).not.toBeOnTheScreen());
  await pressButton('Back');
  await userEvent.press(await screen.findByRole('tab', { name: 'Passes' }));

  expect(await screen.findByText('10 of 10 visits left')).toBeOnTheScreen();
});

test('returns an unused pass', async () => {
  const pass = await backend.createPass({ course: await backend.createPublishedCourse() });
  const { buyer } = await backend.createPassPurchase({ pass });
  await renderApp({ path: '/tickets?tab=passes', user: buyer });

  await pressButton('Return');
  await screen.findByText('You get €150.00 back and give up its 10 visits.');
  await pressButton('Return pass');

  expect(await screen.findByText('No passes')).toBeOnTheScreen();
});

test('invites a rating after an attended session', async () => {
  backend.clock.advance(-10 * 24 * HOUR_MS);
  const course = await backend.createPublishedCourse();
  const { buyer, tickets } = await backend.createPaidOrder({ course });
  await backend.checkInTicket({ ticket: tickets[0] });
  await renderApp({ path: '/tickets?tab=past', user: buyer });

  await pressButton('Rate Wheel throwing for beginners');

  expect(screen).toHavePathname(`/rate/${course.id}`);
});

test('offers to edit the review of a rated course', async () => {
  const course = await backend.createRunningCourse();
  const { author } = await backend.createReview({ course });

  await renderApp({ path: '/tickets?tab=past', user: author });

  expect(await screen.findByText('Edit your review')).toBeOnTheScreen();
});
