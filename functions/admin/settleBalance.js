import { randomUUID } from 'node:crypto';

import { toLocalMonth } from '../../src/domain/dates.js';
import { OperationError } from '../../src/domain/errors.js';
import { sumCents } from '../../src/domain/money.js';
import { groupRefundedItems } from '../../src/domain/payouts.js';
import { readDueEntries, saveDueBalance } from '../billing/balances.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { offsetCancelledSales, readUnpaidEntries } from '../privacy/deletion/unpaidEntries.js';
import { recordAdminAction } from './recordAdminAction.js';

const MAX_TIMESTAMP = new Date('9999-12-31T00:00:00Z');

/**
 * Returns two amounts that sum to the balance. `dueCents` is the due sum as it would be after
 * `offsetCancelledSales`; `laterCents` is not due yet or is frozen by a dispute.
 */
export async function previewBalanceSettlement(context, { sellerId }) {
  const now = context.clock.now();
  const unfrozenEntries = await runSellerTransaction(context, sellerId, (transaction) =>
    readDueEntries(context, transaction, { sellerId, dueAt: MAX_TIMESTAMP }),
  );
  const dueEntries = unfrozenEntries.filter(({ availableAt }) => availableAt <= now);
  const futureEntries = unfrozenEntries.filter(({ availableAt }) => availableAt > now);
  const refundedEntries = groupRefundedItems(futureEntries).flat();
  const dueCents = sumCents([...dueEntries, ...refundedEntries], 'netCents');
  const balanceCents = sumCents(await readUnpaidEntries(context, sellerId), 'netCents');
  return { dueCents, laterCents: balanceCents - dueCents };
}

function assertSettleable({ sellerId, amountCents, expectedDueCents }, dueCents) {
  // This also refuses the repetition of a request that has succeeded.
  if (dueCents !== expectedDueCents) {
    throw new OperationError(
      'balance-changed',
      `sellerId ${sellerId} has dueCents ${dueCents}, not expectedDueCents ${expectedDueCents}`,
    );
  }
  if (dueCents + amountCents > 0) {
    throw new OperationError(
      'amount-exceeds-debt',
      `amountCents ${amountCents} exceeds the debt of sellerId ${sellerId} with dueCents ${dueCents}`,
    );
  }
}

/** Returns the id of the new ledger entry. */
async function recordSettlement({ clock, config }, transaction, { sellerId, type, amountCents }) {
  // A deleted seller has no verification.
  const { timeZone } = (await transaction.get(`verifications/${sellerId}`)) ?? config.operator;
  const entryId = `${type}_${randomUUID()}`;
  transaction.set(`ledgerEntries/${entryId}`, {
    type,
    sellerId,
    orderId: null,
    payoutId: null,
    grossCents: 0,
    feeCents: 0,
    processingCents: 0,
    netCents: amountCents,
    month: toLocalMonth(clock.now(), timeZone),
    availableAt: clock.now(),
    createdAt: clock.now(),
  });
  return entryId;
}

/**
 * Credits `amountCents` as a 'repayment' or a 'write-off' (`type`). The credit never exceeds the
 * debits that are due, so it causes no payout by itself.
 */
export async function settleBalance(context, input) {
  const { sellerId, type, amountCents, reason } = input;
  // A refused request must not move any entry, so it is checked before the transaction too.
  assertSettleable(input, (await previewBalanceSettlement(context, input)).dueCents);
  await offsetCancelledSales(context, sellerId);
  await runSellerTransaction(context, sellerId, async (transaction) => {
    const dueAt = context.clock.now();
    const dueEntries = await readDueEntries(context, transaction, { sellerId, dueAt });
    const dueCents = sumCents(dueEntries, 'netCents');
    assertSettleable(input, dueCents);
    const entryId = await recordSettlement(context, transaction, input);
    await saveDueBalance(context, transaction, sellerId, dueCents + amountCents);
    enqueueNotification(context, transaction, {
      userId: sellerId,
      type: `balance-${type}`,
      params: { amountCents },
      path: '/finance',
    });
    recordAdminAction(context, transaction, {
      action: `balance-${type}`,
      targetPath: `balances/${sellerId}`,
      reason,
      details: { amountCents, entryId },
    });
  });
}
