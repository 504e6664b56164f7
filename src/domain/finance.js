import { z } from 'zod';

/** `period` is a year (YYYY) or a month (YYYY-MM). `language` selects the text and the notation. */
export const ledgerExportSchema = z.object({
  period: z.string().regex(/^20\d{2}(-(0[1-9]|1[0-2]))?$/, { error: 'invalid-date' }),
  language: z.enum(['en', 'de'], { error: 'required' }),
});

/** `month` is YYYY-MM. */
export function addMonthsToMonth(month, monthCount) {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Returns the `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonths(lastMonth, monthCount) {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonthsToMonth(lastMonth, index + 1 - monthCount),
  );
}

/** Monthly totals omit an amount that was never booked. */
export function withDefaultAmounts(totals) {
  return {
    grossCents: 0,
    refundCents: 0,
    feeCents: 0,
    processingCents: 0,
    netCents: 0,
    rentCents: 0,
    ...totals,
  };
}
