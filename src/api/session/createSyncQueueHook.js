import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createRequestId } from '../createRequestId.js';
import { createSyncQueue } from '../createSyncQueue.js';
import { useFirebase } from '../useFirebase.js';
import { useUserScope } from './SessionProvider.js';

/**
 * Defines a sync queue of the signed-in user (see createSyncQueue), and returns a hook that gives
 * `{ items, sentItems, enqueueItem, retryItem, removeItem }`. `sendItem` is called with
 * `({ db, functions, userId, queryClient }, item)`. The queue runs from the hook's first use until
 * sign-out, so the root layout mounts the hook to send what an earlier run of the app left.
 */
export function createSyncQueueHook(name, sendItem) {
  return function useSyncQueue() {
    const { db, functions } = useFirebase();
    const queryClient = useQueryClient();
    const { userId, storage, getInstance, addCleanup } = useUserScope();
    const queue = getInstance(`queues/${name}`, () =>
      createSyncQueue({
        storage,
        name,
        createId: createRequestId,
        sendItem: (item) => sendItem({ db, functions, userId, queryClient }, item),
      }),
    );

    useEffect(() => {
      if (!queue.isRunning()) addCleanup(queue.startSending());
    }, [queue, addCleanup]);

    const { items, sentItems } = useStore(queue.store);
    const { enqueueItem, retryItem, removeItem } = queue;
    return { items, sentItems, enqueueItem, retryItem, removeItem };
  };
}
