import { OperationError } from '../../src/domain/errors.js';
import { ACTIVE_BOOKING_STATUSES } from '../../src/domain/roomBookings.js';
import { MAX_STUDIOS } from '../../src/domain/rooms.js';
import { assertOwner } from '../access.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { resolveVenue } from '../geocoding/resolveVenue.js';

/** The studio fields that each of its rooms copies, so that a search reads rooms only. */
export function summarizeStudio({ name, address, city, lat, lng, timeZone }) {
  return { studioName: name, address, city, lat, lng, timeZone };
}

async function assertBelowStudioLimit({ db, userId }, transaction) {
  const studios = await transaction.query(db.collection('studios').where('ownerId', '==', userId));
  if (studios.length >= MAX_STUDIOS) {
    throw new OperationError('too-many-studios', `userId ${userId} has ${studios.length} studios`, {
      limit: MAX_STUDIOS,
    });
  }
}

async function assertNoUpcomingBookings({ db, clock }, transaction, studioId) {
  const bookings = await transaction.query(
    db
      .collection('roomBookings')
      .where('studioId', '==', studioId)
      .where('status', 'in', ACTIVE_BOOKING_STATUSES)
      .where('end', '>', clock.now())
      .limit(1),
  );
  if (bookings.length > 0) {
    throw new OperationError(
      'studio-has-bookings',
      `address of studioId ${studioId} cannot change while it has upcoming bookings`,
    );
  }
}

export async function saveStudio(context, { studioId, ...venue }) {
  const { address, city, lat, lng, timeZone, isConfirmed } = await resolveVenue(venue);
  if (!isConfirmed) {
    throw new OperationError('pin-required', `address "${address}" needs a pin`, { field: 'pin' });
  }
  await runSellerTransaction(context, context.userId, async (transaction) => {
    const path = `studios/${studioId}`;
    const previousStudio = await transaction.get(path);
    if (previousStudio) assertOwner(context, previousStudio, 'ownerId');
    else await assertBelowStudioLimit(context, transaction);
    if (previousStudio && previousStudio.address !== address) {
      await assertNoUpcomingBookings(context, transaction, studioId);
    }

    const studio = {
      ownerId: context.userId,
      name: venue.name,
      venue,
      address,
      city,
      lat,
      lng,
      timeZone,
      createdAt: previousStudio?.createdAt ?? context.clock.now(),
    };
    transaction.set(path, studio);
    const rooms = await transaction.query(
      context.db.collection('rooms').where('studioId', '==', studioId),
    );
    rooms.forEach((room) => transaction.update(`rooms/${room.id}`, summarizeStudio(studio)));
  });
  return { studioId };
}
