import { toInstant, toLocalDate } from '../../src/domain/dates.js';
import { addMonthsToMonth } from '../../src/domain/finance.js';
import { sumCents } from '../../src/domain/money.js';
import { readDocument, readDocuments, readQuery } from '../firestore/documents.js';
import { createLedgerCsv } from './createLedgerCsv.js';

function getPeriodRange(period, timeZone) {
  const isYear = period.length === 4;
  const firstMonth = isYear ? `${period}-01` : period;
  const nextMonth = addMonthsToMonth(firstMonth, isYear ? 12 : 1);
  return {
    start: toInstant(`${firstMonth}-01`, '00:00', timeZone),
    end: toInstant(`${nextMonth}-01`, '00:00', timeZone),
  };
}

function readInRange(query, field, { start, end }) {
  return readQuery(query.where(field, '>=', start).where(field, '<', end).orderBy(field));
}

async function readById(context, collectionName, ids) {
  const paths = [...new Set(ids.filter(Boolean))].map((id) => `${collectionName}/${id}`);
  const documents = await readDocuments(context, paths);
  return new Map(documents.filter(Boolean).map((document) => [document.id, document]));
}

/** An invoice has the id of its order, and a credit note that of its refund. */
function getInvoiceId(entry) {
  return entry.refundId ?? entry.orderId;
}

function groupEntriesByInvoice(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getInvoiceId(entry) ?? entry.id;
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }
  return [...groups.values()];
}

/** One row for each invoice and credit note, and for each entry without an order. */
async function readLedgerRows(context, range) {
  const source = context.db.collection('ledgerEntries').where('sellerId', '==', context.userId);
  const entries = await readInRange(source, 'createdAt', range);
  const payoutIds = entries.map(({ payoutId }) => payoutId);
  const [invoices, payouts] = await Promise.all([
    readById(context, 'invoices', entries.map(getInvoiceId)),
    readById(context, 'payouts', payoutIds),
  ]);

  return groupEntriesByInvoice(entries).map((group) => {
    const [{ type, title, createdAt, orderId }] = group;
    const invoice = invoices.get(getInvoiceId(group[0]));
    const payoutDates = group.map(({ payoutId }) => payouts.get(payoutId)?.date).filter(Boolean);
    const row = {
      instant: createdAt,
      type,
      netCents: sumCents(group, 'netCents'),
      payoutDates: [...new Set(payoutDates)].sort().join(' '),
    };
    if (!orderId) return row;
    return {
      ...row,
      title,
      number: invoice?.number,
      name: invoice?.buyer.name,
      vatCents: invoice?.vatCents,
      grossCents: sumCents(group, 'grossCents'),
      feeCents: -sumCents(group, 'feeCents'),
      processingCents: -sumCents(group, 'processingCents'),
    };
  });
}

/** Rent is paid by card, so it is not in the renter's ledger. */
async function readRentRows({ db, userId }, range) {
  const source = db.collection('invoices').where('buyerId', '==', userId);
  return (await readInRange(source, 'issuedAt', range))
    .filter(({ lines }) => lines[0].type === 'room')
    .map(({ issuedAt, number, issuer, lines, totalCents }) => ({
      instant: issuedAt,
      type: 'rent',
      number,
      name: issuer.legalName,
      title: lines[0].title,
      rentCents: -totalCents,
    }));
}

export async function exportLedger(context, { period, language }) {
  const verification = await readDocument(context, `verifications/${context.userId}`);
  const { timeZone } = verification ?? context.config.operator;
  const range = getPeriodRange(period, timeZone);
  const rows = (await Promise.all([readLedgerRows(context, range), readRentRows(context, range)]))
    .flat()
    .sort((a, b) => a.instant - b.instant)
    .map((row) => ({ ...row, date: toLocalDate(row.instant, timeZone) }));
  return {
    fileName: `studiolo-${period}.csv`,
    content: createLedgerCsv(rows, language),
    rowCount: rows.length,
  };
}
