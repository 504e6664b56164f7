import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const handlers = new Set();

// On the iOS preset BackHandler drops its listeners.
BackHandler.addEventListener = (eventName, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
};

/** Presses Android's back button: the newest handler runs first, until one returns true. */
export async function pressHardwareBack() {
  await act(async () => [...handlers].reverse().some((handler) => handler()));
}
