import { describeIssue } from '../../domain/fields.js';

/** Returns `{ [fieldPath]: { code, details } }` with the first issue of each field. */
export function collectFieldErrors(schema, values) {
  const fieldErrors = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const error = describeIssue(issue);
    fieldErrors[error.details.field] ??= error;
  }
  return fieldErrors;
}

/** Returns the error of `name`, or of a value nested in it such as "weekdays.0". */
export function findFieldError(fieldErrors, name) {
  const nestedPath = Object.keys(fieldErrors).find((path) => path.startsWith(`${name}.`));
  return fieldErrors[name] ?? fieldErrors[nestedPath];
}
