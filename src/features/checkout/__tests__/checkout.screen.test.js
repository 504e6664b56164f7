import { act, fireEvent } from '@testing-library/react-native';

import {
  applyDiscountCode,
  findEnabledButton,
  openCheckout,
  payTotal,
  pressButton,
  waitForTicket,
} from '../../../../test/support/screen/bookingSteps.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';

async function payWithDeclinedCard(total) {
  await pressButton(`Book and pay ${total}`);
  await userEvent.press(await screen.findByRole('radio', { name: 'Declined card' }));
  await pressButton(`Pay ${total} now`);
  await screen.findByText(/Your card was declined/);
}

async function payAndLoseConnection(app) {
  app.services.paymentSheet.present = async ({ clientSecret }) => {
    const result = await backend.callPaymentGateway('confirmPayment', { clientSecret });
    await app.setOnline(false);
    return result;
  };
  await pressButton('Book and pay €20.00');
  await screen.findByText(/You don't need to pay again/);
}

describe('payment', () => {
  test('retries the same order for the last seat after a decline and a restart', async () => {
    const app = await openCheckout(await backend.createPublishedCourse({ capacity: 1 }));
    await payWithDeclinedCard('€20.00');
    await app.restart({ path: '/checkout' });

    await payTotal('€20.00');

    await waitForTicket();
    expect(await backend.listDocuments('orders')).toMatchObject([{ status: 'paid' }]);
  });

  test('charges once for repeated taps', async () => {
    const app = await openCheckout(await backend.createPublishedCourse());
    const payButton = await findEnabledButton('Book and pay €20.00');

    act(() => {
      for (let tapCount = 0; tapCount < 4; tapCount += 1) fireEvent.press(payButton);
    });
    await pressButton('Pay €20.00 now');

    await waitForTicket();
    expect(app.services.paymentSheet.requests).toHaveLength(1);
    expect(await backend.listDocuments('orders')).toMatchObject([{ totalCents: 2000 }]);
  });

  test('confirms a payment after a restart when the connection dropped behind the sheet', async () => {
    const app = await openCheckout(await backend.createPublishedCourse());
    await payAndLoseConnection(app);

    await app.restart({ path: '/checkout' });

    expect(await waitForTicket()).toMatchObject({ paidCents: 2000 });
    expect(app.services.paymentSheet.requests).toEqual([]);
  });

  test('keeps a cart for other dates when an earlier payment is confirmed', async () => {
    const course = await backend.createPublishedCourse({ schedule: { weekCount: 2 } });
    const app = await openCheckout(course);
    await payAndLoseConnection(app);
    await app.restart({ path: `/course/${course.id}?sessionId=${course.sessions[1].id}` });

    await pressButton('Book');
    await payTotal('€20.00');

    expect(await waitForTicket()).toMatchObject({ sessionId: course.sessions[1].id });
  });

  test('presents no payment sheet after the buyer went back', async () => {
    const app = await openCheckout(await backend.createPublishedCourse());
    const payButton = await findEnabledButton('Book and pay €20.00');

    fireEvent.press(payButton);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await waitUntil(async () => (await backend.listDocuments('orders'))[0]?.paymentRef);
    await pressButton('Book');
    await payTotal('€20.00');

    await waitForTicket();
    expect(app.services.paymentSheet.requests).toHaveLength(1);
  });

  test('is blocked while offline', async () => {
    const app = await openCheckout(await backend.createPublishedCourse());

    await app.setOnline(false);

    expect(await screen.findByText(/Your selection is saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book and pay €20.00' })).toBeDisabled();
  });

  test('requires a billing address above €250', async () => {
    await openCheckout(await backend.createPublishedCourse({ priceCents: 26000 }));
    await pressButton('Book and pay €260.00');
    await screen.findByText('Check the marked fields.');

    await userEvent.paste(screen.getByLabelText('Street and number'), 'Wrangelstraße 12');
    await userEvent.paste(screen.getByLabelText('Postcode'), '10997');
    await payTotal('€260.00');

    const { orderId } = await waitForTicket();
    expect((await backend.readDocument(`orders/${orderId}`)).billingAddress).toEqual({
      name: 'Jonas Neumann',
      street: 'Wrangelstraße 12',
      postcode: '10997',
      city: 'Berlin',
    });
  });
});

test('joins the waitlist for more seats than are left', async () => {
  const course = await backend.createPublishedCourse({ capacity: 2 });
  await backend.createPaidOrder({ course });
  await openCheckout(course);

  await pressButton('Need more? Join the waitlist');
  await userEvent.press(await screen.findByLabelText('Join waitlist'));

  await screen.findByText(/number 1/i);
  expect(await backend.listDocuments('waitlistEntries')).toMatchObject([{ quantity: 2 }]);
});

test('leaves out a date for which the buyer already has a ticket', async () => {
  const course = await backend.createPublishedCourse({ schedule: { weekCount: 3 } });
  const { buyer } = await backend.createPaidOrder({ course });
  await renderApp({ path: `/course/${course.id}`, user: buyer });
  await screen.findByText(/You have a ticket/);
  await pressButton('Select all 3');
  await pressButton('Book');

  await pressButton('Leave that date out');

  expect(await findEnabledButton('Book and pay €40.00')).toBeOnTheScreen();
});

describe('discount codes', () => {
  test('names an unknown code at its field', async () => {
    await openCheckout(await backend.createPublishedCourse());

    await applyDiscountCode('NOPE');

    expect(await screen.findByText(/This code doesn't exist/)).toBeOnTheScreen();
  });

  test('books without a payment sheet when a code covers the price', async () => {
    const course = await backend.createPublishedCourse();
    await backend.createDiscountCode({ leader: course.leader, code: 'GUEST', percentOff: 100 });
    await openCheckout(course);
    await applyDiscountCode('GUEST');

    await pressButton('Book for free');

    expect(await waitForTicket()).toMatchObject({ paidCents: 0 });
  });

  test('shows the new total when the code changed before the order', async () => {
    const course = await backend.createPublishedCourse();
    const code = await backend.createDiscountCode({ leader: course.leader, percentOff: 50 });
    await openCheckout(course);
    await applyDiscountCode(code.code);
    const payButton = await findEnabledButton('Book and pay €10.00');
    await backend.callOperation(course.leader, 'updateDiscountCode', { ...code, percentOff: 10 });

    await userEvent.press(payButton);

    expect(await screen.findByText(/The new total is €18.00/)).toBeOnTheScreen();
    expect(await findEnabledButton('Book and pay €18.00')).toBeOnTheScreen();
  });
});

describe('passes', () => {
  test('buys a pass from the course', async () => {
    const course = await backend.createPublishedCourse();
    await backend.createPass({ course, visits: 10, priceCents: 15000 });
    await renderApp({ path: `/course/${course.id}`, user: await backend.createUser() });

    await pressButton('Buy the 10-visit pass');
    await payTotal('€150.00');

    await waitFor(() => expect(screen).toHavePathname('/tickets'));
    expect(screen).toHaveSearchParams({ tab: 'passes' });
    expect(await backend.listDocuments('passPurchases')).toMatchObject([{ visitsLeft: 10 }]);
  });

  test('warns of a pass that has more visits than dates before it ends', async () => {
    const course = await backend.createPublishedCourse({ schedule: { weekCount: 3 } });
    await backend.createPass({ course, visits: 2, validDays: 5 });
    await renderApp({ path: `/course/${course.id}`, user: await backend.createUser() });

    await pressButton('Buy the 2-visit pass');

    expect(await screen.findByText(/only 1 date is scheduled/)).toBeOnTheScreen();
  });

  test('preselects a usable pass and redeems one visit', async () => {
    const course = await backend.createPublishedCourse();
    const pass = await backend.createPass({ course, visits: 10 });
    const { buyer } = await backend.createPassPurchase({ pass });
    await openCheckout(course, buyer);

    await pressButton('Book with your pass');

    await waitForTicket();
    expect(await backend.listDocuments('passPurchases')).toMatchObject([{ visitsLeft: 9 }]);
  });
});
