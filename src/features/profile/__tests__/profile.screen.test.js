import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  backend,
  renderApp,
  screen,
  setDeviceTime,
  userEvent,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function listUserStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('studiolo/v1/users/'));
}

async function openProfile(options) {
  return renderApp({ path: '/profile', user: await backend.createUser(options) });
}

test('opens the imprint for a guest', async () => {
  const app = await renderApp({ path: '/profile' });

  await userEvent.press(await screen.findByRole('link', { name: 'Imprint' }));

  expect(app.services.externalApps.openedItems).toMatchObject([
    { url: 'https://example.com/imprint' },
  ]);
});

test('shows a changed name after saving', async () => {
  await openProfile();
  await pressButton('Edit profile');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Mia Berg');

  await pressButton('Save');

  await waitFor(() => expect(screen).toHavePathname('/profile'));
  expect(await screen.findByText('Mia Berg')).toBeOnTheScreen();
});

test('opens Verification after a role is turned on', async () => {
  await openProfile();
  await pressButton('Edit profile');
  await userEvent.press(await screen.findByRole('switch', { name: 'I rent out rooms' }));

  await pressButton('Continue to verification');

  expect(await screen.findByLabelText('Legal name')).toBeOnTheScreen();
});

test('switches the app to German', async () => {
  await openProfile();
  await pressButton(/^Language/);

  await userEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));

  expect(await screen.findByText('Profil bearbeiten')).toBeOnTheScreen();
});

test("removes the user's data on sign-out", async () => {
  await openProfile({ displayName: 'Mia Berg' });
  await waitUntil(async () => (await listUserStorageKeys()).length > 0);
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect(await listUserStorageKeys()).toEqual([]));
  expect(screen.queryByText('Mia Berg')).not.toBeOnTheScreen();
});

test('warns before a sign-out that would lose a queued check-in', async () => {
  const course = await backend.createPublishedCourse();
  await backend.createPaidOrder({ course });
  const [session] = course.sessions;
  const app = await renderApp({ path: `/attendees/${session.id}`, user: course.leader });
  await screen.findByText('Jonas Neumann');
  setDeviceTime(session.start);
  await app.restart({ path: `/attendees/${session.id}`, isOnline: false });
  await pressButton('Check in Jonas Neumann');
  await app.restart({ path: '/profile', isOnline: false });

  await pressButton('Sign out');

  expect(await screen.findByText("1 message or check-in isn't sent yet")).toBeOnTheScreen();
});
