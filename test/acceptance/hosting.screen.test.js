import { backend, renderApp, screen, userEvent, waitUntil } from '../support/screen/index.js';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('check 1: turning on the leader role in a new account opens Verification', async () => {
  await renderApp({ path: '/' });
  await userEvent.press(await screen.findByLabelText('Profile'));
  await pressButton('Sign in');
  await pressButton('Continue with Apple');
  await userEvent.paste(await screen.findByLabelText('City'), 'Berlin');

  await userEvent.press(screen.getByRole('switch', { name: 'I lead courses' }));
  await pressButton('Continue to verification');

  expect(await screen.findByLabelText('Legal name')).toBeOnTheScreen();
  expect(screen).toHavePathname('/verification');
});

test('check 10: cancelling a session with 3 tickets refunds 3 orders and sends a push', async () => {
  const course = await backend.createPublishedCourse({ title: 'Raku firing', priceCents: 1500 });
  const orders = await Promise.all([1, 2, 3].map(() => backend.createPaidOrder({ course })));
  await renderApp({ path: '/hosting', user: course.leader });
  await pressButton(/^My courses/);
  await pressButton(/^Raku firing/);
  await pressButton(/^Cancel \w{3} \d/);
  await screen.findByText('3 people get €45.00 back.');

  await pressButton('Cancel session');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  for (const { id, buyer } of orders) {
    const pushMessage = await waitUntil(async () =>
      (await backend.listPushMessages(buyer)).find(({ title }) => title.includes('cancelled')),
    );
    expect(pushMessage.title).toBe('A date of Raku firing is cancelled');
    expect(await backend.readDocument(`orders/${id}`)).toMatchObject({
      status: 'refunded',
      refundedCents: 1500,
    });
  }
});
