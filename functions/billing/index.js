import { ledgerExportSchema } from '../../src/domain/finance.js';
import { refreshDueBalance } from './balances.js';
import { exportLedger } from './exportLedger.js';
import { issueFeeInvoice, issueFeeInvoices, startFeeInvoices } from './feeInvoices.js';
import { getInvoicePdf } from './getInvoicePdf.js';
import { storeInvoicePdf } from './invoiceFiles.js';
import {
  createScheduledPayout,
  createWeeklyPayouts,
  payRemainingEntries,
  startWeeklyPayouts,
} from './payouts.js';
import { sendPayout } from './sendPayout.js';

export const operations = {
  // A former seller keeps access to their own books.
  exportLedger: { inputSchema: ledgerExportSchema, access: 'user', handler: exportLedger },
};

export const jobs = {
  createWeeklyPayouts,
  createScheduledPayout,
  payRemainingEntries,
  sendPayout,
  refreshDueBalance,
  issueFeeInvoices,
  issueFeeInvoice,
  storeInvoicePdf,
};

export const scheduledTasks = { startWeeklyPayouts, startFeeInvoices };

export const httpHandlers = { getInvoicePdf };

export const webhookHandlers = {
  'payout.updated': (context, event) => sendPayout(context, { payoutId: event.reference }),
};
