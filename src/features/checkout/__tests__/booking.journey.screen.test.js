import { pressButton, waitForTicket } from '../../../../test/support/screen/bookingSteps.js';
import { backend, renderApp, screen, userEvent } from '../../../../test/support/screen/index.js';

test('books a ticket from a Discover card in four taps', async () => {
  await backend.createPublishedCourse({ title: 'Wheel throwing', priceCents: 2000 });
  const user = await backend.createUser();
  const app = await renderApp({ user });

  await userEvent.press(await screen.findByText('Wheel throwing'));
  await pressButton('Book');
  await pressButton('Book and pay €20.00');
  await pressButton('Pay €20.00 now');

  expect(await waitForTicket()).toMatchObject({ holderId: user.id, paidCents: 2000 });
  expect(app.services.haptics.events).toEqual(['success']);
});
