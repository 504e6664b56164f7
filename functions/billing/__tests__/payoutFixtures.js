import {
  createPaidOrder,
  createPublishedCourse,
  runSchedule,
} from '../../../dev/factories/index.js';
import { sumCents } from '../../../src/domain/money.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

export const FIRST_MONDAY = '2027-03-08T06:00:00Z';
export const SECOND_MONDAY = '2027-03-15T06:00:00Z';

/** Sells one €20 ticket for Thursday 4 March. The course meets again on 11 March. */
export async function createSale() {
  const context = createTestContext();
  const course = await createPublishedCourse(context, { schedule: { weekCount: 2 } });
  const order = await createPaidOrder(context, { course });
  return { context, course, order, sellerId: course.leader.id };
}

export async function runScheduleAt(context, instant) {
  context.clock.setTime(instant);
  await runSchedule(context);
}

export async function listPayoutAmounts(context) {
  return (await listDocuments(context, 'payouts')).map(({ amountCents }) => amountCents);
}

export async function readBalanceCents(context) {
  return sumCents(await listDocuments(context, 'ledgerEntries'), 'netCents');
}
