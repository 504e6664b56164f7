import { focusManager, onlineManager } from '@tanstack/react-query';

import { convertError, isConnectionError } from './errors.js';
import { createPersistedStore } from './storage/createPersistedStore.js';
import { deserializeValue } from './storage/serialization.js';

const QUEUE_NAME_PREFIX = 'queues/';
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_SENT_ITEM_COUNT = 100;

// The Functions SDK sends a call without a token when refreshing the token fails.
function isTransientError(error) {
  return isConnectionError(error) || ['contention', 'unauthenticated'].includes(error.code);
}

/** Counts the pending and failed items of all queues in `storage`, running or not. */
export function countQueuedItems(storage) {
  return storage
    .listNames()
    .filter((name) => name.startsWith(QUEUE_NAME_PREFIX))
    .reduce((sum, name) => sum + deserializeValue(storage.getItem(name)).state.items.length, 0);
}

/**
 * A persisted queue of writes, sent one at a time in order. An item is
 * `{ id, payload, createdAt, status: 'pending' | 'failed', error: { code, details } | null }`.
 *
 * `sendItem(item)` can run again after a timeout or a restart, so it must use `item.id` to be
 * idempotent. A connection error keeps the item first in the queue; any other error marks it failed.
 * The latest `sentItems` stay in memory, because a listener reports their effect only later.
 */
export function createSyncQueue({ storage, name, createId, sendItem }) {
  const store = createPersistedStore({
    storage,
    name: QUEUE_NAME_PREFIX + name,
    initializeState: () => ({ items: [], sentItems: [] }),
    partialize: ({ items }) => ({ items }),
  });
  let isStarted = false;
  let isSending = false;
  let retryTimerId;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function updateItem(id, changes) {
    store.setState(({ items }) => ({
      items: items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    }));
  }

  function removeItem(id) {
    store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
  }

  function markItemSent(sentItem) {
    store.setState(({ items, sentItems }) => ({
      items: items.filter((item) => item.id !== sentItem.id),
      sentItems: [...sentItems, sentItem].slice(-MAX_SENT_ITEM_COUNT),
    }));
  }

  function scheduleRetry() {
    retryTimerId = setTimeout(sendNextItem, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function sendNextItem() {
    const item = store.getState().items.find(({ status }) => status === 'pending');
    if (!item || !isStarted || isSending || !onlineManager.isOnline()) return;
    clearTimeout(retryTimerId);
    isSending = true;
    try {
      await sendItem(item);
      markItemSent(item);
    } catch (cause) {
      // A request that outlives stop() can fail only because its user has signed out.
      if (!isStarted) return;
      const error = convertError(cause);
      if (isTransientError(error)) {
        scheduleRetry();
        return;
      }
      updateItem(item.id, {
        status: 'failed',
        error: { code: error.code, details: error.details },
      });
    } finally {
      isSending = false;
    }
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    sendNextItem();
  }

  function enqueueItem(payload) {
    const item = { id: createId(), payload, createdAt: new Date(), status: 'pending', error: null };
    store.setState(({ items }) => ({ items: [...items, item] }));
    sendNextItem();
    return item;
  }

  function retryItem(id) {
    updateItem(id, { status: 'pending', error: null });
    sendNextItem();
  }

  /** Starts sending, and returns a function that stops it. */
  function startSending() {
    isStarted = true;
    const unsubscribeFromConnection = onlineManager.subscribe(sendNextItem);
    const unsubscribeFromFocus = focusManager.subscribe(sendNextItem);
    sendNextItem();
    return () => {
      isStarted = false;
      clearTimeout(retryTimerId);
      unsubscribeFromConnection();
      unsubscribeFromFocus();
    };
  }

  return { store, enqueueItem, retryItem, removeItem, startSending, isRunning: () => isStarted };
}
