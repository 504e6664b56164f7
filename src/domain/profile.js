import { z } from 'zod';

import { createListSchema, createTextSchema, idSchema } from './fields.js';
import { MAX_NAME_LENGTH } from './limits.js';

export const LANGUAGES = ['en', 'de'];

/** The roles that users can turn on themselves. Only an operator's script grants `admin`. */
export const SELLER_ROLES = ['leader', 'provider'];

export const profileSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH),
  city: createTextSchema(MAX_NAME_LENGTH),
  photoId: idSchema.nullable(),
  roles: createListSchema(z.enum(SELLER_ROLES), SELLER_ROLES.length),
  language: z.enum(LANGUAGES),
});

export function listSellerRoles(user) {
  return SELLER_ROLES.filter((role) => user.roles.includes(role));
}

export function hasSellerRole(user) {
  return listSellerRoles(user).length > 0;
}
