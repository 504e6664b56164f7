import {
  openCheckout,
  payTotal,
  pressButton,
  waitForTicket,
} from '../../../../test/support/screen/bookingSteps.js';
import { backend, renderApp, screen, userEvent } from '../../../../test/support/screen/index.js';

/** Returns a course with one sold-out seat, the order that took it, and a user who is waiting. */
async function createWaitingUser() {
  const course = await backend.createPublishedCourse({ capacity: 1 });
  const order = await backend.createPaidOrder({ course });
  const user = await backend.createUser();
  const sessionId = course.sessions[0].id;
  await backend.callOperation(user, 'joinWaitlist', { sessionId, quantity: 1 });
  return { order, user, sessionId };
}

function cancelTicket({ buyer, tickets }) {
  return backend.callOperation(buyer, 'cancelTicket', { ticketId: tickets[0].id });
}

describe('Course detail', () => {
  test('preselects the first date that is not sold out', async () => {
    const course = await backend.createPublishedCourse({ capacity: 1, schedule: { weekCount: 3 } });
    await backend.createPaidOrder({ course });

    await renderApp({ path: `/course/${course.id}` });

    const [secondDate, thirdDate] = await screen.findAllByRole('checkbox');
    expect(secondDate).toBeChecked();
    expect(thirdDate).not.toBeChecked();
  });

  test('preselects the first date without an own ticket', async () => {
    const course = await backend.createPublishedCourse({ schedule: { weekCount: 2 } });
    const { buyer } = await backend.createPaidOrder({ course });

    await renderApp({
      path: `/course/${course.id}?sessionId=${course.sessions[0].id}`,
      user: buyer,
    });

    expect(await screen.findByRole('checkbox', { name: /You have a ticket/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /10 spots left/ })).toBeChecked();
  });

  test('deselects a date after it is booked', async () => {
    await openCheckout(await backend.createPublishedCourse({ schedule: { weekCount: 2 } }));
    await payTotal('€20.00');
    await screen.findByRole('img', { name: 'Ticket QR code' });

    await pressButton('Back');

    expect(await screen.findByRole('checkbox', { name: /You have a ticket/ })).not.toBeChecked();
  });

  test("opens Checkout with a guest's dates after signing in", async () => {
    const course = await backend.createPublishedCourse({ schedule: { weekCount: 8 } });
    const { email, password } = await backend.createUser();
    await renderApp({ path: `/course/${course.id}` });
    await pressButton('Select all 8');
    await pressButton('Book');

    await pressButton('Continue with email');
    await userEvent.paste(await screen.findByLabelText('Email'), email);
    await userEvent.paste(screen.getByLabelText('Password'), password);
    await pressButton('Sign in');

    expect(await screen.findByLabelText('8 × €20.00, €160.00')).toBeOnTheScreen();
  });

  test('marks a date for which the user has tickets', async () => {
    const course = await backend.createPublishedCourse({ capacity: 10 });
    const { buyer } = await backend.createPaidOrder({ course, quantity: 2 });

    await renderApp({ path: `/course/${course.id}`, user: buyer });

    expect(await screen.findByText('8 spots left · You have 2 tickets')).toBeOnTheScreen();
  });

  test('says that a course was cancelled', async () => {
    const course = await backend.createPublishedCourse();
    await backend.callOperation(course.leader, 'cancelCourse', { courseId: course.id });

    await renderApp({ path: `/course/${course.id}` });

    expect(await screen.findByText('This course was cancelled')).toBeOnTheScreen();
  });

  test("shows another leader's draft as an unknown course", async () => {
    const draft = await backend.createDraftCourse();

    await renderApp({ path: `/course/${draft.id}` });

    expect(await screen.findByText("We couldn't find this course")).toBeOnTheScreen();
  });
});

describe('waitlist', () => {
  test('leads from joining to a booked offer', async () => {
    const course = await backend.createPublishedCourse({ capacity: 1 });
    const order = await backend.createPaidOrder({ course });
    const user = await backend.createUser();
    await renderApp({ path: `/course/${course.id}`, user });
    await pressButton(/^Join waitlist for/);
    await userEvent.press(await screen.findByLabelText('Join waitlist'));
    await pressButton(/Number 1 on the waitlist/);
    await screen.findByText('Waiting for 1 spot');

    await cancelTicket(order);
    await pressButton('Book the spot');
    await payTotal('€20.00');

    expect(await waitForTicket()).toMatchObject({ holderId: user.id });
  });

  test('frees the seat when an offer is declined', async () => {
    const { order, user, sessionId } = await createWaitingUser();
    await cancelTicket(order);
    await renderApp({ path: `/waitlist/${sessionId}`, user });

    await pressButton('Decline the offer');
    await pressButton('Decline');

    await screen.findByText('You left the waitlist');
    expect(await backend.readDocument(`sessions/${sessionId}`)).toMatchObject({ seatsTaken: 0 });
  });

  test('opens an offer from Tickets', async () => {
    const { order, user, sessionId } = await createWaitingUser();
    await cancelTicket(order);
    await renderApp({ path: '/tickets', user });

    await pressButton(/Held for you until/);

    expect(screen).toHavePathname(`/waitlist/${sessionId}`);
  });

  test('lists an entry under Tickets', async () => {
    const { user } = await createWaitingUser();

    await renderApp({ path: '/tickets', user });

    expect(await screen.findByText('Number 1 on the waitlist')).toBeOnTheScreen();
  });
});
