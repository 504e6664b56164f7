import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

// Where the fake gateways keep their state. `update` is atomic and returns the new value.

export function createMemoryStore() {
  const collections = new Map();
  function getCollection(name) {
    if (!collections.has(name)) collections.set(name, new Map());
    return collections.get(name);
  }
  return {
    get: async (name, id) => getCollection(name).get(id) ?? null,
    list: async (name) => [...getCollection(name).values()],
    delete: async (name, id) => void getCollection(name).delete(id),
    update: async (name, id, updateValue) => {
      const value = updateValue(getCollection(name).get(id) ?? null);
      getCollection(name).set(id, value);
      return value;
    },
  };
}

/** Emulator workers share no memory, so the dev functions keep the fakes' state in Firestore. */
export function createFirestoreStore(db) {
  const getCollection = (name) => db.collection(`fakeGateways/state/${name}`);
  return {
    get: async (name, id) => (await getCollection(name).doc(id).get()).data() ?? null,
    list: async (name) => (await getCollection(name).get()).docs.map((snapshot) => snapshot.data()),
    delete: async (name, id) => void (await getCollection(name).doc(id).delete()),
    update: async (name, id, updateValue) => {
      const reference = getCollection(name).doc(id);
      // Optimistic concurrency: colliding transactions would stall the emulator for seconds.
      for (;;) {
        const snapshot = await reference.get();
        const value = updateValue(snapshot.data() ?? null);
        try {
          await (snapshot.exists
            ? reference.update(value, { lastUpdateTime: snapshot.updateTime })
            : reference.create(value));
          return value;
        } catch (error) {
          if (!CONFLICT_CODES.includes(error.code)) throw error;
        }
      }
    },
  };
}
