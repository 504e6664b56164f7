import { act } from '@testing-library/react-native';

import { waitUntil } from '../waitUntil.js';
import { backend } from './backend.js';

/** Waits until the server has sent `user` a push with `title`, and hands it to the running app. */
export async function receivePush(app, { user, title }) {
  const message = await waitUntil(async () =>
    (await backend.listPushMessages(user)).find((candidate) => candidate.title === title),
  );
  act(() => app.services.pushGateway.emitReceive(message));
}
