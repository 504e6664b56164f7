/** Returns a function that runs async tasks one at a time, in call order. */
export function createSerialQueue() {
  let previousTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = previousTask.then(task);
    // The caller handles a rejection through `result`; it must not block later tasks.
    previousTask = result.catch(() => {});
    return result;
  };
}
