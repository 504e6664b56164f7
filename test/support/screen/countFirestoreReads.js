const READ_PATTERN = /"(documentChange|aggregateFields)"/g;

/** Returns how many documents and aggregation results the app received while `callback` ran. */
export async function countFirestoreReads(callback) {
  const { prototype } = globalThis.XMLHttpRequest;
  const { send } = prototype;
  const requests = [];
  prototype.send = function recordRequest(body) {
    requests.push(this);
    send.call(this, body);
  };
  try {
    await callback();
  } finally {
    prototype.send = send;
  }
  return requests.flatMap(({ responseText }) => responseText?.match(READ_PATTERN) ?? []).length;
}
