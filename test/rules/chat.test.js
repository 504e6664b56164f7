import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { setUpRulesTests } from './setUpRulesTests.js';

const USER_IDS = ['leader', 'member', 'outsider', 'admin', 'blocker', 'blocked'];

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
};

const { getDatabase, getReference, listDocuments } = setUpRulesTests(DOCUMENTS);

function writeMessage(
  actor,
  overrides,
  reference = doc(collection(getDatabase(actor), 'messages')),
) {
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
    assertSucceeds(listDocuments(actor, 'messages', 'conversationId', 'course')),
  );

  test.each(['guest', 'outsider', 'admin'])('forbids %s to list a conversation', (actor) =>
    assertFails(listDocuments(actor, 'messages', 'conversationId', 'course')),
  );

  test('forbids a list across conversations', () =>
    assertFails(getDocs(collection(getDatabase('member'), 'messages'))));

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
