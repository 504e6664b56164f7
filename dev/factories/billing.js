import { issueFeeInvoices } from '../../functions/billing/feeInvoices.js';
import { createWeeklyPayout } from '../../functions/billing/payouts.js';
import { sendPayout } from '../../functions/billing/sendPayout.js';
import { readDocument } from '../../functions/firestore/documents.js';
import { getPayoutWeek } from '../../src/domain/payouts.js';
import { extractPdfPages } from '../extractPdfPages.js';

/** Runs this week's payout for one seller. Returns the payout, or null if nothing is due. */
export async function runWeeklyPayout(context, seller) {
  const payout = await createWeeklyPayout(context, seller.id, getPayoutWeek(context.clock.now()));
  if (!payout) return null;
  await sendPayout(context, { payoutId: payout.id });
  return readDocument(context, `payouts/${payout.id}`);
}

/** Issues every seller's fee invoice for `month` (YYYY-MM). */
export async function runFeeInvoices(context, month) {
  let continuation = { payload: { period: month, cursor: null } };
  while (continuation) continuation = await issueFeeInvoices(context, continuation.payload);
}

/** Downloads what the app passed to its PDF viewer or share sheet, and returns the text. */
export async function downloadPdfText(context, { url, headers }) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
  return (await extractPdfPages(await response.arrayBuffer())).join(' ');
}
