export const ACTORS = ['guest', 'stranger', 'owner', 'counterparty', 'admin'];

const SIGNED_IN = ['stranger', 'owner', 'counterparty', 'admin'];
const SELLERS = ['stranger', 'owner', 'counterparty'];
const OWNER = ['owner'];
const COUNTERPARTY = ['counterparty'];
const ADMIN = ['admin'];

const ADDRESS = { street: 'Oranienstraße 25', postcode: '10999', city: 'Berlin' };
const COORDINATES = { lat: 52.5, lng: 13.42 };
const REASON = 'Checked with both sides.';

const selectCourse = ({ course }) => ({ courseId: course.id });
const selectDraft = ({ draft }) => ({ courseId: draft.id });
const selectSession = ({ course }) => ({ sessionId: course.sessions[1].id });
const selectRequest = ({ roomRequest }) => ({ orderId: roomRequest.id });

/** Operation name -> `[the actors that may call it with this input, (fixture) => a valid input]`. */
// prettier-ignore
export const OPERATION_TABLE = {
  acceptRoomRequest: [OWNER, selectRequest],
  blockRoomHours: [OWNER, ({ room }) => ({ blockId: 'block', roomId: room.id, date: '2027-03-21', start: '10:00', end: '11:00' })],
  cancelCourse: [OWNER, selectCourse],
  cancelRoomBookings: [['owner', 'counterparty'], ({ roomOrder }) => ({ orderId: roomOrder.id, bookingIds: [roomOrder.items[0].id], expectedRefundCents: 4200 })],
  cancelSession: [OWNER, selectSession],
  cancelTicket: [COUNTERPARTY, ({ order }) => ({ ticketId: order.tickets[0].id })],
  checkDiscountCode: [SIGNED_IN, ({ course }) => ({ courseId: course.id, code: 'CLAY10' })],
  checkInTicket: [OWNER, ({ imminentTicket }) => ({ admissionId: 'admission', ticketId: imminentTicket.id, sessionId: imminentTicket.sessionId, method: 'manual', admittedAt: '2027-03-01T11:00:00Z' })],
  confirmOrder: [COUNTERPARTY, ({ order }) => ({ orderId: order.id })],
  createDiscountCode: [SELLERS, ({ discountCode }) => ({ ...discountCode, code: 'NEW', maxUses: 5, validUntil: '2027-04-01' })],
  createOrder: [SIGNED_IN, ({ course }) => ({ type: 'ticket', requestId: 'request', courseId: course.id, sessionIds: [course.sessions[2].id], quantity: 1, code: 'CLAY10', expectedTotalCents: 1800, billingAddress: { ...ADDRESS, name: 'Mia Berg' } })],
  createReport: [['stranger', 'counterparty', 'admin'], ({ room }) => ({ targetType: 'room', targetId: room.id, reason: 'spam', comment: 'Not a room' })],
  decideVerification: [ADMIN, ({ actors }) => ({ userId: actors.owner.id, status: 'suspended', reason: REASON })],
  declineRoomRequest: [OWNER, selectRequest],
  deleteAccount: [SIGNED_IN, () => ({})],
  deleteDraft: [OWNER, selectDraft],
  describeLocation: [ACTORS, () => ({ coordinates: COORDINATES })],
  exportAccountData: [SIGNED_IN, () => ({ cursor: { sectionName: 'tickets', documentId: 'ticket' } })],
  exportLedger: [SIGNED_IN, () => ({ period: '2027-03', language: 'de' })],
  geocodeVenue: [SIGNED_IN, () => ADDRESS],
  getFeeSchedule: [SIGNED_IN, () => ({})],
  joinCourseChat: [SIGNED_IN, selectCourse],
  joinWaitlist: [SIGNED_IN, (fixture) => ({ ...selectSession(fixture), quantity: 1 })],
  leaveWaitlist: [SIGNED_IN, selectSession],
  markAllNotificationsRead: [SIGNED_IN, () => ({})],
  markNotificationRead: [OWNER, ({ notification }) => ({ notificationId: notification.id })],
  openDirectChat: [['stranger', 'counterparty'], ({ room }) => ({ userId: room.ownerId, roomId: room.id })],
  previewAccountDeletion: [SIGNED_IN, () => ({})],
  previewBalanceSettlement: [ADMIN, () => ({ sellerId: 'debtor' })],
  previewCourseCancellation: [OWNER, selectCourse],
  previewSessionCancellation: [OWNER, selectSession],
  publishCourse: [OWNER, selectDraft],
  quoteRoom: [SELLERS, ({ room, draft }) => ({ roomId: room.id, schedule: draft.schedule })],
  refundOrder: [ADMIN, ({ order }) => ({ orderId: order.id, itemIds: [order.items[0].id], reason: REASON })],
  removePushToken: [ACTORS, () => ({ pushToken: 'token' })],
  reportProblem: [COUNTERPARTY, ({ order }) => ({ orderId: order.id, category: 'other', description: 'Nobody came.' })],
  rescheduleTicket: [COUNTERPARTY, ({ order, course }) => ({ ticketId: order.tickets[0].id, sessionId: course.sessions[2].id })],
  resolveDispute: [ADMIN, ({ dispute }) => ({ disputeId: dispute.id, shouldRefund: true, reason: REASON })],
  resolveReport: [ADMIN, ({ report }) => ({ reportId: report.id, shouldRemove: true, reason: REASON })],
  retryJob: [ADMIN, () => ({ jobId: 'failed-job' })],
  retryPayout: [ADMIN, () => ({ payoutId: 'failed-payout' })],
  retryRefund: [ADMIN, () => ({ refundId: 'failed-refund' })],
  returnPass: [COUNTERPARTY, ({ passPurchase }) => ({ passPurchaseId: passPurchase.id })],
  saveCourse: [OWNER, ({ course }) => course.input],
  saveNotificationPreferences: [SIGNED_IN, () => ({ newCourses: true })],
  savePass: [OWNER, ({ pass }) => ({ passId: pass.id, courseId: pass.courseId, visits: 5, priceCents: 9000, validDays: 30, active: true })],
  saveProfile: [SIGNED_IN, () => ({ displayName: 'Mia', city: 'Berlin', photoId: null, roles: ['leader'], language: 'de' })],
  savePushToken: [SIGNED_IN, () => ({ pushToken: 'token' })],
  saveReview: [COUNTERPARTY, ({ course }) => ({ courseId: course.id, stars: 4, text: 'Good' })],
  saveRoom: [OWNER, ({ room }) => ({ ...room.input, weeklyHours: room.weeklyHours.slice(0, 1), blockedDates: ['2027-04-01'] })],
  saveStudio: [OWNER, ({ room }) => room.studio.input],
  searchPlaces: [ACTORS, () => ({ text: 'Berl' })],
  searchRooms: [SELLERS, ({ draft }) => ({ coordinates: COORDINATES, capacity: 5, radiusKm: 10, schedule: draft.schedule })],
  sendBroadcast: [OWNER, ({ course }) => ({ requestId: 'request', courseId: course.id, body: 'We start later.' })],
  settleBalance: [ADMIN, () => ({ sellerId: 'debtor', type: 'write-off', amountCents: 55, expectedDueCents: -55, reason: REASON })],
  submitVerification: [SELLERS, () => ({ requestId: 'request', legalName: 'Mia Berg', dateOfBirth: '1990-01-01', address: ADDRESS, businessType: 'individual', taxNumber: '14/123/45678', vatMode: 'rate', vatPercent: 19, iban: 'DE89370400440532013000' })],
  unblockRoomHours: [OWNER, ({ roomBlock }) => ({ blockId: roomBlock.id })],
  undoCheckIn: [OWNER, ({ imminentTicket }) => ({ ticketId: imminentTicket.id, admissionIds: ['admission'] })],
  updateDiscountCode: [OWNER, ({ discountCode }) => discountCode],
  verifyTicket: [OWNER, ({ imminentTicket, qrToken }) => ({ sessionId: imminentTicket.sessionId, qrToken })],
  withdrawRoomOrder: [COUNTERPARTY, selectRequest],
};
