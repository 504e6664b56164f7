import { onlineManager } from '@tanstack/react-query';

import { runRequest } from '../runRequest.js';

function rejectWith(properties) {
  return () => Promise.reject(Object.assign(new Error('request failed'), properties));
}

afterEach(() => onlineManager.setOnline(true));

test('rejects with offline without sending the request', async () => {
  onlineManager.setOnline(false);

  await expect(runRequest(rejectWith({}))).rejects.toMatchObject({ code: 'offline' });
});

test('rejects a stalled request with timeout', async () => {
  const request = runRequest(() => new Promise(() => {}), { timeoutMs: 1 });

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('restores the code and details of a server OperationError', async () => {
  const details = { code: 'too-long', details: { field: 'title', limit: 100 } };

  const request = runRequest(rejectWith({ code: 'functions/invalid-argument', details }));

  await expect(request).rejects.toMatchObject(details);
});

test.each([
  [{ code: 'unavailable' }, 'offline'],
  [{ code: 'permission-denied' }, 'forbidden'],
  [{ code: 'functions/internal', message: 'internal [0]' }, 'offline'],
  [{ code: 'functions/internal', message: 'INTERNAL [500]' }, 'internal'],
])('converts the Firebase error %j to code %s', async (firebaseError, expectedCode) => {
  await expect(runRequest(rejectWith(firebaseError))).rejects.toMatchObject({ code: expectedCode });
});
