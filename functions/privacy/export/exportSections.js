// A document that names a second person is exported through `fields`, an allow-list, so that a field
// added later cannot expose that person.

const REFUND_FIELDS = ['orderId', 'title', 'amountCents', 'reason', 'status', 'createdAt'];
const DISPUTE_FIELDS = ['orderId', 'title', 'amountCents', 'category', 'status', 'createdAt'];
const REPORT_FIELDS = ['targetType', 'targetId', 'reason', 'status', 'createdAt'];
// prettier-ignore
const ORDER_FIELDS = [
  'type', 'title', 'courseId', 'roomId', 'status', 'failureReason', 'items', 'code', 'discountCents',
  'totalCents', 'refundedCents', 'cancellations', 'invoiceNumber', 'createdAt', 'paidAt',
];
// prettier-ignore
const TICKET_FIELDS = [
  'orderId', 'courseId', 'title', 'venueName', 'start', 'end', 'seatNumber', 'status',
  'cancellationReason', 'paidCents', 'passPurchaseId', 'checkIn', 'checkedInAt', 'createdAt',
];
// prettier-ignore
const PASS_PURCHASE_FIELDS = [
  'orderId', 'courseId', 'title', 'status', 'visits', 'visitsLeft', 'paidCents', 'purchasedAt',
  'expiresAt',
];
// prettier-ignore
const BOOKING_FIELDS = [
  'orderId', 'roomId', 'roomTitle', 'courseTitle', 'start', 'end', 'priceCents', 'status',
  'cancelledBy',
];
// prettier-ignore
const INVOICE_FIELDS = [
  'type', 'number', 'orderId', 'issuedAt', 'lines', 'discountCents', 'netCents', 'vatCents',
  'totalCents', 'correctedInvoice',
];

/** Section name -> `[collectionName, the field that holds the userId, fields]`, in export order. */
// prettier-ignore
export const EXPORT_SECTIONS = {
  purchases: ['orders', 'userId', [...ORDER_FIELDS, 'buyerName', 'billingAddress']],
  tickets: ['tickets', 'holderId', [...TICKET_FIELDS, 'holderName', 'admissions']],
  passPurchases: ['passPurchases', 'userId', PASS_PURCHASE_FIELDS],
  waitlistEntries: ['waitlistEntries', 'userId'],
  refundsReceived: ['refunds', 'userId', REFUND_FIELDS],
  invoicesReceived: ['invoices', 'buyerId', [...INVOICE_FIELDS, 'buyer']],
  problemsReported: ['disputes', 'userId', [...DISPUTE_FIELDS, 'description', 'resolution']],
  savedCourses: ['savedCourses', 'userId'],
  follows: ['follows', 'userId'],
  blockedUsers: ['userBlocks', 'userId'],
  reviews: ['reviews', 'userId'],
  messages: ['messages', 'senderId'],
  chats: ['inboxEntries', 'userId', ['conversationId', 'type', 'isMuted', 'lastReadAt']],
  notifications: ['notifications', 'userId', ['type', 'path', 'isRead', 'createdAt']],
  reportsSent: ['reports', 'reporterId', [...REPORT_FIELDS, 'comment']],
  reportsReceived: ['reports', 'authorId', [...REPORT_FIELDS, 'snapshot']],
  photos: ['photos', 'ownerId'],
  courses: ['courses', 'leaderId'],
  sessions: ['sessions', 'leaderId'],
  passes: ['passes', 'leaderId'],
  discountCodes: ['discountCodes', 'leaderId'],
  roomsRented: ['roomBookings', 'renterId', BOOKING_FIELDS],
  studios: ['studios', 'ownerId'],
  rooms: ['rooms', 'ownerId'],
  roomBlocks: ['roomBlocks', 'ownerId'],
  roomsRentedOut: ['roomBookings', 'providerId', [...BOOKING_FIELDS, 'netCents']],
  sales: ['orders', 'sellerId', [...ORDER_FIELDS, 'feeCents', 'processingCents']],
  refundsGiven: ['refunds', 'sellerId', REFUND_FIELDS],
  invoicesIssued: ['invoices', 'issuerId', [...INVOICE_FIELDS, 'issuer']],
  disputedSales: ['disputes', 'sellerId', [...DISPUTE_FIELDS, 'resolution']],
  ledgerEntries: ['ledgerEntries', 'sellerId'],
  monthlyTotals: ['monthlyTotals', 'sellerId'],
  payouts: ['payouts', 'userId'],
  adminActions: ['auditLog', 'adminId', ['action', 'adminName', 'createdAt']],
  rateLimits: ['rateLimits', 'userId'],
};
