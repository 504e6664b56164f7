import { createMemoryStore } from './stores.js';

/** Records pushes per user. As the contract requires, a repeated payload id is dropped. */
export function createFakePushGateway({ store = createMemoryStore() } = {}) {
  const getMessages = async (userId) => (await store.get('pushes', userId))?.messages ?? [];

  return {
    async send(userId, payload) {
      await store.update('pushes', userId, (inbox) => {
        const { messages = [], takenCount = 0 } = inbox ?? {};
        const isRepeat = messages.some(({ id }) => id === payload.id);
        return { messages: isRepeat ? messages : [...messages, payload], takenCount };
      });
    },

    getMessages,

    /** Returns the user's messages that no device has received yet. */
    async takeMessages(userId) {
      const inbox = await store.get('pushes', userId);
      if (!inbox || inbox.takenCount === inbox.messages.length) return [];
      await store.update('pushes', userId, (current) => ({
        ...current,
        takenCount: inbox.messages.length,
      }));
      return inbox.messages.slice(inbox.takenCount);
    },
  };
}
