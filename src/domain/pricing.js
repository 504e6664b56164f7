import { MIN_CHARGE_CENTS } from './limits.js';
import { calculateShare } from './money.js';

export const PLATFORM_FEE_PERCENT = 10;
export const BILLING_ADDRESS_THRESHOLD_CENTS = 25_000;

export function calculatePlatformFee(grossCents) {
  return calculateShare(grossCents, PLATFORM_FEE_PERCENT, 100);
}

/** `percent` and `fixedCents` are the gateway's fee schedule. A free order has no fees. */
export function calculatePayout(grossCents, { percent, fixedCents }) {
  const platformFeeCents = calculatePlatformFee(grossCents);
  const processingCents =
    grossCents === 0 ? 0 : calculateShare(grossCents, percent, 100) + fixedCents;
  return {
    platformFeeCents,
    processingCents,
    netCents: grossCents - platformFeeCents - processingCents,
  };
}

/** `discount` is `{ percentOff, amountOffCents }` with one of them set, or null. */
export function calculateDiscount(subtotalCents, discount) {
  if (!discount) return 0;
  return discount.percentOff
    ? calculateShare(subtotalCents, discount.percentOff, 100)
    : Math.min(discount.amountOffCents, subtotalCents);
}

/** Returns the VAT that is included in `grossCents`. */
export function calculateVat(grossCents, vatPercent) {
  return calculateShare(grossCents, vatPercent, 100 + vatPercent);
}

export function isBelowMinimumCharge(totalCents) {
  return totalCents > 0 && totalCents < MIN_CHARGE_CENTS;
}

export function requiresBillingAddress(totalCents) {
  return totalCents > BILLING_ADDRESS_THRESHOLD_CENTS;
}
