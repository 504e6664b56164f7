export default {
  errors: {
    'sold-out': "Sold out. There aren't enough spots left on this date.",
    'sales-closed': 'This date has already started, so booking is closed.',
    'session-cancelled': 'This date was cancelled.',
    'course-cancelled': 'This course was cancelled.',
    'seller-unavailable': "This can't be booked right now. Try again later.",
    'price-changed':
      'The price has changed. The new total is {{totalCents, money}}. Nothing was charged.',
    'total-below-minimum':
      "We can't charge {{totalCents, money}}: the smallest payment is {{minimumCents, money}}. Add a ticket or remove the code.",
    'billing-address-required': 'Enter a billing address for the invoice.',
    'too-many-tickets':
      'You can book at most {{limit}} tickets at once. Choose fewer dates or tickets.',
    'code-with-pass': "A discount code can't be combined with a pass.",
    'code-not-found': "This code doesn't exist for this course. Check the spelling.",
    'code-expired': 'This code has expired.',
    'code-used-up': 'This code has been used up.',
    'pass-unavailable': 'This pass is no longer on sale.',
    'pass-refunded': 'This pass was refunded and can no longer be used.',
    'pass-expired': 'Your pass expires before a date you chose.',
    'pass-used-up': "Your pass doesn't have enough visits left.",
    'payments-unavailable': "Payments aren't available right now. Nothing was charged.",
    'payment-expired': 'The time to pay ran out. Anything charged is refunded. You can book again.',
    'payment-failed': "The payment didn't go through. Try again, or use another card.",
    'card-declined': 'Your card was declined. Nothing was charged. Try another card.',
    'insufficient-funds':
      "Your card doesn't have enough funds. Nothing was charged. Try another card.",
    'order-not-completed':
      'This was no longer available when your payment arrived. Anything charged is refunded in full.',
  },
  notificationTypes: {
    'ticket-order-paid': {
      title: "You're booked",
      body_one: 'Your ticket for {{title}} is ready.',
      body_other: 'Your {{count}} tickets for {{title}} are ready.',
    },
    'pass-order-paid': {
      title: 'Your pass is ready',
      body: 'Book a date of {{title}} to use it.',
    },
  },
};
