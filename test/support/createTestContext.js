import { createEmulatorContext } from '../../dev/createEmulatorContext.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { createMemoryStore } from '../../dev/fakes/stores.js';
import { readQuery } from '../../functions/firestore/documents.js';
import { getI18n } from '../../functions/i18n.js';
import { LANGUAGES } from '../../src/i18n/createI18n.js';
import { createTestProjectId } from './createTestProjectId.js';

export { readDocument } from '../../functions/firestore/documents.js';

const openContexts = [];
const untranslatedPushes = [];

afterAll(() => Promise.all(openContexts.splice(0).map(({ db }) => db.terminate())));

// Throwing in send() would not fail the test, because the job runner catches the error.
afterEach(() => {
  const payloads = untranslatedPushes.splice(0);
  if (payloads.length === 0) return;
  throw new Error(`pushes have no text in notificationTypes: ${JSON.stringify(payloads)}`);
});

function isUnknownTypeTitle(title) {
  return LANGUAGES.some(
    (language) => title === getI18n(language).t('notifications:unknownType.title'),
  );
}

function recordUntranslatedPushes(pushGateway) {
  function recordAndSend(userId, payload) {
    if (isUnknownTypeTitle(payload.title)) untranslatedPushes.push(payload);
    return pushGateway.send(userId, payload);
  }
  return { ...pushGateway, send: recordAndSend };
}

/**
 * Returns a server context with an empty database, in-memory gateways and a clock that stands at
 * `now`, by default Monday 1 March 2027, 12:00 in Berlin. `logger.errors` collects logged errors.
 */
export function createTestContext({ now = '2027-03-01T11:00:00Z' } = {}) {
  const errors = [];
  const context = createEmulatorContext({
    projectId: createTestProjectId(),
    clock: createFakeClock(now),
    createStore: createMemoryStore,
    logger: { errors, error: (message, error) => errors.push(`${message}: ${error?.stack}`) },
  });
  openContexts.push(context);
  return { ...context, pushGateway: recordUntranslatedPushes(context.pushGateway) };
}

/**
 * Returns the documents of a collection whose fields equal `filters`. Only the first filter is part
 * of the query, or the index check would ask for a composite index that only a test needs.
 */
export async function listDocuments({ db }, collectionName, filters = {}) {
  const [firstFilter, ...otherFilters] = Object.entries(filters);
  const collection = db.collection(collectionName);
  const documents = await readQuery(
    firstFilter ? collection.where(firstFilter[0], '==', firstFilter[1]) : collection,
  );
  return documents.filter((document) =>
    otherFilters.every(([field, value]) => document[field] === value),
  );
}
