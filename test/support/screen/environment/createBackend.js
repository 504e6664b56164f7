import { PROJECT_ID } from '../../../../dev/runner/settings.js';
import { clearEmulators } from '../../clearEmulators.js';
import { copyIntoRealm } from '../copyIntoRealm.js';

const documentFunctions = {
  async readDocument({ db }, documentPath) {
    const snapshot = await db.doc(documentPath).get();
    return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
  },

  /** filters maps field names to the values that they must equal. */
  async listDocuments({ db }, collectionPath, filters = {}) {
    const { docs } = await db.collection(collectionPath).get();
    return docs
      .filter((doc) => Object.entries(filters).every(([field, value]) => doc.get(field) === value))
      .map((doc) => ({ id: doc.id, ...doc.data() }));
  },

  async updateDocument({ db }, documentPath, fields) {
    await db.doc(documentPath).update(fields);
  },
};

/** Binds the factories to a server context that reset() replaces before each test. */
export async function createBackend() {
  // Imported here, after Jest has removed its require hook, so that no package is transformed.
  const { createEmulatorContext } = await import('../../../../dev/createEmulatorContext.js');
  const { createFakeClock } = await import('../../../../dev/fakes/createFakeClock.js');
  const factories = await import('../../../../dev/factories/index.js');
  const functionsByName = { ...documentFunctions, ...factories };
  let context;

  return {
    functionNames: Object.keys(functionsByName),
    callFunction: (name, args) => functionsByName[name](context, ...copyIntoRealm(args)),
    callClock: (name, args) => context.clock[name](...copyIntoRealm(args)),
    async reset() {
      await clearEmulators(PROJECT_ID);
      context = createEmulatorContext({ projectId: PROJECT_ID, clock: createFakeClock() });
    },
  };
}
