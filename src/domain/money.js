import Decimal from 'decimal.js';

// A separator before exactly three digits is a group separator only if the rest of the text shows
// that it is one. "1.250" alone is ambiguous and matches no pattern.
const AMOUNT_PATTERNS = [
  /^(\d+)[.,]?$/,
  /^(\d*)[.,](\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{0,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{0,2})$/,
  /^(\d{1,3}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/** Returns the cents of an amount typed in German or English notation, or null. */
export function parseMoneyInput(text) {
  const amountText = text
    .replace(/^\s*(€|euro?)|(€|euro?)\s*$/gi, '')
    .trim()
    .replace(/([.,])[-–]+$/, '$1');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return null;
  const [, euros, fraction = ''] = match;
  const cents = Number(euros.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

export function sumCents(items, fieldName) {
  return items.reduce((total, item) => total + item[fieldName], 0);
}

/** Returns `cents × numerator / denominator`, rounded half up. A zero denominator gives 0. */
export function calculateShare(cents, numerator, denominator) {
  if (denominator === 0) return 0;
  return new Decimal(cents)
    .times(numerator)
    .dividedBy(denominator)
    .toDecimalPlaces(0, Decimal.ROUND_HALF_UP)
    .toNumber();
}

/** Splits `totalCents` by largest remainder. Ties go to the lower index; all-zero weights are equal. */
export function allocateCents(totalCents, weights) {
  const effectiveWeights = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
  const totalWeight = Decimal.sum(0, ...effectiveWeights);
  const shares = effectiveWeights.map((weight, index) => {
    const product = new Decimal(totalCents).times(weight);
    return {
      index,
      cents: product.dividedToIntegerBy(totalWeight).toNumber(),
      remainder: product.modulo(totalWeight),
    };
  });
  const roundedUpShares = new Set(
    [...shares]
      .sort((a, b) => b.remainder.comparedTo(a.remainder) || a.index - b.index)
      .slice(0, totalCents - sumCents(shares, 'cents')),
  );
  return shares.map((share) => share.cents + (roundedUpShares.has(share) ? 1 : 0));
}
