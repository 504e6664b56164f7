import { createLookup, findMismatches } from './comparisons.js';

/** Pass visits and code uses add up. A refund does not return a code use. */
export function auditOffers({ passPurchases, discountCodes, tickets, orders }) {
  const getPassTickets = createLookup(
    tickets.filter(({ status }) => status === 'valid'),
    (ticket) => ticket.passPurchaseId,
  );
  const getCodeOrders = createLookup(
    orders.filter(({ status }) => status !== 'failed'),
    (order) => order.codeId,
  );
  return [
    ...passPurchases.flatMap(({ id, visits, visitsLeft, refundedVisits }) =>
      findMismatches(`passPurchases/${id}`, {
        visitsLeft: [visitsLeft, visits - refundedVisits - getPassTickets(id).length],
      }),
    ),
    ...discountCodes.flatMap(({ id, uses, maxUses }) => [
      ...findMismatches(`discountCodes/${id}`, { uses: [uses, getCodeOrders(id).length] }),
      ...(maxUses !== null && uses > maxUses
        ? [`discountCodes/${id}: uses ${uses} exceeds maxUses ${maxUses}`]
        : []),
    ]),
  ];
}
