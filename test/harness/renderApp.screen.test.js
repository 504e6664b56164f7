import { httpsCallable } from 'firebase/functions';

import { backend, renderApp, waitUntil } from '../support/screen/index.js';

function searchPlaces({ services }) {
  const executeOperation = httpsCallable(services.firebase.functions, 'executeOperation');
  return executeOperation({ name: 'searchPlaces', input: { text: 'Berlin' } });
}

test('the app reaches the Functions emulator', async () => {
  const app = await renderApp();

  const { data } = await searchPlaces(app);

  expect(data.candidates[0].city).toBe('Berlin');
});

test('setOnline(false) cuts the connection to the Functions emulator', async () => {
  const app = await renderApp();

  await app.setOnline(false);

  await expect(searchPlaces(app)).rejects.toMatchObject({ code: 'functions/internal' });
});

test('an offline restart keeps the user signed in', async () => {
  const user = await backend.createUser();
  const app = await renderApp({ user });

  await app.restart({ isOnline: false });

  const currentUser = await waitUntil(() => app.services.firebase.auth.currentUser);
  expect(currentUser.uid).toBe(user.id);
});
