// Increment the version when a release can no longer read what the previous one stored.
export const STORAGE_KEY_PREFIX = 'studiolo/v1/';

/**
 * Loads one user's entries (userId null: the guest's) from `asyncStorage` into memory. Reads are
 * synchronous, so that stores have their state on the first render; writes go through to disk.
 */
export async function openUserStorage({ asyncStorage, userId, onError }) {
  const prefix = `${STORAGE_KEY_PREFIX}${userId ? `users/${userId}` : 'guest'}/`;
  const values = new Map();
  let isCleared = false;

  try {
    const keys = (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = keys.length > 0 ? await asyncStorage.multiGet(keys) : [];
    for (const [key, value] of entries) values.set(key.slice(prefix.length), value);
  } catch (error) {
    onError(error);
  }

  async function removeItem(name) {
    values.delete(name);
    await asyncStorage.removeItem(prefix + name).catch(onError);
  }

  return {
    listNames: () => [...values.keys()],
    getItem: (name) => values.get(name) ?? null,
    removeItem,
    async setItem(name, value) {
      if (isCleared) return;
      values.set(name, value);
      await asyncStorage.setItem(prefix + name, value).catch(onError);
    },
    /** Removes all entries and ignores later writes, such as that of a request still in flight. */
    async clear() {
      isCleared = true;
      await Promise.all([...values.keys()].map(removeItem));
    },
  };
}
