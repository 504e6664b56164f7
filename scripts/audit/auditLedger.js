import { createLookup, findMismatches, sumField } from './comparisons.js';

function filterByType(entries, type) {
  return entries.filter((entry) => entry.type === type);
}

function auditOrder(order, entries, refunds) {
  const sales = filterByType(entries, 'sale');
  const isPaid = order.paidAt !== null;
  return findMismatches(`orders/${order.id}`, {
    'ledger grossCents': [
      sumField(entries, 'grossCents'),
      isPaid ? order.totalCents - order.refundedCents : 0,
    ],
    'ledger feeCents of sales': [sumField(sales, 'feeCents'), isPaid ? order.feeCents : 0],
    'ledger processingCents of sales': [
      sumField(sales, 'processingCents'),
      isPaid ? order.processingCents : 0,
    ],
    refundedCents: [order.refundedCents, sumField(refunds, 'amountCents')],
  });
}

function auditEntry({ id, grossCents, feeCents, processingCents, netCents }) {
  return findMismatches(`ledgerEntries/${id}`, {
    netCents: [netCents, grossCents - feeCents - processingCents],
  });
}

function auditMonth(id, { totals, entries, rentEntries }) {
  const subjects = Object.values(totals.subjects ?? {});
  const compareTotal = (name, expectedCents) => ({
    [name]: [totals[name] ?? 0, expectedCents],
    [`${name} of its subjects`]: [sumField(subjects, name), expectedCents],
  });
  return findMismatches(`monthlyTotals/${id}`, {
    ...compareTotal('grossCents', sumField(filterByType(entries, 'sale'), 'grossCents')),
    ...compareTotal('refundCents', 0 - sumField(filterByType(entries, 'refund'), 'grossCents')),
    ...compareTotal('feeCents', sumField(entries, 'feeCents')),
    ...compareTotal('processingCents', sumField(entries, 'processingCents')),
    ...compareTotal('netCents', sumField(entries, 'netCents')),
    ...compareTotal('rentCents', sumField(rentEntries, 'grossCents')),
  });
}

function auditMonthlyTotals({ monthlyTotals, orderEntries, orders }) {
  const buyerIds = new Map(orders.map(({ id, userId }) => [id, userId]));
  const getSellerTotalsId = ({ sellerId, month }) => `${sellerId}_${month}`;
  // A provider's entry is also the renter's rent.
  const getRenterTotalsId = ({ orderId, month }) => `${buyerIds.get(orderId)}_${month}`;
  const roomEntries = orderEntries.filter(({ orderType }) => orderType === 'room');
  const getEntries = createLookup(orderEntries, getSellerTotalsId);
  const getRentEntries = createLookup(roomEntries, getRenterTotalsId);
  const totalsById = new Map(monthlyTotals.map((totals) => [totals.id, totals]));
  const ids = new Set([
    ...totalsById.keys(),
    ...orderEntries.map(getSellerTotalsId),
    ...roomEntries.map(getRenterTotalsId),
  ]);
  return [...ids].flatMap((id) =>
    auditMonth(id, {
      totals: totalsById.get(id) ?? {},
      entries: getEntries(id),
      rentEntries: getRentEntries(id),
    }),
  );
}

function auditPayout({ id, amountCents, status }, entries, reversals) {
  const debits = filterByType(entries, 'payout');
  return findMismatches(`payouts/${id}`, {
    amountCents: [amountCents, sumField(entries, 'netCents') - sumField(debits, 'netCents')],
    'ledger debit': [sumField(debits, 'netCents'), -amountCents],
    'ledger reversal': [sumField(reversals, 'netCents'), status === 'failed' ? amountCents : 0],
  });
}

function findDanglingReferences(entries, fieldName, documents) {
  const ids = new Set(documents.map(({ id }) => id));
  return entries
    .filter((entry) => entry[fieldName] !== null && !ids.has(entry[fieldName]))
    .map((entry) => `ledgerEntries/${entry.id}: ${fieldName} ${entry[fieldName]} does not exist`);
}

/** The ledger equals orders minus refunds, and matches its monthly totals and payouts. */
export function auditLedger({ ledgerEntries, orders, refunds, monthlyTotals, payouts }) {
  const orderEntries = ledgerEntries.filter(({ orderId }) => orderId !== null);
  const getOrderEntries = createLookup(orderEntries, (entry) => entry.orderId);
  const getRefunds = createLookup(refunds, (refund) => refund.orderId);
  const getPayoutEntries = createLookup(ledgerEntries, (entry) => entry.payoutId);
  const getReversals = createLookup(ledgerEntries, (entry) => entry.reversedPayoutId);
  return [
    ...orders.flatMap((order) =>
      auditOrder(order, getOrderEntries(order.id), getRefunds(order.id)),
    ),
    ...orderEntries.flatMap(auditEntry),
    ...auditMonthlyTotals({ monthlyTotals, orderEntries, orders }),
    ...payouts.flatMap((payout) =>
      auditPayout(payout, getPayoutEntries(payout.id), getReversals(payout.id)),
    ),
    ...findDanglingReferences(ledgerEntries, 'orderId', orders),
    ...findDanglingReferences(ledgerEntries, 'payoutId', payouts),
  ];
}
