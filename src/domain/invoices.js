/** The `issuerId` of the monthly fee invoices. */
export const PLATFORM_ISSUER_ID = 'platform';

/** A month in which refunds outweigh sales makes the fee invoice a credit note too. */
export function isCreditNote(invoice) {
  return invoice.totalCents < 0;
}
