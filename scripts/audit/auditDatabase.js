import { toDocument } from '../../functions/firestore/documents.js';
import { auditInvoices } from './auditInvoices.js';
import { auditLedger } from './auditLedger.js';
import { auditOffers } from './auditOffers.js';
import { auditRooms } from './auditRooms.js';
import { auditSeats } from './auditSeats.js';

const COLLECTION_NAMES = [
  'courses',
  'discountCodes',
  'invoiceCounters',
  'invoices',
  'ledgerEntries',
  'monthlyTotals',
  'orders',
  'passPurchases',
  'payouts',
  'refunds',
  'roomBookings',
  'roomOccupancy',
  'sessions',
  'tickets',
  'waitlistEntries',
];

/** A read-only transaction sees all collections at one instant, and takes no locks. */
function readCollections(db) {
  return db.runTransaction(
    async (transaction) => {
      const data = {};
      for (const name of COLLECTION_NAMES) {
        data[name] = (await transaction.get(db.collection(name))).docs.map(toDocument);
      }
      return data;
    },
    { readOnly: true },
  );
}

/** Returns one line for each inconsistency, starting with the path of the document. */
export async function auditDatabase({ db }) {
  const data = await readCollections(db);
  return [auditSeats, auditOffers, auditLedger, auditInvoices, auditRooms].flatMap((runAudit) =>
    runAudit(data),
  );
}
