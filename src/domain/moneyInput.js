import { z } from 'zod';

import { parseMoneyInput } from './money.js';

const AMBIGUOUS_AMOUNT_PATTERN = /^\D*([1-9]\d{0,2})[.,](\d{3})\D*$/;

function describeUnparsedAmount(text) {
  if (text === '') return { message: 'required' };
  const match = AMBIGUOUS_AMOUNT_PATTERN.exec(text);
  if (!match) return { message: 'invalid-amount' };
  return { message: 'ambiguous-amount', params: { text, wholeAmount: match[1] + match[2] } };
}

/** Converts a typed amount to cents, and validates these with `centsSchema`. */
export function createMoneyInputSchema(centsSchema) {
  return z
    .string({ error: 'required' })
    .trim()
    .transform((text, context) => {
      const cents = parseMoneyInput(text);
      if (cents !== null) return cents;
      context.issues.push({ code: 'custom', input: text, ...describeUnparsedAmount(text) });
      return z.NEVER;
    })
    .pipe(centsSchema);
}
