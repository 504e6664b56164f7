import { z } from 'zod';

import { chargeablePriceSchema } from './course.js';
import { addDaysToDate, toInstant, toLocalDate } from './dates.js';
import { getPassReturnDeadline } from './deadlines.js';
import { createIntegerSchema, idSchema } from './fields.js';

export const MAX_PASSES_PER_COURSE = 10;

export const passFields = {
  visits: createIntegerSchema(2, 100),
  priceCents: chargeablePriceSchema,
  validDays: createIntegerSchema(1, 1095),
  active: z.boolean(),
};

export const passSchema = z.object({ passId: idSchema, courseId: idSchema, ...passFields });

/** A pass is valid through the last millisecond of the local day `validDays` after its purchase. */
export function calculatePassExpiry(purchasedAt, validDays, timeZone) {
  const firstInvalidDate = addDaysToDate(toLocalDate(purchasedAt, timeZone), validDays + 1);
  return new Date(toInstant(firstInvalidDate, '00:00', timeZone).getTime() - 1);
}

/** Returns the error code that prevents redeeming `visitCount` visits for `sessions`, or null. */
export function findPassRejection(passPurchase, { sessions, visitCount }) {
  if (passPurchase.status !== 'active') return 'pass-refunded';
  if (sessions.some((session) => session.start > passPurchase.expiresAt)) return 'pass-expired';
  return visitCount > passPurchase.visitsLeft ? 'pass-used-up' : null;
}

export function canReturnPass(passPurchase, now) {
  return (
    passPurchase.status === 'active' &&
    passPurchase.visitsLeft === passPurchase.visits &&
    now <= getPassReturnDeadline(passPurchase.purchasedAt)
  );
}
