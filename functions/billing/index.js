import { createWeeklyPayouts, startWeeklyPayouts } from './payouts.js';
import { sendPayout } from './sendPayout.js';

export const jobs = { createWeeklyPayouts, sendPayout };

export const scheduledTasks = { startWeeklyPayouts };

export const webhookHandlers = {
  'payout.updated': (context, event) => sendPayout(context, { payoutId: event.reference }),
};
