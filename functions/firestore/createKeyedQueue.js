/** Runs tasks with the same key in sequence, and tasks with different keys concurrently. */
export function createKeyedQueue() {
  const lastTasks = new Map();

  async function enqueueTask(key, task) {
    const result = Promise.allSettled([lastTasks.get(key)]).then(task);
    lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      if (lastTasks.get(key) === result) lastTasks.delete(key);
    }
  }

  return { enqueueTask };
}
