import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { backend } from './backend.js';
import { renderApp } from './renderApp.js';

export function findEnabledButton(name) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name) {
  await userEvent.press(await findEnabledButton(name));
}

/** Starts the app on the course, as a new user by default, and books its preselected date. */
export async function openCheckout(course, user) {
  const buyer = user ?? (await backend.createUser());
  const app = await renderApp({ path: `/course/${course.id}`, user: buyer });
  await pressButton('Book');
  await screen.findByLabelText(/^Total, /);
  return app;
}

export async function applyDiscountCode(code) {
  await pressButton('Add a discount code');
  await userEvent.paste(await screen.findByLabelText('Discount code'), code);
  await pressButton('Apply');
}

/** `total` is the formatted amount, such as "€20.00". */
export async function payTotal(total) {
  await pressButton(`Book and pay ${total}`);
  await pressButton(`Pay ${total} now`);
}

/** Waits for the Ticket screen, and returns the ticket that it shows. */
export async function waitForTicket() {
  await waitFor(() => expect(screen.getPathname()).toMatch(/^\/ticket\//));
  return backend.readDocument(screen.getPathname().replace('/ticket/', 'tickets/'));
}
