const SUBJECTS = [
  'attendees',
  'blocks',
  'conversations',
  'courses',
  'discountCodes',
  'discover',
  'disputes',
  'favorites',
  'finance',
  'follows',
  'hosting',
  'invoices',
  'messages',
  'notifications',
  'orders',
  'passes',
  'passPurchases',
  'payouts',
  'places',
  'profile',
  'publicProfiles',
  'reviews',
  'roomBookings',
  'rooms',
  'sessions',
  'studios',
  'tickets',
  'verification',
  'waitlist',
];

/**
 * One key builder for each subject. `queryKeys.tickets('upcoming', userId)` identifies a query, and
 * `queryKeys.tickets()` is the prefix that invalidates every ticket query. A key whose result
 * depends on the signed-in user contains the userId.
 */
export const queryKeys = Object.fromEntries(
  SUBJECTS.map((subject) => [subject, (...parameters) => [subject, ...parameters]]),
);
