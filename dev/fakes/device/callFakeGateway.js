import { httpsCallable } from 'firebase/functions';

/** Calls `method` of the dev-only function that controls the server's fake gateways. */
export async function callFakeGateway(firebase, method, input = {}) {
  const { data } = await httpsCallable(
    firebase.functions,
    'controlFakeGateways',
  )({ method, input });
  return data;
}
