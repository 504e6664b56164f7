import { PAYMENT_GATEWAY_METHODS } from '../../functions/gateways/paymentGateway.js';

class InjectedFault extends Error {}

export function isInjectedFault(error) {
  return error instanceof InjectedFault || Boolean(error.errors?.every(isInjectedFault));
}

/**
 * Returns `context` with a fault at boundary number `stepIndex`, counting the start and the end of
 * every transaction and gateway call. A 'timeout' fails that one call; after a 'crash', every later
 * access fails too, as if the process had ended.
 */
export function withFault(context, fault) {
  if (!fault) return context;
  const { db, paymentGateway } = context;
  let boundaryCount = 0;
  let hasCrashed = false;

  function assertRunning() {
    if (hasCrashed) throw new InjectedFault('the process has crashed');
  }

  function crossBoundary() {
    assertRunning();
    boundaryCount += 1;
    if (boundaryCount !== fault.stepIndex) return;
    hasCrashed = fault.type === 'crash';
    throw new InjectedFault(`${fault.type} at boundary ${boundaryCount}`);
  }

  const wrapStep =
    (runStep) =>
    async (...args) => {
      crossBoundary();
      const result = await runStep(...args);
      crossBoundary();
      return result;
    };
  const wrapAccess =
    (name) =>
    (...args) => {
      assertRunning();
      return db[name](...args);
    };

  return {
    ...context,
    db: {
      runTransaction: wrapStep((...args) => db.runTransaction(...args)),
      ...Object.fromEntries(
        ['doc', 'collection', 'getAll', 'batch'].map((name) => [name, wrapAccess(name)]),
      ),
    },
    paymentGateway: {
      ...paymentGateway,
      ...Object.fromEntries(
        PAYMENT_GATEWAY_METHODS.map((name) => [name, wrapStep(paymentGateway[name])]),
      ),
    },
  };
}
