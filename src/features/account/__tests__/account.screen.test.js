import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';

const findButton = (name) => screen.findByRole('button', { name });

async function pressButton(name) {
  await userEvent.press(await findButton(name));
}

async function createOrder() {
  return backend.createPaidOrder({ course: await backend.createPublishedCourse() });
}

async function confirmWithPassword(password) {
  await pressButton('Delete my account');
  await userEvent.paste(await screen.findByLabelText('Password'), password);
  await pressButton('Delete for good');
}

async function openAppleConfirmation() {
  const app = await renderApp({ path: '/welcome' });
  await pressButton('Continue with Apple');
  await userEvent.paste(await screen.findByLabelText('City'), 'Berlin');
  await pressButton('Continue');
  await waitFor(() => expect(screen).toHavePathname('/'));
  await userEvent.press(await screen.findByLabelText('Profile'));
  await pressButton('Delete account');
  await pressButton('Delete my account');
  return app;
}

test('shares the export as one JSON file', async () => {
  const { buyer } = await createOrder();
  const app = await renderApp({ path: '/profile', user: buyer });

  await pressButton('Export my data');
  await pressButton('Create file');

  const { sharedItems } = app.services.fileSharing;
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  expect(JSON.parse(sharedItems[0].content)).toMatchObject({
    account: { profile: { displayName: 'Jonas Neumann' } },
    tickets: [{ title: 'Wheel throwing for beginners' }],
  });
});

describe('deletion', () => {
  test('refunds the previewed ticket and signs out after the password', async () => {
    const order = await createOrder();
    await renderApp({ path: '/delete-account', user: order.buyer });
    await screen.findByText('We refund you €20.00');

    await confirmWithPassword(order.buyer.password);

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    await waitFor(() => expect(screen).toHavePathname('/'));
    await waitUntil(
      async () => (await backend.readDocument(`orders/${order.id}`)).status === 'refunded',
    );
  });

  test('keeps the account after a wrong password', async () => {
    const user = await backend.createUser();
    await renderApp({ path: '/delete-account', user });

    await confirmWithPassword('not-the-password');

    expect(await screen.findByText("That isn't your password.")).toBeOnTheScreen();
    expect(await backend.readDocument(`users/${user.id}`)).not.toBeNull();
  });

  test('deletes an account that has no profile', async () => {
    const account = await backend.createAccount();
    await renderApp({ user: account });
    await pressButton('Delete account');

    await confirmWithPassword(account.password);

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(await backend.readDocument(`accountDeletions/${account.id}`)).not.toBeNull();
  });

  test('revokes the Apple token', async () => {
    const app = await openAppleConfirmation();

    await pressButton('Confirm with Apple and delete');

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    expect(app.services.appleSignIn.revokedCodes).toEqual(['code-apple-dev-user']);
    expect(await backend.listDocuments('users')).toEqual([]);
  });

  test('refuses another Apple account', async () => {
    const app = await openAppleConfirmation();
    app.services.appleSignIn.setAccount({ sub: 'other', email: 'other@example.com' });

    await pressButton('Confirm with Apple and delete');

    expect(await screen.findByText(/^Use the Apple Account/)).toBeOnTheScreen();
    expect(app.services.appleSignIn.revokedCodes).toEqual([]);
  });

  test('is disabled while the cancellations would leave a negative balance', async () => {
    const course = await backend.createPublishedCourse();
    await backend.createPaidOrder({ course });

    await renderApp({ path: '/delete-account', user: course.leader });

    expect(await screen.findByText(/your balance would be €0.55 short/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Contact support/ })).toBeOnTheScreen();
    expect(await findButton('Delete my account')).toBeDisabled();
  });
});

test('saves a notification preference', async () => {
  const user = await backend.createUser();
  await renderApp({ path: '/profile', user });
  await pressButton('Notification settings');

  await userEvent.press(await screen.findByRole('switch', { name: 'New courses' }));

  const preferences = await waitUntil(
    async () => (await backend.readDocument(`users/${user.id}`)).notificationPreferences,
  );
  expect(preferences).toEqual({ newCourses: false });
  expect(await screen.findByRole('switch', { name: 'New courses', checked: false })).toBeTruthy();
});

describe('report a problem', () => {
  test('opens a dispute from the purchase', async () => {
    const order = await createOrder();
    await renderApp({ path: `/purchases/${order.id}`, user: order.buyer });
    await pressButton('Report a problem');

    await userEvent.press(await screen.findByRole('radio', { name: "It didn't take place" }));
    await userEvent.paste(screen.getByLabelText('What happened?'), 'Nobody came.');
    await pressButton('Send report');

    expect(await screen.findByText("We're looking into it")).toBeOnTheScreen();
    expect(await backend.readDocument(`disputes/buyer_${order.id}`)).toMatchObject({
      category: 'did-not-happen',
      description: 'Nobody came.',
    });
  });

  test('shows the resolution and the refund', async () => {
    const order = await createOrder();
    const dispute = await backend.createDispute({ order });
    await backend.callOperation(await backend.createAdmin(), 'resolveDispute', {
      disputeId: dispute.id,
      shouldRefund: true,
      reason: 'The studio was closed that day.',
    });

    await renderApp({ path: `/report-problem/${order.id}`, user: order.buyer });

    expect(await screen.findByText('The studio was closed that day.')).toBeOnTheScreen();
    expect(screen.getByText('€20.00 goes back the way you paid.')).toBeOnTheScreen();
  });
});
