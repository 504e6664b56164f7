import { createWeeklyPayout } from '../../functions/billing/payouts.js';
import { sendPayout } from '../../functions/billing/sendPayout.js';
import { readDocument } from '../../functions/firestore/documents.js';
import { getPayoutWeek } from '../../src/domain/payouts.js';

/** Runs this week's payout for one seller. Returns the payout, or null if nothing is due. */
export async function runWeeklyPayout(context, seller) {
  const payout = await createWeeklyPayout(context, seller.id, getPayoutWeek(context.clock.now()));
  if (!payout) return null;
  await sendPayout(context, { payoutId: payout.id });
  return readDocument(context, `payouts/${payout.id}`);
}
