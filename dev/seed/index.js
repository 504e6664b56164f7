import { runDueJobs, runSchedule } from '../factories/index.js';
import { seedAccounts } from './accounts.js';
import { seedBackOffice } from './backOffice.js';
import { seedChat } from './chat.js';
import { seedCheckIns } from './checkIns.js';
import { seedCourses } from './courses.js';
import { seedOrders } from './orders.js';
import { seedPayouts } from './payouts.js';
import { seedReviews } from './reviews.js';
import { seedRooms } from './rooms.js';

// Each step gets what the earlier steps returned.
const STEPS = [
  seedAccounts,
  seedCourses,
  seedOrders,
  seedRooms,
  seedCheckIns,
  seedReviews,
  seedChat,
  seedPayouts,
  seedBackOffice,
];

/** Fills an empty database through the real handlers. */
export async function seedDatabase(context) {
  const seed = {};
  for (const runStep of STEPS) {
    Object.assign(seed, await runStep(context, seed));
    await runDueJobs(context);
  }
  await runSchedule(context);
  // Otherwise the pushes of the seeded history would all appear at the first sign-in.
  for (const user of Object.values(seed.users)) await context.pushGateway.takeMessages(user.id);
  return seed;
}
