import { addDays } from 'date-fns/addDays';

import { getAccountDeletionPath } from '../../../src/domain/accountDeletion.js';
import { sumCents } from '../../../src/domain/money.js';
import { getPayoutWeek } from '../../../src/domain/payouts.js';
import { createWeeklyPayout } from '../../billing/payouts.js';
import { selectDocuments } from '../selectDocuments.js';
import { offsetCancelledSales, readUnpaidEntries } from './unpaidEntries.js';

async function hasOpenMoney(context, userId) {
  const entries = await readUnpaidEntries(context, userId);
  const hasFutureEntry = entries.some(({ availableAt }) => availableAt > context.clock.now());
  if (hasFutureEntry || sumCents(entries, 'netCents') > 0) return true;
  const queries = [
    selectDocuments(context, 'payouts', { userId, status: 'pending' }),
    selectDocuments(context, 'refunds', { sellerId: userId, status: 'pending' }),
    selectDocuments(context, 'disputes', { sellerId: userId, status: 'open' }),
    selectDocuments(context, 'disputes', { userId, status: 'open' }),
  ];
  const results = await Promise.all(queries.map((query) => query.limit(1).get()));
  return results.some(({ empty }) => !empty);
}

async function updateDocuments(context, collectionName, filters, changes) {
  const { docs } = await selectDocuments(context, collectionName, filters).select().get();
  for (const { ref } of docs) await ref.update(changes);
}

async function erasePaymentData(context, userId) {
  const verificationPath = `verifications/${userId}`;
  await updateDocuments(context, 'payouts', { userId }, { legalName: null, ibanLast4: null });
  await updateDocuments(context, 'disputes', { userId }, { description: '' });
  await updateDocuments(context, 'auditLog', { targetPath: verificationPath }, { reason: null });
  await context.db.doc(verificationPath).delete();
}

/**
 * Job: pays what is due, and repeats daily while money is owed, in transit or disputed. Then it erases
 * the data that payouts and disputes needed.
 */
export async function closeAccount(context, { userId }) {
  const now = context.clock.now();
  await offsetCancelledSales(context, userId);
  await createWeeklyPayout(context, userId, getPayoutWeek(now));
  if (await hasOpenMoney(context, userId)) return { runAt: addDays(now, 1) };

  await erasePaymentData(context, userId);
  await context.db.doc(getAccountDeletionPath(userId)).update({ completedAt: now });
  return null;
}
