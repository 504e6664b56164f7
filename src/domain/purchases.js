/** An abandoned or replaced checkout moved no money, so the purchase history leaves it out. */
export function isPurchase({ status, refundedCents }) {
  return refundedCents > 0 || (status !== 'pending' && status !== 'failed');
}

/** Returns the order's state from the buyer's point of view. */
export function getPurchaseStatus({ status, totalCents, refundedCents, creditedCents }) {
  if (status === 'failed') return refundedCents > 0 ? 'returned' : 'failed';
  if (status === 'pending' || status === 'authorized') return status;
  // A refund counts as credited once the gateway has confirmed it.
  if (refundedCents > creditedCents) return 'refunding';
  if (refundedCents > 0) return refundedCents === totalCents ? 'refunded' : 'partly-refunded';
  if (status === 'refunded') return 'cancelled';
  return totalCents > 0 ? 'paid' : 'booked';
}

/** An item keeps the times of the purchase; its ticket has those after a later change of date. */
export function applyTicketTimes(order, tickets) {
  const items = order.items.map((item) => {
    const ticket = tickets.find(({ id }) => id === item.id);
    return ticket ? { ...item, start: ticket.start, end: ticket.end } : item;
  });
  return { ...order, items: items.sort((first, second) => first.start - second.start) };
}

/** Groups an order's items by session or slot. A pass is one group without `start`. */
export function groupOrderItems({ items, cancellations = {} }) {
  const groups = new Map();
  for (const { id, start, end, visits, priceCents, isRevoked } of items) {
    const key = start?.getTime();
    if (!groups.has(key)) {
      groups.set(key, { id, start, end, visits, quantity: 0, cancelledCount: 0, totalCents: 0 });
    }
    const group = groups.get(key);
    group.quantity += 1;
    // A room booking that is cancelled too late for a refund is not revoked.
    group.cancelledCount += isRevoked || cancellations[id] ? 1 : 0;
    group.totalCents += priceCents;
  }
  return [...groups.values()];
}
