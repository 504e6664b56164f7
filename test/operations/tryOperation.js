import { callOperation } from '../../dev/factories/index.js';
import { OperationError } from '../../src/domain/errors.js';

class RolledBackCommit extends Error {}

/** Rolls back a transaction that would write anything but a rate-limit counter. */
function createRollbackDb(db) {
  const runTransaction = (callback) =>
    db.runTransaction(async (transaction) => {
      let hasWrite = false;
      const recordWrite = (reference) => {
        hasWrite ||= reference.parent.id !== 'rateLimits';
      };
      const result = await callback({
        get: (query) => transaction.get(query),
        getAll: (...references) => transaction.getAll(...references),
        set: recordWrite,
        update: recordWrite,
        delete: recordWrite,
      });
      if (hasWrite) throw new RolledBackCommit();
      return result;
    });
  return Object.assign(Object.create(db), { runTransaction });
}

/**
 * Calls an operation without keeping its transactions, so that all tests share one fixture. Returns
 * 'accepted' if it succeeds or reaches a commit, 'refused' for a coded error before any commit, and
 * otherwise the uncoded error, which the caller would see as `internal`.
 */
export async function tryOperation(context, { actor, name, input }) {
  try {
    await callOperation({ ...context, db: createRollbackDb(context.db) }, actor, name, input);
    return 'accepted';
  } catch (error) {
    if (error instanceof RolledBackCommit) return 'accepted';
    return error instanceof OperationError ? 'refused' : error.stack;
  }
}
