import { readQuery } from '../../firestore/documents.js';
import { runTransaction } from '../../firestore/transactions.js';
import { deletePhoto } from '../../media/deletePhoto.js';
import { unblockRoomHours } from '../../rooms/blocks.js';
import { selectDocuments } from '../selectDocuments.js';
import { eraseCourse, eraseRoom } from './anonymizeCourses.js';

/** `createChanges(context, document)` returns the fields to overwrite. */
function createUpdateStep(collectionName, userField, createChanges) {
  const processDocument = (context, document) =>
    context.db.doc(`${collectionName}/${document.id}`).update(createChanges(context, document));
  return { collectionName, userField, processDocument };
}

function createDeleteStep(collectionName, userField, filters) {
  const processDocument = ({ db }, { id }) => db.doc(`${collectionName}/${id}`).delete();
  return { collectionName, userField, filters, processDocument };
}

async function anonymizeBookingNotifications(context, order, parameterName) {
  const filters = { path: `/room-booking/${order.id}` };
  for (const { id } of await readQuery(selectDocuments(context, 'notifications', filters))) {
    const changes = { [`params.${parameterName}`]: context.placeholderName };
    await context.db.doc(`notifications/${id}`).update(changes);
  }
}

async function anonymizePurchase(context, order) {
  const changes = { buyerName: context.placeholderName, billingAddress: null };
  await context.db.doc(`orders/${order.id}`).update(changes);
  if (order.type === 'room') await anonymizeBookingNotifications(context, order, 'renterName');
}

async function anonymizeRoomSale(context, order) {
  const { db, placeholderName } = context;
  await db.doc(`orders/${order.id}`).update({
    sellerName: placeholderName,
    studioName: placeholderName,
    address: '',
    houseRules: '',
  });
  await anonymizeBookingNotifications(context, order, 'providerName');
}

function leaveConversation(context, { id, conversationId }) {
  return runTransaction(context, async (transaction) => {
    const path = `conversations/${conversationId}`;
    const { memberIds } = await transaction.require(path);
    transaction.update(path, {
      memberIds: memberIds.filter((memberId) => memberId !== context.userId),
    });
    transaction.delete(`inboxEntries/${id}`);
  });
}

/** A transaction, because another member's message can replace the preview at any time. */
function anonymizeMessagePreview(context, { id }) {
  return runTransaction(context, async (transaction) => {
    const path = `inboxEntries/${id}`;
    const lastMessage = (await transaction.get(path))?.lastMessage;
    if (lastMessage?.senderId !== context.userId) return;
    transaction.update(path, { lastMessage: { ...lastMessage, senderName: null } });
  });
}

/** The snapshot of a message or review stays, as the message or review itself does. */
function anonymizeReportedContent(context, { targetType }) {
  const isListing = ['course', 'room'].includes(targetType);
  return { authorName: null, ...(isListing && { 'snapshot.text': '', 'snapshot.photos': [] }) };
}

/**
 * A name becomes null where the app words a missing one itself, and otherwise `placeholderName`.
 * Messages precede their previews, which a running trigger can copy again.
 */
export const ERASURE_STEPS = {
  leaveConversations: {
    collectionName: 'inboxEntries',
    userField: 'userId',
    processDocument: leaveConversation,
  },
  anonymizeMessages: createUpdateStep('messages', 'senderId', () => ({ senderName: null })),
  anonymizeMessagePreviews: {
    collectionName: 'inboxEntries',
    userField: 'lastMessage.senderId',
    processDocument: anonymizeMessagePreview,
  },
  anonymizeDirectChats: createUpdateStep('inboxEntries', 'peerId', () => ({
    title: null,
    photoUrl: null,
  })),
  anonymizeReviews: createUpdateStep('reviews', 'userId', () => ({ userName: null })),
  anonymizePurchases: {
    collectionName: 'orders',
    userField: 'userId',
    processDocument: anonymizePurchase,
  },
  anonymizeRoomSales: {
    collectionName: 'orders',
    userField: 'sellerId',
    filters: { type: 'room' },
    processDocument: anonymizeRoomSale,
  },
  anonymizeTickets: createUpdateStep('tickets', 'holderId', ({ placeholderName }) => ({
    holderName: placeholderName,
  })),
  anonymizeBookings: createUpdateStep('roomBookings', 'renterId', ({ placeholderName }) => ({
    renterName: placeholderName,
  })),
  anonymizeSentReports: createUpdateStep('reports', 'reporterId', () => ({
    reporterName: null,
    comment: '',
  })),
  anonymizeReceivedReports: createUpdateStep('reports', 'authorId', anonymizeReportedContent),
  anonymizeAdminActions: createUpdateStep('auditLog', 'adminId', () => ({ adminName: null })),
  eraseCourses: { collectionName: 'courses', userField: 'leaderId', processDocument: eraseCourse },
  deletePasses: createDeleteStep('passes', 'leaderId'),
  deleteDiscountCodes: createDeleteStep('discountCodes', 'leaderId'),
  deleteRoomBlocks: {
    collectionName: 'roomBlocks',
    userField: 'ownerId',
    processDocument: (context, block) => unblockRoomHours(context, { blockId: block.id }),
  },
  eraseRooms: { collectionName: 'rooms', userField: 'ownerId', processDocument: eraseRoom },
  deleteStudios: createDeleteStep('studios', 'ownerId'),
  deletePhotos: {
    collectionName: 'photos',
    userField: 'ownerId',
    processDocument: (context, photo) => deletePhoto(context, photo.id),
  },
  deleteSavedCourses: createDeleteStep('savedCourses', 'userId'),
  deleteFollows: createDeleteStep('follows', 'userId'),
  deleteFollowers: createDeleteStep('follows', 'leaderId'),
  deleteBlocks: createDeleteStep('userBlocks', 'userId'),
  deleteRateLimits: createDeleteStep('rateLimits', 'userId'),
  deleteNotifications: createDeleteStep('notifications', 'userId'),
  deleteFailedNotifications: createDeleteStep('jobs', 'payload.userId', {
    name: 'sendNotification',
    status: 'failed',
  }),
};
