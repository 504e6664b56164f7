import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createEmulatorContext } from '../../dev/createEmulatorContext.js';
import { ACCESS_TABLE, ACTORS, SUPPORTING_DOCUMENTS } from './accessTable.js';

const RULES = readFileSync('firestore.rules', 'utf8');

let serverDb;
let environment;
let clientDbs;

beforeAll(async () => {
  setLogLevel('silent');
  // Not createTestContext: the index check must not see the sample queries.
  serverDb = createEmulatorContext({ projectId: `demo-rules-${randomUUID().slice(0, 8)}` }).db;
  environment = await initializeTestEnvironment({
    projectId: serverDb.projectId,
    firestore: { rules: RULES },
  });
  const createClient = (actor) =>
    actor === 'guest'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor);
  clientDbs = Object.fromEntries(ACTORS.map((actor) => [actor, createClient(actor).firestore()]));
  for (const [path, data] of Object.entries(SUPPORTING_DOCUMENTS))
    await serverDb.doc(path).set(data);
});

afterAll(() => Promise.all([environment.cleanup(), serverDb.terminate()]));

function getCollectionName(sampleName) {
  return sampleName.split(' ')[0];
}

function createClientData({ data, timeField }) {
  return timeField ? { ...data, [timeField]: serverTimestamp() } : data;
}

/** The narrowest query for the sample, which is the one most likely to be allowed. */
function createSampleQuery(db, { collectionName, data }) {
  const filters = Object.entries(data).map(([field, value]) => where(field, '==', value));
  return query(collection(db, collectionName), ...filters);
}

const ACTIONS = {
  get: (db, sample) => getDocFromServer(doc(db, sample.path)),
  list: (db, sample) => getDocsFromServer(createSampleQuery(db, sample)),
  create: (db, sample) => setDoc(doc(db, sample.path), createClientData(sample)),
  update: (db, sample) => updateDoc(doc(db, sample.path), createClientData(sample)),
  delete: (db, sample) => deleteDoc(doc(db, sample.path)),
};

async function resetSample({ path, data, timeField }, action) {
  const reference = serverDb.doc(path);
  if (action === 'create') await reference.delete();
  else await reference.set(timeField ? { ...data, [timeField]: new Date(0) } : data);
}

async function isAllowed(actor, action, sample) {
  try {
    await ACTIONS[action](clientDbs[actor], sample);
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
  if (!['get', 'list'].includes(action)) await resetSample(sample, action);
  return true;
}

/** Returns `{ action: actors }` without the actions that nobody may take. */
async function findAllowedActors(sample) {
  const allowed = {};
  for (const action of Object.keys(ACTIONS)) {
    await resetSample(sample, action);
    for (const actor of ACTORS) {
      if (await isAllowed(actor, action, sample))
        allowed[action] = [...(allowed[action] ?? []), actor];
    }
  }
  return allowed;
}

test.each(Object.keys(ACCESS_TABLE))(
  '%s allows exactly the expected actors',
  async (sampleName) => {
    const { id = 'sample', allowed, ...sample } = ACCESS_TABLE[sampleName];
    const collectionName = getCollectionName(sampleName);

    const path = `${collectionName}/${id}`;

    expect(await findAllowedActors({ ...sample, collectionName, path })).toEqual(allowed);
  },
);

test.each([
  ["another user's id", 'follows/stranger_counterparty', { userId: 'stranger' }],
  ['an id that differs from its fields', 'follows/owner_stranger', {}],
  ['an extra field', 'follows/owner_counterparty', { note: 'x' }],
  ['a client time', 'follows/owner_counterparty', { createdAt: new Date(0) }],
  ['an unknown target', 'follows/owner_nobody', { leaderId: 'nobody' }],
])('refuses a link with %s', async (_, path, changes) => {
  const data = { ...createClientData(ACCESS_TABLE.follows), ...changes };

  await expect(setDoc(doc(clientDbs.owner, path), data)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('has a sample for every collection that the rules or the server name', () => {
  const serverSource = readdirSync('functions', { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.includes('__tests__'))
    .map((name) => readFileSync(`functions/${name}`, 'utf8'))
    .join('\n');
  const names = [
    ...RULES.matchAll(/^ {4}match \/(\w+)\//gm),
    ...serverSource.matchAll(/\.collection\('(\w+)'\)/g),
    ...serverSource.matchAll(/`([a-z]\w+)\/(?:\w+_)?\$\{/g),
  ].map(([, name]) => name);
  const sampledNames = Object.keys(ACCESS_TABLE).map(getCollectionName);

  expect([...new Set(names)].filter((name) => !sampledNames.includes(name))).toEqual([]);
});
