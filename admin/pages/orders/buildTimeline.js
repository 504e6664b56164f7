function listPaymentEvents({ order, tickets }) {
  const { createdAt, paidAt, totalCents } = order;
  return [
    { type: 'placed', date: createdAt },
    { type: totalCents > 0 ? 'paid' : 'confirmed', date: paidAt, amountCents: totalCents },
    { type: 'ticketsIssued', date: tickets.length > 0 ? paidAt : null, count: tickets.length },
  ];
}

function listRefundEvents({
  status,
  amountCents,
  reason,
  failureReason,
  isChargeback,
  createdAt,
  completedAt,
}) {
  return [
    { type: 'refundStarted', date: createdAt, amountCents, reason },
    // A failure has no timestamp of its own.
    { type: 'refundFailed', date: status === 'failed' ? createdAt : null, reason: failureReason },
    {
      type: isChargeback ? 'refundChargedBack' : 'refundSucceeded',
      date: completedAt,
      amountCents,
    },
  ];
}

function listDisputeEvents({ id: disputeId, source, createdAt, resolvedAt }) {
  return [
    {
      type: source === 'chargeback' ? 'chargeback' : 'problemReported',
      date: createdAt,
      disputeId,
    },
    { type: 'disputeResolved', date: resolvedAt, disputeId },
  ];
}

/** Returns the events `{ type, date, ...values }` of an order's records, oldest first. */
export function buildTimeline(records) {
  const { tickets, refunds, invoices, disputes } = records;
  return [
    ...listPaymentEvents(records),
    ...tickets.map(({ checkedInAt, seatNumber }) => ({
      type: 'checkedIn',
      date: checkedInAt,
      seatNumber,
    })),
    ...disputes.flatMap(listDisputeEvents),
    ...refunds.flatMap(listRefundEvents),
    ...invoices.map((invoice) => ({
      type: invoice.type,
      date: invoice.issuedAt,
      number: invoice.number,
      invoice,
    })),
  ]
    .filter(({ date }) => date !== null)
    .sort((first, second) => first.date - second.date);
}
