export default {
  approve: {
    label: 'Approve',
    title: 'Approve {{name}}?',
    consequence: 'They can sell and receive payouts from now on, and we notify them.',
    confirm: 'Approve seller',
    done: '{{name}} is verified.',
  },
  reject: {
    label: 'Reject',
    title: 'Reject {{name}}?',
    consequence:
      "They can't sell or receive payouts. They can correct their details and submit again.",
    confirm: 'Reject seller',
    done: '{{name}} is rejected.',
  },
  suspend: {
    label: 'Suspend',
    title: 'Suspend {{name}}?',
    consequence:
      'Their sales and payouts stop, and their courses leave Discover. Tickets already sold stay valid. Only an admin can lift this.',
    confirm: 'Suspend seller',
    done: '{{name}} is suspended.',
  },
  liftSuspension: {
    label: 'Lift suspension',
    title: 'Lift the suspension of {{name}}?',
    consequence:
      'Their sales and payouts resume, their courses return to Discover, and we notify them.',
    confirm: 'Lift suspension',
    done: '{{name}} can sell again.',
  },
  refundItems: {
    label: 'Refund selected',
    title_one: 'Refund this item?',
    title_other: 'Refund {{count}} items?',
    consequence_ticket:
      "The buyer gets {{amountCents, money}} back and the selected tickets stop working. The seller is debited and both are notified. This can't be undone.",
    consequence_pass:
      "The pass is closed and the buyer gets its unused visits back, at most {{amountCents, money}}. The seller is debited and both are notified. This can't be undone.",
    consequence_room:
      "The renter gets {{amountCents, money}} back and the provider is debited. Upcoming course dates in these slots are cancelled and their tickets refunded. This can't be undone.",
    confirm: 'Refund {{amountCents, money}}',
    confirm_pass: 'Refund unused visits',
    done: '{{refundCents, money}} is on its way to the buyer.',
  },
  refundDispute: {
    label: 'Refund buyer',
    title: 'Resolve with a refund?',
    consequence:
      "The buyer gets {{amountCents, money}} back and the rest of the order is cancelled. The seller is debited. This can't be undone.",
    confirm: 'Refund {{amountCents, money}}',
    done: 'Resolved with a refund.',
  },
  refundPassDispute: {
    label: 'Refund buyer',
    title: 'Resolve with a refund?',
    consequence:
      "The pass is closed and the buyer gets its unused visits back, at most {{amountCents, money}}. The seller is debited. This can't be undone.",
    confirm: 'Refund unused visits',
    done: 'Resolved with a refund.',
  },
  dismissDispute: {
    label: 'Close without refund',
    title: 'Close without a refund?',
    consequence:
      "The order stays as it is, and its amount is released for the seller's next payout.",
    confirm: 'Close dispute',
    done: 'Closed without a refund.',
  },
  debitSeller: {
    label: 'Debit seller',
    title: 'Debit the seller?',
    consequence:
      "{{amountCents, money}} of the order is reversed in the seller's balance and the rest of the order is cancelled. The buyer already has the money from their bank and is not paid again.",
    confirm: 'Debit {{amountCents, money}}',
    done: 'The seller is debited.',
  },
  dismissChargeback: {
    label: 'Close without debit',
    title: 'Close without debiting the seller?',
    consequence:
      'The seller keeps their earnings and the order stays valid. Studiolo bears {{amountCents, money}} unless the bank reverses the chargeback.',
    confirm: 'Close dispute',
    done: 'Closed without a debit.',
  },
  removeContent: {
    label: 'Remove',
    title: 'Remove this content?',
    consequence_message: "The message is removed for everyone in the chat. This can't be undone.",
    consequence_review:
      "The review is removed and no longer counts towards the rating. This can't be undone.",
    consequence_course:
      "The course's text and photos are removed. Its upcoming dates are cancelled and everyone who booked is refunded. This can't be undone.",
    consequence_room:
      "The room can't be booked or listed again, and its photos are removed. Confirmed bookings stay. This can't be undone.",
    confirm: 'Remove content',
    done: 'The content is removed.',
  },
  dismissReport: {
    label: 'Dismiss',
    title: 'Dismiss this report?',
    consequence: 'The content stays visible and nobody is notified.',
    confirm: 'Dismiss report',
    done: 'The report is dismissed.',
  },
  retryRefund: {
    label: 'Retry',
    title: 'Retry this refund?',
    consequence:
      'We ask the payment provider again to return {{amountCents, money}} to the buyer. The seller is not debited a second time.',
    confirm: 'Retry refund',
    done: 'The refund is queued again.',
  },
  retryPayout: {
    label: 'Retry',
    title: 'Retry this payout?',
    consequence:
      "{{amountCents, money}} went back to the seller's balance. We now pay everything that is due to their current bank account.",
    confirm: 'Pay due balance',
    done: 'Sent for payout: {{amountCents, money}}.',
  },
  recordRepayment: {
    label: 'Record repayment',
    title: 'Record a repayment?',
    consequence:
      "Do this once the seller's transfer has arrived. We credit the amount to their balance and notify them. This can't be undone.",
    confirm: 'Credit repayment',
    done: 'The repayment is recorded.',
  },
  writeOff: {
    label: 'Write off',
    title: 'Write off this debt?',
    consequence:
      "Studiolo bears the amount. We credit it to the seller's balance and notify them. This can't be undone.",
    confirm: 'Write off amount',
    done: 'The amount is written off.',
  },
  retryJob: {
    label: 'Retry',
    title: 'Retry this job?',
    consequence:
      'The job runs again with the same input. If it keeps failing, it returns to this list.',
    confirm: 'Retry job',
    done: 'The job is queued again.',
  },
};
