import {
  createUserWithEmailAndPassword,
  OAuthProvider,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { OperationError } from '../domain/errors.js';
import { runRequest } from './runRequest.js';

const AUTH_TIMEOUT_MS = 20_000;

const ERRORS_BY_AUTH_CODE = {
  'auth/invalid-credential': { code: 'wrong-credentials' },
  'auth/user-not-found': { code: 'wrong-credentials' },
  'auth/wrong-password': { code: 'wrong-credentials' },
  'auth/user-disabled': { code: 'account-disabled' },
  'auth/too-many-requests': { code: 'rate-limited' },
  'auth/account-exists-with-different-credential': { code: 'email-in-use' },
  'auth/email-already-in-use': { code: 'email-in-use', field: 'email' },
  'auth/invalid-email': { code: 'invalid-email', field: 'email' },
  'auth/weak-password': { code: 'weak-password', field: 'password' },
  'auth/password-does-not-meet-requirements': { code: 'weak-password', field: 'password' },
};

/** `errorsByAuthCode` maps Firebase Auth's codes to the `{ code, ...details }` of an OperationError. */
export function runAuthRequest(sendRequest, errorsByAuthCode = ERRORS_BY_AUTH_CODE) {
  function throwAuthError(error) {
    if (!errorsByAuthCode[error.code]) throw error;
    const { code, ...details } = errorsByAuthCode[error.code];
    throw new OperationError(code, error.message, details);
  }

  return runRequest(() => sendRequest().catch(throwAuthError), { timeoutMs: AUTH_TIMEOUT_MS });
}

export function signInWithPassword(auth, { email, password }) {
  return runAuthRequest(() => signInWithEmailAndPassword(auth, email, password));
}

export function signInWithAppleToken(auth, { idToken, rawNonce }) {
  const credential = new OAuthProvider('apple.com').credential({ idToken, rawNonce });
  return runAuthRequest(() => signInWithCredential(auth, credential));
}

export function sendVerificationEmail(auth) {
  return runAuthRequest(() => sendEmailVerification(auth.currentUser));
}

export async function createAccount(auth, { email, password }) {
  await runAuthRequest(() => createUserWithEmailAndPassword(auth, email, password));
  // The account is usable without this email, and EmailVerificationNotice can send it again.
  await sendVerificationEmail(auth).catch(() => {});
}

/** Succeeds for an unknown address too, so that the result does not reveal who has an account. */
export async function sendPasswordReset(auth, { email }) {
  try {
    await runAuthRequest(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (error.code !== 'wrong-credentials') throw error;
  }
}

/** Returns the signed-in user's email address if it is still unverified, and otherwise null. */
export async function fetchUnverifiedEmail(auth) {
  const user = await runAuthRequest(async () => {
    await auth.authStateReady();
    const { currentUser } = auth;
    if (currentUser?.emailVerified === false) await currentUser.reload();
    return currentUser;
  });
  const hasPassword = user?.providerData.some(({ providerId }) => providerId === 'password');
  return hasPassword && !user.emailVerified ? user.email : null;
}
