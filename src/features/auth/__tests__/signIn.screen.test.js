import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
} from '../../../../test/support/screen/index.js';

const findButton = (name) => screen.findByRole('button', { name });
const findHeading = (name) => screen.findByRole('heading', { name });

async function pressButton(name) {
  await userEvent.press(await findButton(name));
}

async function submitCredentials({ email, password }, buttonName) {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton(buttonName);
}

async function openProfileSetup() {
  const app = await renderApp({ path: '/welcome' });
  await pressButton('Continue with Apple');
  await findHeading('About you');
  return app;
}

async function listUserStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('studiolo/v1/users/'));
}

async function renderLeaderWithStoredProfile() {
  const app = await renderApp({ user: await backend.createVerifiedLeader() });
  await screen.findByLabelText('Hosting');
  await waitFor(async () => expect(await listUserStorageKeys()).not.toEqual([]));
  return app;
}

describe('sign-in', () => {
  test('opens Discover for an existing account', async () => {
    const user = await backend.createUser();
    await renderApp({ path: '/welcome' });

    await pressButton('Continue with email');
    await submitCredentials(user, 'Sign in');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  test('shows the error and keeps the email after a wrong password', async () => {
    const { email } = await backend.createUser();
    await renderApp({ path: '/sign-in' });

    await submitCredentials({ email, password: 'wrong-password' }, 'Sign in');

    expect(await screen.findByText(/email and password don't match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('stays on Welcome with the error when offline', async () => {
    await renderApp({ path: '/welcome', isOnline: false });

    await pressButton('Continue with Apple');

    expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
    expect(screen).toHavePathname('/welcome');
  });

  test('stays on Welcome with the error when Apple refuses', async () => {
    const app = await renderApp({ path: '/welcome' });
    app.services.appleSignIn.setError(new Error('ERR_REQUEST_FAILED'));

    await pressButton('Continue with Apple');

    expect(await screen.findByText(/Signing in with Apple didn't work/)).toBeOnTheScreen();
  });

  test('confirms a password reset without revealing that the account is unknown', async () => {
    await renderApp({ path: '/reset-password?email=nobody@example.com' });

    await pressButton('Send link');

    expect(await findHeading('Check your email')).toBeOnTheScreen();
  });
});

describe('new account', () => {
  test('names an email without a top-level domain at its field', async () => {
    await renderApp({ path: '/create-account' });

    await submitCredentials({ email: 'lena@example', password: 'eight-chars' }, 'Create account');

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  });

  test('rejects an email that already has an account', async () => {
    const user = await backend.createUser();
    await renderApp({ path: '/create-account' });

    await submitCredentials(user, 'Create account');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test('asks a password account to confirm its address', async () => {
    await renderApp({ path: '/create-account' });

    await submitCredentials(
      { email: 'new@example.com', password: 'eight-chars' },
      'Create account',
    );

    expect(await screen.findByText(/link we sent to new@example.com/)).toBeOnTheScreen();
  });

  test('stores the Apple identity, the photo and the suggested city', async () => {
    await openProfileSetup();

    await pressButton('Add a photo');
    await findButton('Change photo');
    await userEvent.paste(screen.getByLabelText('City'), 'Hambur');
    await userEvent.press((await screen.findAllByRole('button', { name: /^Hamburg/ }))[0]);
    await pressButton('Continue');
    await waitFor(() => expect(screen).toHavePathname('/'));

    expect(await backend.listDocuments('users')).toMatchObject([
      {
        appleSub: 'apple-dev-user',
        displayName: 'Alex Winter',
        city: 'Hamburg',
        photoId: expect.any(String),
      },
    ]);
  });

  test('opens Verification when a role is on', async () => {
    await openProfileSetup();

    await userEvent.paste(screen.getByLabelText('City'), 'Berlin');
    await userEvent.press(screen.getByRole('switch', { name: 'I lead courses' }));
    await pressButton('Continue to verification');

    await waitFor(() => expect(screen).toHavePathname('/verification'));
  });

  test('resumes Profile setup with the name from Apple after a restart', async () => {
    const app = await openProfileSetup();

    await app.restart();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Alex Winter');
  });

  test("signing out removes the user's storage", async () => {
    await openProfileSetup();

    await pressButton('Back');
    await pressButton('Sign out');

    await waitFor(() => expect(screen).toHavePathname('/'));
    await waitFor(async () => expect(await listUserStorageKeys()).toEqual([]));
  });
});

describe('session', () => {
  test('shows the stored profile after an offline restart', async () => {
    const app = await renderLeaderWithStoredProfile();

    await app.restart({ isOnline: false });

    expect(await screen.findByLabelText('Hosting')).toBeOnTheScreen();
  });

  test('applies a profile change that happened while offline', async () => {
    const user = await backend.createUser();
    const app = await renderApp({ user });
    await waitFor(async () => expect(await listUserStorageKeys()).not.toEqual([]));
    await app.setOnline(false);
    await backend.updateDocument(`users/${user.id}`, { language: 'de' });

    await app.setOnline(true);

    expect(await screen.findByLabelText('Entdecken')).toBeOnTheScreen();
  });
});
