import { createKeyedQueue } from './firestore/createKeyedQueue.js';

export const systemClock = { now: () => new Date() };

/** Creates the first argument of every handler. One context stands for one server instance. */
export function createContext({
  db,
  auth,
  clock,
  paymentGateway,
  pushGateway,
  qrSigningKey,
  config,
  logger,
}) {
  return {
    db,
    auth,
    clock,
    paymentGateway,
    pushGateway,
    qrSigningKey,
    config,
    logger,
    sellerQueue: createKeyedQueue(),
  };
}
