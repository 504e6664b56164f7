import { parseArgs } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { connectToProject } from './connectToProject.js';

const USAGE = 'Usage: npm run admin:role -- <grant|revoke> <email> --project <projectId>';

function exitWithError(message, exitCode = 1) {
  console.error(message);
  process.exit(exitCode);
}

async function findAccount(auth, email) {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (['auth/user-not-found', 'auth/invalid-email'].includes(error.code)) return null;
    throw error;
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { project: { type: 'string' } },
});
const [action, email] = positionals;
if (!['grant', 'revoke'].includes(action) || !email || !values.project) exitWithError(USAGE, 2);

const { auth, db } = connectToProject(values.project);
const account = await findAccount(auth, email);
if (!account) exitWithError(`No account has email ${email} in project ${values.project}`);
const isGrant = action === 'grant';
// Anyone can register an address that they do not own.
if (isGrant && !account.emailVerified) exitWithError(`email ${email} is not verified`);
const profile = await db.doc(`users/${account.uid}`).get();
if (!profile.exists) exitWithError(`email ${email} has no profile: complete sign-up in the app`);

await profile.ref.update({
  roles: isGrant ? FieldValue.arrayUnion('admin') : FieldValue.arrayRemove('admin'),
});
console.log(`${isGrant ? 'Granted' : 'Revoked'} role admin for ${email}`);
process.exit(0);
