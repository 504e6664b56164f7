import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createAccount, createAdmin, createUser } from '../../dev/factories/index.js';
import { createTestContext, readDocument } from '../../test/support/createTestContext.js';

const runFile = promisify(execFile);

let context;

beforeEach(() => {
  context = createTestContext();
});

function runScript(action, email) {
  const args = ['scripts/setAdminRole.js', action, email, '--project', context.db.projectId];
  return runFile(process.execPath, args, { env: process.env });
}

async function readRoles(user) {
  return (await readDocument(context, `users/${user.id}`)).roles;
}

test('grant adds the admin role and keeps other roles', async () => {
  const user = await createUser(context, { roles: ['leader'] });

  await runScript('grant', user.email);

  expect(await readRoles(user)).toEqual(['leader', 'admin']);
});

test('revoke removes the admin role', async () => {
  const admin = await createAdmin(context);

  await runScript('revoke', admin.email);

  expect(await readRoles(admin)).toEqual([]);
});

test('rejects an unknown email', async () => {
  await expect(runScript('grant', 'nobody@studiolo.test')).rejects.toThrow(
    'No account has email nobody@studiolo.test',
  );
});

test('rejects an unverified email', async () => {
  const user = await createUser(context);
  await context.auth.updateUser(user.id, { emailVerified: false });

  await expect(runScript('grant', user.email)).rejects.toThrow('is not verified');
});

test('rejects an account without a profile', async () => {
  const account = await createAccount(context);

  await expect(runScript('grant', account.email)).rejects.toThrow('has no profile');
});
