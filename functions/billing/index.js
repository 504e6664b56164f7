import { ledgerExportSchema } from '../../src/domain/finance.js';
import { exportLedger } from './exportLedger.js';
import { issueFeeInvoices, startFeeInvoices } from './feeInvoices.js';
import { getInvoicePdf } from './getInvoicePdf.js';
import { storeInvoicePdf } from './invoiceFiles.js';
import { createWeeklyPayouts, retryWeeklyPayout, startWeeklyPayouts } from './payouts.js';
import { sendPayout } from './sendPayout.js';

export const operations = {
  // A former seller keeps access to their own books.
  exportLedger: { inputSchema: ledgerExportSchema, access: 'user', handler: exportLedger },
};

export const jobs = {
  createWeeklyPayouts,
  retryWeeklyPayout,
  sendPayout,
  issueFeeInvoices,
  storeInvoicePdf,
};

export const scheduledTasks = { startWeeklyPayouts, startFeeInvoices };

export const httpHandlers = { getInvoicePdf };

export const webhookHandlers = {
  'payout.updated': (context, event) => sendPayout(context, { payoutId: event.reference }),
};
