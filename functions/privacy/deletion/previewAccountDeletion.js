import { findDeletionBlocker } from '../../../src/domain/accountDeletion.js';
import { canCancelTicket } from '../../../src/domain/deadlines.js';
import { sumCents } from '../../../src/domain/money.js';
import { canReturnPass } from '../../../src/domain/passes.js';
import { isRentRefundable } from '../../../src/domain/roomBookings.js';
import { readQuery } from '../../firestore/documents.js';
import { selectDocuments } from '../selectDocuments.js';
import { calculateCancellationDebit } from './calculateCancellationDebit.js';
import { readUnpaidEntries } from './unpaidEntries.js';

function readUpcoming(context, collectionName, filters) {
  const query = selectDocuments(context, collectionName, filters);
  return readQuery(query.where('start', '>', context.clock.now()));
}

async function countDocuments(context, collectionName, filters) {
  return (await selectDocuments(context, collectionName, filters).count().get()).data().count;
}

/** Returns the unexpired passes as they are once `cancelledTickets` have returned their visits. */
async function readPassPurchases(context, filters, cancelledTickets) {
  const query = selectDocuments(context, 'passPurchases', { ...filters, status: 'active' });
  const passPurchases = await readQuery(query.where('expiresAt', '>=', context.clock.now()));
  const ticketCounts = new Map();
  for (const { passPurchaseId } of cancelledTickets) {
    ticketCounts.set(passPurchaseId, (ticketCounts.get(passPurchaseId) ?? 0) + 1);
  }
  return passPurchases.map((passPurchase) => ({
    ...passPurchase,
    visitsLeft: passPurchase.visitsLeft + (ticketCounts.get(passPurchase.id) ?? 0),
  }));
}

async function previewPurchases(context) {
  const { userId } = context;
  const now = context.clock.now();
  const [tickets, bookings, waitlistCount] = await Promise.all([
    readUpcoming(context, 'tickets', { holderId: userId, status: 'valid' }),
    readUpcoming(context, 'roomBookings', { renterId: userId, status: 'confirmed' }),
    countDocuments(context, 'waitlistEntries', { userId }),
  ]);
  const cancelledTickets = tickets.filter((ticket) => canCancelTicket(ticket, now));
  const passPurchases = await readPassPurchases(context, { userId }, cancelledTickets);
  const returnedPasses = passPurchases.filter((passPurchase) => canReturnPass(passPurchase, now));
  const refundedBookings = bookings.filter((booking) =>
    isRentRefundable(booking, { cancelledBy: 'renter', cancelledAt: now }),
  );
  return {
    refundedTicketCount: cancelledTickets.length,
    forfeitedTicketCount: tickets.length - cancelledTickets.length,
    refundedPassCount: returnedPasses.length,
    forfeitedVisitCount: passPurchases
      .filter((passPurchase) => !returnedPasses.includes(passPurchase))
      .reduce((total, { visitsLeft }) => total + visitsLeft, 0),
    refundedBookingCount: refundedBookings.length,
    forfeitedBookingCount: bookings.length - refundedBookings.length,
    waitlistCount,
    refundCents:
      sumCents([...cancelledTickets, ...returnedPasses], 'paidCents') +
      sumCents(refundedBookings, 'priceCents'),
  };
}

async function previewSales(context) {
  const { userId } = context;
  const [sessions, tickets, bookings, roomCount, entries] = await Promise.all([
    readUpcoming(context, 'sessions', { leaderId: userId, status: 'scheduled' }),
    readUpcoming(context, 'tickets', { leaderId: userId, status: 'valid' }),
    readUpcoming(context, 'roomBookings', { providerId: userId, status: 'confirmed' }),
    countDocuments(context, 'rooms', { ownerId: userId }),
    readUnpaidEntries(context, userId),
  ]);
  const passPurchases = await readPassPurchases(context, { leaderId: userId }, tickets);
  const debitCents = await calculateCancellationDebit(context, [
    ...tickets,
    ...bookings,
    ...passPurchases,
  ]);
  return {
    sessionCount: sessions.length,
    soldPassCount: passPurchases.filter(({ visitsLeft }) => visitsLeft > 0).length,
    soldBookingCount: bookings.filter(({ renterId }) => renterId !== userId).length,
    roomCount,
    finalBalanceCents: sumCents(entries, 'netCents') - debitCents,
  };
}

/** Returns what a deletion would cancel, refund and pay out, and changes nothing. */
export async function previewAccountDeletion(context) {
  const [purchases, sales] = await Promise.all([previewPurchases(context), previewSales(context)]);
  const verificationStatus = context.user?.verificationStatus ?? 'none';
  const blocker = findDeletionBlocker({ ...sales, verificationStatus });
  return { ...purchases, ...sales, blocker };
}
