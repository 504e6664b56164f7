import { createFakeLocation } from '../../../../dev/fakes/device/createFakeLocation.js';
import {
  backend,
  pressHardwareBack,
  renderApp,
  screen,
  userEvent,
  waitFor,
} from '../../../../test/support/screen/index.js';

const RENDER_ERROR = new Error('Button failed to render');

/** Opens Welcome with an Apple button that throws until the returned `repairButton` is called. */
async function renderCrashingApp() {
  let isBroken = true;
  function Button() {
    if (isBroken) throw RENDER_ERROR;
    return null;
  }
  const appleSignIn = { isAvailable: async () => true, Button };
  const app = await renderApp({ path: '/welcome', services: { appleSignIn } });
  await screen.findByText('Your tickets and bookings are safe.');
  return { app, repairButton: () => (isBroken = false) };
}

async function pressBackArrow() {
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));
}

test('leads from an unknown link to Discover', async () => {
  await renderApp({ path: '/unknown-page' });

  await userEvent.press(await screen.findByRole('button', { name: 'Go to Discover' }));

  await waitFor(() => expect(screen).toHavePathname('/'));
});

describe('after a launch by link', () => {
  test("Android's back button opens Discover", async () => {
    await renderApp({ path: '/profile/credits' });
    await screen.findByRole('button', { name: 'Back' });

    await pressHardwareBack();

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
  });

  test('the back arrow opens the tab that the screen belongs to', async () => {
    await renderApp({ path: '/profile/credits' });

    await pressBackArrow();

    expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });

  test('the back arrow climbs through the parent screens', async () => {
    await renderApp({ path: '/purchases/unknown', user: await backend.createUser() });
    await screen.findByText('No longer available');
    await pressBackArrow();
    await screen.findByRole('heading', { name: 'Purchases' });

    await pressBackArrow();

    await waitFor(() => expect(screen).toHavePathname('/profile'));
  });

  test('Discover does not ask for the location from below the screen', async () => {
    const location = createFakeLocation('undetermined');
    await renderApp({ path: '/course/unknown', services: { location } });

    await screen.findByRole('button', { name: 'Find other courses' });

    expect(await location.getPermission()).toBe('undetermined');
  });
});

test("after a launch by notification, Android's back button opens Discover", async () => {
  const app = await renderApp();
  app.services.pushGateway.emitOpen({ path: '/profile/credits' });
  await screen.findByRole('button', { name: 'Back' });

  await pressHardwareBack();

  await waitFor(() => expect(screen).toHavePathname('/'));
});

describe('a render error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('is sent to the crash reporter', async () => {
    const { app } = await renderCrashingApp();

    await waitFor(() => expect(app.services.crashReporter.errors).toEqual([RENDER_ERROR]));
  });

  test('ends with a retry', async () => {
    const { repairButton } = await renderCrashingApp();
    repairButton();

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    await waitFor(() => expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen());
    expect(await screen.findAllByRole('button')).not.toHaveLength(0);
  });
});
