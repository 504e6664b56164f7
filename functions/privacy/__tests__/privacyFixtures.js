import * as factories from '../../../dev/factories/index.js';
import { sumCents } from '../../../src/domain/money.js';
import { listDocuments } from '../../../test/support/createTestContext.js';
import { DAY_MS } from '../../../test/support/durations.js';

export const PERSON = { displayName: 'Zoe Quandt', email: 'zq1990@example.com' };
export const ADDRESS = { street: 'Skalitzer Straße 77', postcode: '10997', city: 'Berlin' };
export const VERIFICATION = {
  address: ADDRESS,
  taxNumber: '21/815/08150',
  dateOfBirth: '1990-07-23',
};
export const PERSONAL_DATA_PATTERN = /Quandt|zq1990|Skalitzer|21\/815\/08150|1990-07-23/;

export function requestDeletion(context, user, { authTime = context.clock.now() } = {}) {
  const token = { auth_time: authTime.getTime() / 1000 };
  return factories.callOperation(context, { ...user, token }, 'deleteAccount', {});
}

/** Runs the schedule now and once a day for `dayCount` days. */
export async function runDays(context, dayCount) {
  await factories.runSchedule(context);
  for (let day = 0; day < dayCount; day += 1) {
    context.clock.advance(DAY_MS);
    await factories.runSchedule(context);
  }
}

export async function completeDeletion(context, user) {
  await requestDeletion(context, user);
  await runDays(context, 1);
}

/** Returns the names of the collections in which any document matches `pattern`. */
export async function findCollectionsContaining({ db }, pattern) {
  const names = [];
  for (const collection of await db.listCollections()) {
    const { docs } = await collection.get();
    if (docs.some((snapshot) => pattern.test(JSON.stringify(snapshot.data())))) {
      names.push(collection.id);
    }
  }
  return names;
}

export async function sumPayouts(context, seller) {
  const payouts = await listDocuments(context, 'payouts', { userId: seller.id, status: 'paid' });
  return sumCents(payouts, 'amountCents');
}
