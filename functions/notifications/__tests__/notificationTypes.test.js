import en from '../../../src/i18n/en/index.js';
import { createPushPayload } from '../createPushPayload.js';

// Every type that functions/ sends. Several are built from a status, so no search can list them.
const NOTIFICATION_TYPES = [
  ...['broadcast', 'course-message', 'direct-message', 'new-course'],
  ...['ticket-order-paid', 'pass-order-paid', 'session-cancelled', 'session-changed'],
  ...['waitlist-offer', 'waitlist-offer-expired'],
  ...['refund-succeeded', 'payment-returned', 'payout-paid', 'payout-failed', 'fee-invoice-issued'],
  ...['room-booked', 'room-requested', 'room-payment-failed'],
  ...['accepted', 'declined', 'expired', 'missed', 'withdrawn'].map((end) => `room-request-${end}`),
  ...['renter', 'provider', 'support'].map((actor) => `room-cancelled-by-${actor}`),
  ...['verified', 'rejected', 'suspended'].map((status) => `verification-${status}`),
  ...['dispute-opened', 'dispute-refunded', 'dispute-dismissed', 'order-cancelled-by-support'],
  ...['message', 'review', 'course', 'room'].map((targetType) => `${targetType}-removed`),
];

test('every notification type has its text in exactly one namespace', () => {
  const wordedTypes = Object.values(en).flatMap(({ notificationTypes = {} }) =>
    Object.keys(notificationTypes),
  );

  expect(wordedTypes.sort()).toEqual([...NOTIFICATION_TYPES].sort());
});

test('an unknown type gets the general text', () => {
  const payload = createPushPayload({ id: 'n1', type: 'future-type', params: {}, path: '/' }, 'en');

  expect(payload.title).toBe('News from Studiolo');
});
