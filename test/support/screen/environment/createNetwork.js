import { Agent } from 'node:http';

import NodeXMLHttpRequest from 'xhr2';

/** Returns the app's fetch and XMLHttpRequest, whose connections setOnline(false) drops. */
export function createNetwork() {
  let connection = new AbortController();

  class DeviceAgent extends Agent {
    createConnection(options, callback) {
      if (connection.signal.aborted) return callback(connection.signal.reason);
      return super.createConnection(options, callback);
    }
  }
  const httpAgent = new DeviceAgent();

  class DeviceXMLHttpRequest extends NodeXMLHttpRequest {
    nodejsHttpAgent = httpAgent;

    // Firestore passes an empty string with each GET, for which xhr2 prints a warning.
    send(body) {
      super.send(body || undefined);
    }
  }

  function fetchFromDevice(resource, { signal, ...options } = {}) {
    const controller = new AbortController();
    const { signal: connectionSignal } = connection;
    if (connectionSignal.aborted) return Promise.reject(connectionSignal.reason);

    const abortRequest = (event) => controller.abort(event?.target?.reason);
    connectionSignal.addEventListener('abort', abortRequest);
    signal?.addEventListener('abort', abortRequest);
    return fetch(String(resource), { ...options, signal: controller.signal }).finally(() =>
      connectionSignal.removeEventListener('abort', abortRequest),
    );
  }

  function setOnline(isOnline) {
    if (!isOnline) {
      connection.abort(new TypeError('Network request failed'));
      httpAgent.destroy();
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
  }

  return {
    setOnline,
    globals: {
      fetch: fetchFromDevice,
      Headers,
      Request,
      Response,
      XMLHttpRequest: DeviceXMLHttpRequest,
    },
  };
}
