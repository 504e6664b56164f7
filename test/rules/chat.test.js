import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createTestProjectId } from '../support/createTestProjectId.js';

const USER_IDS = ['leader', 'member', 'outsider', 'admin', 'blocker', 'blocked'];
const LAST_READ_AT = new Date('2026-01-02T00:00:00Z');

const DOCUMENTS = {
  ...Object.fromEntries(
    USER_IDS.flatMap((id) => [
      [`users/${id}`, { displayName: `Name of ${id}`, roles: id === 'admin' ? ['admin'] : [] }],
      [`publicProfiles/${id}`, { displayName: `Name of ${id}` }],
    ]),
  ),
  'conversations/course': { type: 'course', memberIds: ['leader', 'member', 'blocker', 'blocked'] },
  'conversations/direct': { type: 'direct', memberIds: ['leader', 'member'] },
  'conversations/blocked-direct': { type: 'direct', memberIds: ['blocked', 'blocker'] },
  'conversations/deleted-peer': { type: 'direct', memberIds: ['member'] },
  'userBlocks/blocker_blocked': { userId: 'blocker', blockedUserId: 'blocked' },
  'messages/stored': { conversationId: 'course', senderId: 'member', body: 'Hello' },
  'messages/former': { conversationId: 'course', senderId: 'outsider', body: 'Bye' },
  'inboxEntries/member_course': { userId: 'member', isMuted: false, lastReadAt: LAST_READ_AT },
};

let environment;
const databases = {};

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: createTestProjectId(),
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    await Promise.all(Object.entries(DOCUMENTS).map(([path, data]) => setDoc(doc(db, path), data)));
  });
  databases.guest = environment.unauthenticatedContext().firestore();
  for (const id of USER_IDS) databases[id] = environment.authenticatedContext(id).firestore();
});

afterAll(() => environment.cleanup());

function getReference(actor, path) {
  return doc(databases[actor], path);
}

function listWhere(actor, collectionName, field, value) {
  return getDocs(query(collection(databases[actor], collectionName), where(field, '==', value)));
}

function writeMessage(actor, overrides, reference = doc(collection(databases[actor], 'messages'))) {
  return setDoc(reference, {
    conversationId: 'course',
    senderId: actor,
    senderName: `Name of ${actor}`,
    body: 'Hello',
    isBroadcast: false,
    isRemoved: false,
    sentAt: serverTimestamp(),
    ...overrides,
  });
}

describe('reading messages', () => {
  test.each(['leader', 'member'])('allows %s to list a conversation', (actor) =>
    assertSucceeds(listWhere(actor, 'messages', 'conversationId', 'course')),
  );

  test.each(['guest', 'outsider', 'admin'])('forbids %s to list a conversation', (actor) =>
    assertFails(listWhere(actor, 'messages', 'conversationId', 'course')),
  );

  test('forbids a list across conversations', () =>
    assertFails(getDocs(collection(databases.member, 'messages'))));

  test.each(['leader', 'member', 'admin'])('allows %s to get a message', (actor) =>
    assertSucceeds(getDoc(getReference(actor, 'messages/stored'))),
  );

  test.each(['guest', 'outsider'])('forbids %s to get a message', (actor) =>
    assertFails(getDoc(getReference(actor, 'messages/stored'))),
  );

  test('allows a former member to get their own message', () =>
    assertSucceeds(getDoc(getReference('outsider', 'messages/former'))));
});

describe('writing messages', () => {
  test.each([
    ['leader', 'course'],
    ['member', 'course'],
    ['blocked', 'course'],
    ['member', 'direct'],
  ])('allows %s to post in %s', (actor, conversationId) =>
    assertSucceeds(writeMessage(actor, { conversationId })),
  );

  test.each([
    ['guest', 'course'],
    ['outsider', 'course'],
    ['admin', 'course'],
    ['outsider', 'direct'],
    ['blocker', 'blocked-direct'],
    ['blocked', 'blocked-direct'],
    ['member', 'deleted-peer'],
    ['member', 'missing'],
  ])('forbids %s to post in %s', (actor, conversationId) =>
    assertFails(writeMessage(actor, { conversationId })),
  );

  test('allows a body of 2000 characters', () =>
    assertSucceeds(writeMessage('member', { body: 'ü'.repeat(2000) })));

  // The composer counts UTF-16 code units, of which an emoji has two.
  test('allows a body of 1000 emoji', () =>
    assertSucceeds(writeMessage('member', { body: '😀'.repeat(1000) })));

  test.each([
    ['another senderId', { senderId: 'member', senderName: 'Name of member' }],
    ['another senderName', { senderName: 'Name of member' }],
    ['isBroadcast', { isBroadcast: true }],
    ['isRemoved', { isRemoved: true }],
    ['a client sentAt', { sentAt: new Date() }],
    ['a blank body', { body: ' \n ' }],
    ['a body of 2001 characters', { body: 'a'.repeat(2001) }],
    ['a body that is not a string', { body: 1 }],
    ['an extra field', { broadcastId: 'id' }],
  ])('forbids a message with %s', (_, overrides) => assertFails(writeMessage('leader', overrides)));

  test('forbids the sender to overwrite a message', () =>
    assertFails(writeMessage('member', {}, getReference('member', 'messages/stored'))));

  test.each(['member', 'leader', 'admin'])('forbids %s to delete a message', (actor) =>
    assertFails(deleteDoc(getReference(actor, 'messages/stored'))),
  );
});

describe.each(['guest', 'outsider', 'member', 'leader', 'admin'])(
  'conversations for %s',
  (actor) => {
    test('forbids reading memberIds', () =>
      assertFails(getDoc(getReference(actor, 'conversations/course'))));

    test('forbids changing memberIds', () =>
      assertFails(updateDoc(getReference(actor, 'conversations/course'), { memberIds: [actor] })));
  },
);

describe('inbox entries', () => {
  const path = 'inboxEntries/member_course';

  test('allows the owner to list them', () =>
    assertSucceeds(listWhere('member', 'inboxEntries', 'userId', 'member')));

  test('allows a user to get their missing entry', () =>
    assertSucceeds(getDoc(getReference('outsider', 'inboxEntries/outsider_course'))));

  describe.each(['guest', 'leader', 'admin'])('of another user, for %s', (actor) => {
    test('forbids get', () => assertFails(getDoc(getReference(actor, path))));

    test('forbids list', () => assertFails(listWhere(actor, 'inboxEntries', 'userId', 'member')));

    test('forbids update', () =>
      assertFails(updateDoc(getReference(actor, path), { isMuted: true })));
  });

  test.each([{ isMuted: true }, { lastReadAt: new Date('2026-01-03T00:00:00Z') }])(
    'allows the owner to write %o',
    (changes) => assertSucceeds(updateDoc(getReference('member', path), changes)),
  );

  test.each([
    { isMuted: 'yes' },
    { lastReadAt: 'now' },
    { lastReadAt: new Date('2026-01-01T00:00:00Z') },
    { lastReadAt: new Date('2100-01-01T00:00:00Z') },
    { title: 'Renamed' },
  ])('forbids the owner to write %o', (changes) =>
    assertFails(updateDoc(getReference('member', path), changes)),
  );

  test('forbids creating an entry', () =>
    assertFails(
      setDoc(getReference('outsider', 'inboxEntries/outsider_course'), {
        ...DOCUMENTS[path],
        userId: 'outsider',
      }),
    ));

  test('forbids deleting an entry', () => assertFails(deleteDoc(getReference('member', path))));
});

describe('user blocks', () => {
  function writeBlock(actor, userId, blockedUserId) {
    const reference = getReference(actor, `userBlocks/${userId}_${blockedUserId}`);
    return setDoc(reference, { userId, blockedUserId, createdAt: serverTimestamp() });
  }

  test('allows a user to block another', () =>
    assertSucceeds(writeBlock('outsider', 'outsider', 'admin')));

  test('forbids a block on behalf of another user', () =>
    assertFails(writeBlock('outsider', 'member', 'leader')));

  test('forbids the blocked user to read the block', () =>
    assertFails(getDoc(getReference('blocked', 'userBlocks/blocker_blocked'))));

  test('forbids the blocked user to delete the block', () =>
    assertFails(deleteDoc(getReference('blocked', 'userBlocks/blocker_blocked'))));
});
