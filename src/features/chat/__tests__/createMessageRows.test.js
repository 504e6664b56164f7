import { createMessageRows } from '../createMessageRows.js';

function createMessage(id, sentAt, overrides) {
  return { id, senderId: 'mara', isBroadcast: false, sentAt: new Date(sentAt), ...overrides };
}

function createQueueItem(id, status) {
  return { id, status, payload: { body: id }, createdAt: new Date('2027-03-01T12:00') };
}

function createRows(options) {
  return createMessageRows({
    queueItems: [],
    userId: 'jonas',
    blockedUserIds: new Set(),
    ...options,
  });
}

test('puts queued messages below stored ones, in the order of writing', () => {
  const rows = createRows({
    messages: [createMessage('stored', '2027-03-01T13:00')],
    queueItems: [createQueueItem('first', 'failed'), createQueueItem('second', 'pending')],
  });

  expect(rows).toMatchObject([
    { id: 'second', status: 'sending' },
    { id: 'first', status: 'failed' },
    { id: 'stored', status: 'sent' },
  ]);
});

test('shows a local write once, as sending', () => {
  const rows = createRows({
    messages: [createMessage('local', '2027-03-01T12:00')],
    queueItems: [createQueueItem('local', 'pending')],
  });

  expect(rows).toMatchObject([{ id: 'local', status: 'sending' }]);
});

test('marks the first message of each day', () => {
  const messages = ['2027-03-02T00:02', '2027-03-02T00:01', '2027-03-01T23:59'].map((sentAt) =>
    createMessage(sentAt, sentAt),
  );

  expect(createRows({ messages }).map(({ isDayStart }) => isDayStart)).toEqual([false, true, true]);
});

test("groups a sender's messages that are at most five minutes apart", () => {
  const messages = ['2027-03-01T12:11', '2027-03-01T12:05', '2027-03-01T12:00'].map((sentAt) =>
    createMessage(sentAt, sentAt),
  );

  expect(createRows({ messages }).map(({ isGroupStart }) => isGroupStart)).toEqual([
    true,
    false,
    true,
  ]);
});
