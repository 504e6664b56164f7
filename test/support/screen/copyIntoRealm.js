import { isDate } from 'node:util/types';

/**
 * Deep-copies dates, arrays and plain objects into the realm that loaded this module. Jest's
 * sandbox has its own Date and Object, so a value from the other side fails instanceof.
 * Firestore Timestamps become dates.
 */
export function copyIntoRealm(value) {
  if (isDate(value)) return new Date(value.getTime());
  if (typeof value?.toDate === 'function') return new Date(value.toMillis());
  if (Array.isArray(value)) return Array.from(value, copyIntoRealm);
  if (value?.constructor?.name !== 'Object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyIntoRealm(item)]));
}
