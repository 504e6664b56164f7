/** Sends nothing. In-app notifications do not depend on a push vendor. */
export function createUnconfiguredPushGateway() {
  return { send: async () => {} };
}
