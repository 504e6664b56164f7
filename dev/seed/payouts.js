import { readQuery } from '../../functions/firestore/documents.js';
import { toLocalMonth } from '../../src/domain/dates.js';
import { addMonthsToMonth, listMonths } from '../../src/domain/finance.js';
import { getNextPayoutRunStart } from '../../src/domain/payouts.js';
import { runDueJobs, runFeeInvoices, runWeeklyPayout } from '../factories/index.js';
import { withTime } from './withTime.js';

const FEE_INVOICE_MONTH_COUNT = 6;

/** Returns the past Mondays on which `seller` had new earnings, oldest first. */
async function listPayoutRunStarts({ db, clock }, seller) {
  const entries = await readQuery(
    db.collection('ledgerEntries').where('sellerId', '==', seller.id),
  );
  const times = entries.map(({ availableAt }) => getNextPayoutRunStart(availableAt).getTime());
  return [...new Set(times)]
    .filter((timeMs) => timeMs < clock.now().getTime())
    .sort((a, b) => a - b)
    .map((timeMs) => new Date(timeMs));
}

async function seedPayout(context, seller, runStart, outcome = 'succeeded') {
  const pastContext = withTime(context, runStart);
  await context.paymentGateway.setOutcome('payout', outcome);
  await runWeeklyPayout(pastContext, seller);
  await runDueJobs(pastContext);
}

async function seedFeeInvoices(context) {
  const currentMonth = toLocalMonth(context.clock.now(), 'UTC');
  for (const issueMonth of listMonths(currentMonth, FEE_INVOICE_MONTH_COUNT)) {
    const pastContext = withTime(context, new Date(`${issueMonth}-02`));
    if (pastContext.clock.now() > context.clock.now()) return;
    await runFeeInvoices(pastContext, addMonthsToMonth(issueMonth, -1));
    await runDueJobs(pastContext);
  }
}

/** The test leader gets every past payout, the last but two failed. Other sellers get one. */
export async function seedPayouts(context, { leaders, users }) {
  const runStarts = await listPayoutRunStarts(context, users.leader);
  for (const runStart of runStarts) {
    const outcome = runStart === runStarts.at(-3) ? 'failed' : 'succeeded';
    await seedPayout(context, users.leader, runStart, outcome);
  }
  for (const seller of [...Object.values(leaders), users.provider]) {
    const lastRunStart = (await listPayoutRunStarts(context, seller)).at(-1);
    if (lastRunStart) await seedPayout(context, seller, lastRunStart);
  }
  await seedFeeInvoices(context);
}
