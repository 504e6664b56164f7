import { assertNotDeleted, getAccountDeletionPath } from '../src/domain/accountDeletion.js';
import { OperationError } from '../src/domain/errors.js';
import { describeIssue } from '../src/domain/fields.js';
import { assertAccess } from './access.js';
import { readDocument } from './firestore/documents.js';

/** A text field's length limit can cut an emoji in half, and Firestore rejects the lone surrogate. */
function replaceLoneSurrogates(input) {
  return JSON.parse(JSON.stringify(input), (key, value) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

function parseInput(inputSchema, input) {
  const { success, data, error } = inputSchema.safeParse(replaceLoneSurrogates(input ?? {}));
  if (success) return data;
  const [issue] = error.issues;
  const { code, details } = describeIssue(issue);
  throw new OperationError(code, `input.${details.field} is invalid: ${issue.message}`, details);
}

/** `caller` is `{ uid, token }` from Firebase Authentication, or undefined for a guest. */
export async function runOperation(context, operation, { input, caller }) {
  const userId = caller?.uid ?? null;
  const needsProfile = userId !== null && operation.access !== 'guest';
  const user = needsProfile ? await readDocument(context, `users/${userId}`) : null;
  // An ID token stays valid for up to an hour after its account is deleted.
  if (needsProfile && !user) {
    assertNotDeleted(await readDocument(context, getAccountDeletionPath(userId)));
  }
  assertAccess(operation.access, { userId, user });
  return operation.handler(
    { ...context, userId, user, token: caller?.token ?? null },
    parseInput(operation.inputSchema, input),
  );
}
