import { renderApp, screen, userEvent, waitFor } from '../../../../test/support/screen/index.js';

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

test('leads from an unknown link to Discover', async () => {
  await renderApp({ path: '/unknown-page' });

  await userEvent.press(await screen.findByRole('button', { name: 'Go to Discover' }));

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
