/** Runs `callback` for each item in sequence. A failure is thrown only after all items have run. */
export async function runEachIndependently(items, callback) {
  const errors = [];
  for (const item of items) {
    try {
      await callback(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${items.length} items failed: ${errors[0].message}`,
    );
  }
}
