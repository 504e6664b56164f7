import { z } from 'zod';

import { discountCodeFields } from '../../domain/discountCodes.js';
import { idSchema } from '../../domain/fields.js';
import {
  createIntegerInputSchema,
  createOptionalIntegerInputSchema,
} from '../../domain/integerInput.js';
import { createMoneyInputSchema } from '../../domain/moneyInput.js';
import { passFields } from '../../domain/passes.js';

const codeBaseSchema = z.object({
  code: discountCodeFields.code,
  maxUses: createOptionalIntegerInputSchema(discountCodeFields.maxUses),
  validUntil: discountCodeFields.validUntil,
  active: discountCodeFields.active,
});

/** Parses to the input of `createDiscountCode`. Only the field of `discountType` counts. */
export const codeFormSchema = z
  .discriminatedUnion('discountType', [
    codeBaseSchema.extend({
      discountType: z.literal('percent'),
      percentOff: createIntegerInputSchema(discountCodeFields.percentOff),
    }),
    codeBaseSchema.extend({
      discountType: z.literal('amount'),
      amountOffCents: createMoneyInputSchema(discountCodeFields.amountOffCents),
    }),
  ])
  .transform(({ code, percentOff = null, amountOffCents = null, maxUses, validUntil, active }) => ({
    code,
    percentOff,
    amountOffCents,
    maxUses,
    validUntil,
    active,
  }));

export const passFormSchema = z.object({
  courseId: idSchema,
  visits: createIntegerInputSchema(passFields.visits),
  priceCents: createMoneyInputSchema(passFields.priceCents),
  validDays: createIntegerInputSchema(passFields.validDays),
  active: passFields.active,
});

/** `discountCode` is null for a new code. */
export function createCodeValues(discountCode, { formatMoneyInput }) {
  const amountOffCents = discountCode?.amountOffCents;
  return {
    code: discountCode?.code ?? '',
    discountType: amountOffCents ? 'amount' : 'percent',
    percentOff: String(discountCode?.percentOff ?? ''),
    amountOffCents: amountOffCents ? formatMoneyInput(amountOffCents) : '',
    maxUses: String(discountCode?.maxUses ?? ''),
    validUntil: discountCode?.validUntil ?? null,
    active: discountCode?.active ?? true,
  };
}

export function createNewPassValues(courseId = null) {
  return { courseId, visits: '10', priceCents: '', validDays: '180', active: true };
}

export function createPassValues(pass, { formatMoneyInput }) {
  return {
    courseId: pass.courseId,
    visits: String(pass.visits),
    priceCents: formatMoneyInput(pass.priceCents),
    validDays: String(pass.validDays),
    active: pass.active,
  };
}
