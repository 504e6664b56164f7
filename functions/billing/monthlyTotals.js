import { FieldValue } from 'firebase-admin/firestore';

function createIncrements(amounts) {
  return Object.fromEntries(
    Object.entries(amounts).map(([name, cents]) => [name, FieldValue.increment(cents)]),
  );
}

/**
 * Adds `amounts` to a seller's month and to its breakdown by `subject`, a course or a room.
 * The amounts are `grossCents`, `refundCents`, `feeCents`, `processingCents`, `netCents` (gross less
 * the other three) and `rentCents` (paid for rooms, outside the ledger). A missing amount is 0.
 */
export function addToMonthlyTotals(transaction, { sellerId, month, subject, amounts }) {
  const increments = createIncrements(amounts);
  transaction.merge(`monthlyTotals/${sellerId}_${month}`, {
    sellerId,
    month,
    ...increments,
    subjects: { [subject.id]: { type: subject.type, title: subject.title, ...increments } },
  });
}
