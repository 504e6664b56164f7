import { createHmac, randomUUID } from 'node:crypto';

const SIGNATURE_HEADER = 'fake-gateway-signature';

function signBody(rawBody) {
  return createHmac('sha256', 'fake-webhook-secret').update(rawBody).digest('hex');
}

/** Events wait in the store until a test or the dev backend takes and delivers them. */
export function createWebhooks(store) {
  return {
    async emitEvent(type, reference, details = {}) {
      const event = { id: randomUUID(), type, reference, ...details };
      await store.update('events', event.id, () => event);
    },

    /** Removes the waiting events, and returns each as the signed request `{ rawBody, headers }`. */
    async takeWebhookRequests() {
      const events = await store.list('events');
      await Promise.all(events.map(({ id }) => store.delete('events', id)));
      return events.map((event) => {
        const rawBody = JSON.stringify(event);
        return { rawBody, headers: { [SIGNATURE_HEADER]: signBody(rawBody) } };
      });
    },

    async parseWebhookEvent({ rawBody = '', headers }) {
      return headers[SIGNATURE_HEADER] === signBody(rawBody) ? JSON.parse(rawBody) : null;
    },
  };
}
