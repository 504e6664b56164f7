import { applyDiscountCode, openCheckout } from '../support/screen/bookingSteps.js';
import { backend, renderApp, screen } from '../support/screen/index.js';

test('check 4: a session with capacity 1 and one seat taken is sold out', async () => {
  const course = await backend.createPublishedCourse({ capacity: 1 });
  await backend.createPaidOrder({ course });

  await renderApp({ path: `/course/${course.id}`, user: await backend.createUser() });

  expect(await screen.findByRole('button', { name: 'Sold out' })).toBeDisabled();
});

test('check 5: a 10% code on a €30 ticket makes the total €27', async () => {
  const course = await backend.createPublishedCourse({ priceCents: 3000 });
  await backend.createDiscountCode({ leader: course.leader, code: 'CLAY10', percentOff: 10 });
  await openCheckout(course);

  await applyDiscountCode(' clay10 ');

  expect(await screen.findByLabelText('Total, €27.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book and pay €27.00' })).toBeEnabled();
});
