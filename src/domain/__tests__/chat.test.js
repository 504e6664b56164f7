import { isEntryUnread, mergeInboxEntries } from '../chat.js';

const EARLIER = new Date('2027-03-01T10:00Z');
const LATER = new Date('2027-03-01T11:00Z');

describe('isEntryUnread', () => {
  const entry = {
    userId: 'anna',
    lastMessage: { senderId: 'ben', sentAt: LATER },
    lastReadAt: EARLIER,
  };

  test('is true for a message after lastReadAt in an entry without isUnread', () => {
    expect(isEntryUnread(entry, new Set())).toBe(true);
  });

  test('is false for a message of a blocked sender', () => {
    expect(isEntryUnread(entry, new Set(['ben']))).toBe(false);
  });
});

describe('mergeInboxEntries', () => {
  const entry = { id: 'yoga', lastActivityAt: EARLIER };

  test('orders the entries of both lists by lastActivityAt', () => {
    const otherEntry = { id: 'pasta', lastActivityAt: LATER };

    expect(mergeInboxEntries([entry], [otherEntry])).toEqual([otherEntry, entry]);
  });

  test('replaces an entry with its later version', () => {
    const laterEntry = { id: 'yoga', lastActivityAt: LATER };

    expect(mergeInboxEntries([entry], [laterEntry])).toEqual([laterEntry]);
  });

  test('keeps the first version at the same lastActivityAt', () => {
    expect(mergeInboxEntries([entry], [{ ...entry, isUnread: true }])).toEqual([entry]);
  });
});
