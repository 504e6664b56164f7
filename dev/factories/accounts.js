import { randomUUID } from 'node:crypto';

import { syncVerification } from '../../functions/accounts/syncVerification.js';
import { uploadPhotoOperation } from '../../functions/media/uploadPhoto.js';
import { executeOperation } from '../../functions/operations.js';
import { runOperation } from '../../functions/runOperation.js';
import { TEST_PASSWORD } from '../testLogins.js';

function toCaller(user) {
  return user ? { uid: user.id, token: { email: user.email, ...user.token } } : undefined;
}

/** Calls an operation as `user`, or as a guest if `user` is null. */
export function callOperation(context, user, name, input) {
  return executeOperation(context, { name, input, caller: toCaller(user) });
}

export function uploadPhoto(context, user, base64) {
  return runOperation(context, uploadPhotoOperation, { input: { base64 }, caller: toCaller(user) });
}

export async function uploadPlainPhoto(context, user) {
  // Imported on first use, because most test files upload nothing.
  const { default: sharp } = await import('sharp');
  const image = sharp({ create: { width: 90, height: 60, channels: 3, background: 'red' } });
  return uploadPhoto(context, user, (await image.jpeg().toBuffer()).toString('base64'));
}

/** Creates an Auth account without a profile. */
export async function createAccount(context, { email = `${randomUUID()}@studiolo.test` } = {}) {
  const credentials = { email, password: TEST_PASSWORD };
  const { uid } = await context.auth.createUser({ ...credentials, emailVerified: true });
  return { id: uid, ...credentials };
}

export async function createUser(context, { email, ...overrides } = {}) {
  const account = await createAccount(context, { email });
  const profile = {
    displayName: 'Jonas Neumann',
    city: 'Berlin',
    photoId: null,
    roles: [],
    language: 'en',
    ...overrides,
  };
  await callOperation(context, account, 'saveProfile', profile);
  return { ...account, displayName: profile.displayName };
}

export async function createAdmin(context, options = {}) {
  const admin = await createUser(context, { displayName: 'Nora Albers', ...options });
  await context.db.doc(`users/${admin.id}`).update({ roles: ['admin'] });
  return admin;
}

/** The fake gateway verifies at once, unless `legalName` contains "pending", "review" or "reject". */
export async function submitVerification(context, user, overrides = {}) {
  await callOperation(context, user, 'submitVerification', {
    requestId: randomUUID(),
    legalName: user.displayName,
    dateOfBirth: '1988-04-12',
    address: { street: 'Oranienstraße 25', postcode: '10999', city: 'Berlin' },
    businessType: 'individual',
    taxNumber: '14/123/45678',
    vatMode: 'rate',
    vatPercent: 19,
    iban: 'DE89370400440532013000',
    ...overrides,
  });
  await syncVerification(context, user.id);
}

export async function createVerifiedLeader(context, { verification, ...profile } = {}) {
  const seller = await createUser(context, {
    displayName: 'Mara Keller',
    roles: ['leader'],
    ...profile,
  });
  await submitVerification(context, seller, verification);
  return seller;
}

export function createVerifiedProvider(context, options = {}) {
  return createVerifiedLeader(context, {
    displayName: 'Paul Lindner',
    roles: ['provider'],
    ...options,
  });
}
