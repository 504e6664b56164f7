import { subDays } from 'date-fns/subDays';

import {
  callOperation,
  createChargeback,
  createDispute,
  createPaidOrder,
  createPublishedCourse,
  createUser,
  createVerifiedLeader,
  runDueJobs,
  runWeeklyPayout,
} from '../factories/index.js';
import { withTime } from './withTime.js';

function createProfile(displayName) {
  return { displayName, email: `${displayName.toLowerCase().replace(' ', '.')}@studiolo.test` };
}

/** Sells a course that has ended, so that Discover does not list it. Returns its seller and orders. */
async function seedPastSales(context, { sellerName, buyerNames, ...courseOptions }) {
  const pastContext = withTime(context, subDays(context.clock.now(), 28));
  const seller = await createVerifiedLeader(pastContext, createProfile(sellerName));
  const course = await createPublishedCourse(pastContext, { leader: seller, ...courseOptions });
  const orders = [];
  for (const displayName of buyerNames) {
    const buyer = await createUser(pastContext, createProfile(displayName));
    orders.push(await createPaidOrder(pastContext, { course, buyer, quantity: 2 }));
  }
  return { seller, orders };
}

/** The fake gateway leaves a `legalName` that contains "review" to an admin. */
function seedVerificationInReview(context) {
  return createVerifiedLeader(context, {
    ...createProfile('Selin Kaya'),
    verification: { legalName: 'Dance Review Berlin GmbH', businessType: 'company' },
  });
}

async function seedFailedRefund(context, { admin, order }) {
  await context.paymentGateway.setOutcome('refund', 'failed');
  await callOperation(context, admin, 'refundOrder', {
    orderId: order.id,
    itemIds: [order.items[0].id],
    reason: 'Booked two spots by mistake and wrote to us before the class.',
  });
  await runDueJobs(context);
  await context.paymentGateway.setOutcome('refund', 'succeeded');
}

/** The refund follows the seller's payout, so the next payout run finds a negative balance. */
async function seedDisputesAndNegativeBalance(context, admin) {
  const { seller, orders } = await seedPastSales(context, {
    sellerName: 'Viktor Brandt',
    buyerNames: ['Greta Holm', 'Samir Haddad', 'Elif Demir'],
    title: 'Night photography walk',
    categoryId: 'photography',
    description: 'Long exposures along the canal.',
    priceCents: 3500,
  });
  await runWeeklyPayout(withTime(context, subDays(context.clock.now(), 14)), seller);
  await createDispute(withTime(context, subDays(context.clock.now(), 2)), {
    order: orders[0],
    description: 'We waited at the meeting point for 40 minutes and nobody came.',
  });
  await createChargeback(context, { order: orders[1] });
  await seedFailedRefund(context, { admin, order: orders[2] });
  await runWeeklyPayout(context, seller);
}

async function seedFailedPayout(context) {
  const { seller } = await seedPastSales(context, {
    sellerName: 'Hanna Roth',
    buyerNames: ['Felix Winter'],
    title: 'Sourdough in a day',
    categoryId: 'cooking',
    description: 'From starter to loaf.',
    priceCents: 5500,
  });
  await context.paymentGateway.setOutcome('payout', 'failed');
  await runWeeklyPayout(context, seller);
  await context.paymentGateway.setOutcome('payout', 'succeeded');
}

/** Written directly, because a job fails only after eight attempts over two hours. */
async function seedFailedJob({ db, clock }, seller) {
  const createdAt = subDays(clock.now(), 1);
  await db.collection('jobs').add({
    name: 'pollVerification',
    payload: { userId: seller.id },
    status: 'failed',
    runAt: createdAt,
    attemptCount: 8,
    lastError: 'getOnboarding timed out before taking effect',
    createdAt,
  });
}

/** Fills the back office's queues, with accounts of its own so that the test logins see none of it. */
export async function seedBackOffice(context, { users }) {
  await seedFailedJob(context, await seedVerificationInReview(context));
  await seedDisputesAndNegativeBalance(context, users.admin);
  await seedFailedPayout(context);
}
