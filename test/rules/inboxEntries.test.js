import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { setUpRulesTests } from './setUpRulesTests.js';

const SENT_AT = new Date('2026-01-04T00:00:00Z');
const ENTRY = {
  userId: 'member',
  isMuted: false,
  lastReadAt: new Date('2026-01-02T00:00:00Z'),
  lastMessage: { sentAt: SENT_AT },
};

const DOCUMENTS = {
  'users/admin': { roles: ['admin'] },
  'inboxEntries/member_course': ENTRY,
  'inboxEntries/member_without-flag': ENTRY,
  'inboxEntries/member_unread': { ...ENTRY, isUnread: true },
  'inboxEntries/member_current': { ...ENTRY, isUnread: true },
};

const { getReference, listDocuments } = setUpRulesTests(DOCUMENTS);

describe('inbox entries', () => {
  const path = 'inboxEntries/member_course';

  test('allows the owner to list them', () =>
    assertSucceeds(listDocuments('member', 'inboxEntries', 'userId', 'member')));

  test('allows a user to get their missing entry', () =>
    assertSucceeds(getDoc(getReference('outsider', 'inboxEntries/outsider_course'))));

  describe.each(['guest', 'leader', 'admin'])('of another user, for %s', (actor) => {
    test('forbids get', () => assertFails(getDoc(getReference(actor, path))));

    test('forbids list', () =>
      assertFails(listDocuments(actor, 'inboxEntries', 'userId', 'member')));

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

describe('isUnread', () => {
  function updateEntry(conversationId, changes) {
    return updateDoc(getReference('member', `inboxEntries/member_${conversationId}`), changes);
  }

  test('can be cleared by reading the last message', () =>
    assertSucceeds(updateEntry('current', { isUnread: false, lastReadAt: SENT_AT })));

  test('cannot be cleared by reading an earlier message', () =>
    assertFails(
      updateEntry('unread', { isUnread: false, lastReadAt: new Date('2026-01-03T00:00:00Z') }),
    ));

  test('can be cleared on an entry that lacks it', () =>
    assertSucceeds(updateEntry('without-flag', { isUnread: false })));

  test.each([true, 'no'])('cannot be changed to %o', (isUnread) =>
    assertFails(updateEntry('course', { isUnread })),
  );

  test('does not prevent muting', () => assertSucceeds(updateEntry('unread', { isMuted: true })));
});
