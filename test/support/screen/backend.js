import { copyIntoRealm } from './copyIntoRealm.js';

const { functionNames, callFunction, callClock } = globalThis.testHost.backend;

function bindFunction(name) {
  return async (...args) => copyIntoRealm(await callFunction(name, args));
}

/**
 * Every export of dev/factories without its context parameter, plus readDocument, listDocuments
 * and updateDocument. clock sets the time for these calls only, not for the Functions emulator.
 */
export const backend = {
  ...Object.fromEntries(functionNames.map((name) => [name, bindFunction(name)])),
  clock: {
    now: () => copyIntoRealm(callClock('now', [])),
    setTime: (date) => callClock('setTime', [date]),
    advance: (durationMs) => callClock('advance', [durationMs]),
  },
};
