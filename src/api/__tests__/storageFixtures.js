import { openUserStorage } from '../storage/userStorage.js';

export function createFakeAsyncStorage() {
  const values = new Map();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

export function throwError(error) {
  throw error;
}

export function openStorage(asyncStorage, userId = 'user-1') {
  return openUserStorage({ asyncStorage, userId, onError: throwError });
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
