import { onlineManager } from '@tanstack/react-query';

import { OperationError } from '../../domain/errors.js';
import { countQueuedItems, createSyncQueue } from '../createSyncQueue.js';
import { createFakeAsyncStorage, flushPromises, openStorage } from './storageFixtures.js';

const stopFunctions = [];

async function startQueue({ asyncStorage = createFakeAsyncStorage(), sendItem = () => {} } = {}) {
  const storage = await openStorage(asyncStorage);
  const sentItems = [];
  let idCount = 0;
  const queue = createSyncQueue({
    storage,
    name: 'messages',
    createId: () => `item-${(idCount += 1)}`,
    async sendItem(item) {
      await sendItem(item);
      sentItems.push(item);
    },
  });
  const stop = queue.startSending();
  stopFunctions.push(stop);
  const getSentPayloads = () => sentItems.map((item) => item.payload);
  return { queue, storage, stop, sentItems, getSentPayloads };
}

function failOnce(code) {
  let hasFailed = false;
  return () => {
    if (hasFailed) return;
    hasFailed = true;
    throw new OperationError(code, `sendItem failed with ${code}`);
  };
}

afterEach(() => {
  for (const stop of stopFunctions.splice(0)) stop();
  onlineManager.setOnline(true);
});

test('sends items queued offline in order after reconnecting', async () => {
  onlineManager.setOnline(false);
  const { queue, getSentPayloads } = await startQueue();
  queue.enqueueItem('first');
  queue.enqueueItem('second');

  onlineManager.setOnline(true);
  await flushPromises();

  expect(getSentPayloads()).toEqual(['first', 'second']);
  expect(queue.store.getState().items).toEqual([]);
});

test('moves a sent item to sentItems in one state change', async () => {
  const { queue } = await startQueue();
  const item = queue.enqueueItem('first');
  const states = [];
  queue.store.subscribe((state) => states.push(state));

  await flushPromises();

  expect(states).toEqual([{ items: [], sentItems: [item] }]);
});

test('sends an item with its original id and Date after a restart', async () => {
  const asyncStorage = createFakeAsyncStorage();
  const payload = { scannedAt: new Date('2027-01-11T16:55:00Z') };
  onlineManager.setOnline(false);
  const firstRun = await startQueue({ asyncStorage });
  firstRun.queue.enqueueItem(payload);
  firstRun.stop();
  onlineManager.setOnline(true);

  const { sentItems } = await startQueue({ asyncStorage });
  await flushPromises();

  expect(sentItems).toMatchObject([{ id: 'item-1', payload }]);
});

test('marks a rejected item as failed and sends the next one', async () => {
  const { queue, getSentPayloads } = await startQueue({ sendItem: failOnce('forbidden') });

  queue.enqueueItem('rejected');
  queue.enqueueItem('accepted');
  await flushPromises();

  expect(getSentPayloads()).toEqual(['accepted']);
  expect(queue.store.getState().items).toMatchObject([
    { payload: 'rejected', status: 'failed', error: { code: 'forbidden' } },
  ]);
});

test('keeps a timed-out item pending and ahead of later items', async () => {
  const { queue, getSentPayloads } = await startQueue({ sendItem: failOnce('timeout') });
  queue.enqueueItem('first');
  await flushPromises();

  queue.enqueueItem('second');
  await flushPromises();

  expect(getSentPayloads()).toEqual(['first', 'second']);
});

test('retries a timed-out item without a connection change', async () => {
  const attemptedIds = [];
  const sendWithTimeout = failOnce('timeout');
  const secondAttempt = new Promise((resolve) => {
    startQueue({
      sendItem(item) {
        attemptedIds.push(item.id);
        sendWithTimeout();
        resolve();
      },
    }).then(({ queue }) => queue.enqueueItem('first'));
  });

  await secondAttempt;

  expect(attemptedIds).toEqual(['item-1', 'item-1']);
});

test('sends a failed item again on retryItem', async () => {
  const { queue, getSentPayloads } = await startQueue({ sendItem: failOnce('forbidden') });
  const { id } = queue.enqueueItem('first');
  await flushPromises();

  queue.retryItem(id);
  await flushPromises();

  expect(getSentPayloads()).toEqual(['first']);
});

test('counts the unsent items in storage', async () => {
  onlineManager.setOnline(false);
  const { queue, storage } = await startQueue();

  queue.enqueueItem('first');
  queue.enqueueItem('second');

  expect(countQueuedItems(storage)).toBe(2);
});
