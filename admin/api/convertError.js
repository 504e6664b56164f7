import { OperationError } from '../../src/domain/errors.js';

const CODES_BY_FIREBASE_CODE = {
  'auth/invalid-credential': 'sign-in-refused',
  'auth/invalid-email': 'sign-in-refused',
  'auth/user-not-found': 'sign-in-refused',
  'auth/wrong-password': 'sign-in-refused',
  'auth/user-disabled': 'account-disabled',
  'auth/too-many-requests': 'rate-limited',
  'auth/network-request-failed': 'offline',
  'functions/deadline-exceeded': 'timeout',
  'permission-denied': 'forbidden',
};

/** Converts any failure of a request to an OperationError. Unexpected ones get code 'internal'. */
export function convertError(error) {
  if (error instanceof OperationError) return error;
  if (error.details?.code) {
    return new OperationError(error.details.code, error.message, error.details.details);
  }
  const fallbackCode = navigator.onLine ? 'internal' : 'offline';
  return new OperationError(CODES_BY_FIREBASE_CODE[error.code] ?? fallbackCode, error.message);
}
