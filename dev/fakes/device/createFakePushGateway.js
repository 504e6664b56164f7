import { callFakeGateway } from './callFakeGateway.js';
import { createBufferedEmitter, createEmitter } from './createEmitter.js';

const POLL_INTERVAL_MS = 5000;

export function createFakePushGateway(firebase) {
  const receiveEmitter = createEmitter();
  const openEmitter = createBufferedEmitter();
  let registrationCount = 0;

  async function deliverPendingMessages() {
    if (!firebase.auth.currentUser) return [];
    const messages = await callFakeGateway(firebase, 'takePushMessages');
    messages.forEach(receiveEmitter.emit);
    return messages;
  }

  function startPolling() {
    setTimeout(async () => {
      // A request fails while the device is offline; the next one delivers the messages.
      await deliverPendingMessages().catch(() => {});
      startPolling();
    }, POLL_INTERVAL_MS);
  }

  return {
    async register() {
      registrationCount += 1;
      return null;
    },
    onReceive: receiveEmitter.subscribe,
    onOpen: openEmitter.subscribe,
    emitReceive: receiveEmitter.emit,
    emitOpen: openEmitter.emit,
    getRegistrationCount: () => registrationCount,
    deliverPendingMessages,
    startPolling,
  };
}
