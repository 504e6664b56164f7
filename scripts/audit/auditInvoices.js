import { createLookup, findMismatches, sumField } from './comparisons.js';

function auditNumbering(counterId, lastNumber, invoices) {
  const getInvoices = createLookup(invoices, (invoice) => invoice.sequenceNumber);
  const numbers = new Set([
    ...Array.from({ length: lastNumber }, (_, index) => index + 1),
    ...invoices.map(({ sequenceNumber }) => sequenceNumber),
  ]);
  return [...numbers].flatMap((number) =>
    findMismatches(`invoiceCounters/${counterId}`, {
      [`the count of number ${number}`]: [getInvoices(number).length, number <= lastNumber ? 1 : 0],
    }),
  );
}

function auditOrderDocuments(order, documents, refunds) {
  const isPaid = order.paidAt !== null;
  const completedRefunds = refunds.filter(({ status }) => status === 'succeeded');
  const expectedCents = isPaid ? order.totalCents - sumField(completedRefunds, 'amountCents') : 0;
  return findMismatches(`orders/${order.id}`, {
    'totalCents of its invoice and credit notes': [
      sumField(documents, 'totalCents'),
      expectedCents,
    ],
    ...(expectedCents === 0 && {
      'vatCents of its invoice and credit notes': [sumField(documents, 'vatCents'), 0],
    }),
  });
}

function auditFeeInvoices(invoices, monthlyTotals) {
  const getTotals = createLookup(monthlyTotals, (totals) => totals.id);
  return invoices
    .filter(({ type }) => type === 'fee-invoice')
    .flatMap(({ id, buyerId, month, totalCents }) => {
      const totals = getTotals(`${buyerId}_${month}`);
      const withheldCents = sumField(totals, 'feeCents') + sumField(totals, 'processingCents');
      return findMismatches(`invoices/${id}`, { totalCents: [totalCents, withheldCents] });
    });
}

/** Numbers have no gap or repeat, and an order's documents sum to what the buyer has paid. */
export function auditInvoices({ invoices, invoiceCounters, orders, refunds, monthlyTotals }) {
  const getCounterId = ({ issuerId, year }) => `${issuerId}_${year}`;
  const getCounterInvoices = createLookup(invoices, getCounterId);
  const lastNumbers = new Map(invoiceCounters.map(({ id, lastNumber }) => [id, lastNumber]));
  const counterIds = new Set([...lastNumbers.keys(), ...invoices.map(getCounterId)]);
  const getDocuments = createLookup(invoices, (invoice) => invoice.orderId);
  const getRefunds = createLookup(refunds, (refund) => refund.orderId);
  return [
    ...[...counterIds].flatMap((id) =>
      auditNumbering(id, lastNumbers.get(id) ?? 0, getCounterInvoices(id)),
    ),
    ...orders.flatMap((order) =>
      auditOrderDocuments(order, getDocuments(order.id), getRefunds(order.id)),
    ),
    ...auditFeeInvoices(invoices, monthlyTotals),
  ];
}
