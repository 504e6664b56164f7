import { toLocalDate } from '../../src/domain/dates.js';
import { calculateVat } from '../../src/domain/pricing.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

/** Takes the issuer's next number. The counter commits with the document, so there is no gap. */
async function takeNextNumber({ clock }, transaction, { issuerId, timeZone }) {
  const year = Number(toLocalDate(clock.now(), timeZone).slice(0, 4));
  const path = `invoiceCounters/${issuerId}_${year}`;
  const sequenceNumber = ((await transaction.get(path))?.lastNumber ?? 0) + 1;
  transaction.set(path, { issuerId, year, lastNumber: sequenceNumber });
  return { year, sequenceNumber, number: `${year}-${String(sequenceNumber).padStart(4, '0')}` };
}

/** Numbers and stores an immutable invoice or credit note, and queues its PDF. */
export async function issueDocument(context, transaction, document) {
  const numbering = await takeNextNumber(context, transaction, {
    issuerId: document.issuerId,
    timeZone: document.issuer.timeZone,
  });
  transaction.set(`invoices/${document.id}`, {
    ...document,
    ...numbering,
    netCents: document.totalCents - document.vatCents,
    issuedAt: context.clock.now(),
    pdfUrl: `${context.config.functionsUrl}/getInvoicePdf/${document.id}`,
  });
  enqueueJob(context, transaction, 'storeInvoicePdf', { invoiceId: document.id });
  return numbering.number;
}

/** Groups equal items into lines. `amountField` names the amount of one item. */
function createLines(order, items, amountField) {
  const lines = new Map();
  for (const item of items) {
    const { start = null, end = null, visits = null, [amountField]: unitCents } = item;
    const key = `${start?.getTime()}_${unitCents}`;
    const quantity = (lines.get(key)?.quantity ?? 0) + 1;
    lines.set(key, {
      type: order.type,
      title: order.title,
      start,
      end,
      visits,
      quantity,
      unitCents,
      totalCents: quantity * unitCents,
    });
  }
  return [...lines.values()];
}

/** Rent is a business expense, so it defaults to the renter's verified name and address. */
async function readBuyer(transaction, { type, userId, buyerName, billingAddress }) {
  if (billingAddress) {
    const { name = buyerName, ...address } = billingAddress;
    return { name, address };
  }
  const renter = type === 'room' ? await transaction.get(`verifications/${userId}`) : null;
  return { name: renter?.legalName ?? buyerName, address: renter?.address ?? null };
}

/** The invoice has the id of its order. Returns its number. */
export async function issueInvoice(context, transaction, order) {
  const [seller, verification] = await transaction.requireAll([
    `users/${order.sellerId}`,
    `verifications/${order.sellerId}`,
  ]);
  const { legalName, address, taxNumber, vatMode, vatPercent, timeZone } = verification;
  return issueDocument(context, transaction, {
    id: order.id,
    type: 'invoice',
    orderId: order.id,
    issuerId: order.sellerId,
    buyerId: order.userId,
    language: seller.language,
    issuer: { legalName, address, taxNumber, vatMode, vatPercent, timeZone },
    buyer: await readBuyer(transaction, order),
    serviceTimeZone: order.timeZone,
    lines: createLines(order, order.items, 'priceCents'),
    discountCode: order.code,
    discountCents: order.discountCents,
    totalCents: order.totalCents,
    vatCents: calculateVat(order.totalCents, vatPercent),
    correctedInvoice: null,
  });
}

/**
 * The credit note has the id of its refund, and negative amounts. Its VAT is the difference of two
 * running totals, so that the credit notes of a fully refunded order sum to its invoice.
 */
export async function issueCreditNote(context, transaction, refund) {
  const [order, invoice] = await transaction.requireAll([
    `orders/${refund.orderId}`,
    `invoices/${refund.orderId}`,
  ]);
  const { vatPercent } = invoice.issuer;
  const creditedCents = order.creditedCents + refund.amountCents;
  transaction.update(`orders/${order.id}`, { creditedCents });
  const items = refund.lines.map(({ itemId, amountCents }) => ({
    ...order.items.find(({ id }) => id === itemId),
    creditCents: 0 - amountCents,
  }));
  return issueDocument(context, transaction, {
    ...invoice,
    id: refund.id,
    type: 'credit-note',
    lines: createLines(order, items, 'creditCents'),
    discountCode: null,
    discountCents: 0,
    totalCents: -refund.amountCents,
    vatCents:
      calculateVat(order.creditedCents, vatPercent) - calculateVat(creditedCents, vatPercent),
    correctedInvoice: { id: invoice.id, number: invoice.number, issuedAt: invoice.issuedAt },
  });
}
