import { z } from 'zod';

import { addressSchema } from './address.js';
import { codeTextSchema } from './discountCodes.js';
import {
  centsSchema,
  createIdListSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
} from './fields.js';
import {
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_TICKETS_PER_ORDER,
  MAX_UPCOMING_SESSIONS,
} from './limits.js';

export const quantitySchema = createIntegerSchema(1, MAX_QUANTITY);

export const billingAddressSchema = addressSchema.safeExtend({
  name: createTextSchema(MAX_NAME_LENGTH),
});

/** The fields of every order request. `expectedTotalCents` is the total that the app showed. */
const orderRequestFields = {
  requestId: idSchema,
  expectedTotalCents: centsSchema,
  billingAddress: billingAddressSchema.nullable().default(null),
};

export const ticketOrderSchema = z
  .object({
    ...orderRequestFields,
    type: z.literal('ticket'),
    courseId: idSchema,
    sessionIds: createIdListSchema(MAX_UPCOMING_SESSIONS),
    quantity: quantitySchema,
    code: codeTextSchema.nullable().default(null),
    passPurchaseId: idSchema.nullable().default(null),
  })
  .refine(({ sessionIds, quantity }) => sessionIds.length * quantity <= MAX_TICKETS_PER_ORDER, {
    path: ['quantity'],
    error: 'too-many-tickets',
    params: { limit: MAX_TICKETS_PER_ORDER },
  })
  .refine(({ code, passPurchaseId }) => code === null || passPurchaseId === null, {
    path: ['code'],
    error: 'code-with-pass',
  });

export const passOrderSchema = z.object({
  ...orderRequestFields,
  type: z.literal('pass'),
  passId: idSchema,
});

/** Rents a room for the upcoming slots of a course's schedule that have no booking yet. */
export const roomOrderSchema = z.object({
  ...orderRequestFields,
  type: z.literal('room'),
  roomId: idSchema,
  courseId: idSchema,
});

/** An open order holds seats, slots or a code use, and is neither paid nor failed yet. */
const OPEN_ORDER_STATUSES = ['pending', 'authorized'];

export function isOrderOpen(order) {
  return OPEN_ORDER_STATUSES.includes(order.status);
}
