import { toLocalDate } from '../../src/domain/dates.js';
import { OperationError } from '../../src/domain/errors.js';
import { MAX_ROOMS } from '../../src/domain/rooms.js';
import { assertOwner, assertVerified } from '../access.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueRemovedPhotoDeletion } from '../media/enqueueRemovedPhotoDeletion.js';
import { readOwnedPhotos } from '../media/readOwnedPhotos.js';
import { summarizeStudio } from './saveStudio.js';

async function assertBelowRoomLimit({ db, userId }, transaction) {
  const rooms = await transaction.query(db.collection('rooms').where('ownerId', '==', userId));
  if (rooms.length >= MAX_ROOMS) {
    throw new OperationError('too-many-rooms', `userId ${userId} has ${rooms.length} rooms`, {
      limit: MAX_ROOMS,
    });
  }
}

function assertEditable(context, room, studioId) {
  assertOwner(context, room, 'ownerId');
  if (room.isRemoved)
    throw new OperationError('room-removed', `an admin removed roomId ${room.id}`);
  if (room.studioId !== studioId) {
    throw new OperationError('invalid-input', `studioId of roomId ${room.id} cannot change`);
  }
}

/** Creates or updates a room. Existing bookings are never affected. */
export async function saveRoom(context, { roomId, photoIds, ...fields }) {
  const photoPlaceholders = await readOwnedPhotos(context, photoIds);
  await runSellerTransaction(context, context.userId, async (transaction) => {
    const path = `rooms/${roomId}`;
    const previousRoom = await transaction.get(path);
    if (previousRoom) assertEditable(context, previousRoom, fields.studioId);
    else await assertBelowRoomLimit(context, transaction);
    const studio = await transaction.require(`studios/${fields.studioId}`);
    assertOwner(context, studio, 'ownerId');
    if (fields.active && !previousRoom?.active) assertVerified(context.user);

    const now = context.clock.now();
    const today = toLocalDate(now, studio.timeZone);
    transaction.set(path, {
      ...(previousRoom ?? { ownerId: context.userId, createdAt: now }),
      ...fields,
      ...summarizeStudio(studio),
      photos: photoIds,
      photoPlaceholders,
      amenities: [...new Set(fields.amenities)],
      weeklyHours: [...fields.weeklyHours].sort(
        (a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start),
      ),
      blockedDates: [...new Set(fields.blockedDates)].filter((date) => date >= today).sort(),
      updatedAt: now,
    });
    const previousPhotoIds = previousRoom?.photos ?? [];
    enqueueRemovedPhotoDeletion(context, transaction, { previousPhotoIds, photoIds });
  });
  return { roomId };
}
