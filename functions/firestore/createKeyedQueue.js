/** Runs tasks with the same key in sequence, and tasks with different keys concurrently. */
export function createKeyedQueue() {
  const lastTasks = new Map();
  const waitingBatches = new Map();

  async function enqueueTask(key, task) {
    const result = Promise.allSettled([lastTasks.get(key)]).then(task);
    lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      if (lastTasks.get(key) === result) lastTasks.delete(key);
    }
  }

  function enqueueBatch(key, runBatch) {
    const batch = { items: [] };
    batch.results = enqueueTask(key, () => {
      if (waitingBatches.get(key) === batch) waitingBatches.delete(key);
      return runBatch(batch.items);
    });
    waitingBatches.set(key, batch);
    return batch;
  }

  /**
   * Adds `item` to the batch that waits for `key`, or queues a new one. A batch is one task:
   * `runBatch(items)` returns a result for each item. No item waits for its batch to fill.
   */
  async function enqueueBatchItem(key, item, { runBatch, maxBatchSize }) {
    const waitingBatch = waitingBatches.get(key);
    const canJoin = waitingBatch && waitingBatch.items.length < maxBatchSize;
    const batch = canJoin ? waitingBatch : enqueueBatch(key, runBatch);
    const index = batch.items.push(item) - 1;
    return (await batch.results)[index];
  }

  return { enqueueTask, enqueueBatchItem };
}
