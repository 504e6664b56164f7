import { OperationError } from '../domain/errors.js';

const CODES_BY_FIREBASE_CODE = {
  unavailable: 'offline',
  'network-request-failed': 'offline',
  'deadline-exceeded': 'timeout',
  aborted: 'contention',
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
};

/** Converts a failure of the Firebase SDK to an OperationError. Unexpected ones get code 'internal'. */
export function convertError(error) {
  if (error instanceof OperationError) return error;
  if (error.details?.code) {
    return new OperationError(error.details.code, error.message, error.details.details ?? {});
  }
  const firebaseCode = String(error.code).split('/').pop();
  // The Functions SDK reports a request without a response as "internal" with HTTP status 0.
  const isUnreachable = error.code === 'functions/internal' && error.message.endsWith('[0]');
  const code = isUnreachable ? 'offline' : (CODES_BY_FIREBASE_CODE[firebaseCode] ?? 'internal');
  return Object.assign(new OperationError(code, error.message), { cause: error });
}

export function isConnectionError(error) {
  return error?.code === 'offline' || error?.code === 'timeout';
}
