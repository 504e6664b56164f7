import { isOverlapping } from '../../src/domain/availability.js';
import { addDaysToDate, toInstant } from '../../src/domain/dates.js';
import { OperationError } from '../../src/domain/errors.js';
import { assertOwner } from '../access.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { deleteIntervals, readIntervals, writeIntervals } from './occupancy.js';

function toSlot({ date, start, end }, timeZone) {
  const endDate = end === '00:00' ? addDaysToDate(date, 1) : date;
  return { start: toInstant(date, start, timeZone), end: toInstant(endDate, end, timeZone) };
}

/** Makes hours of one date unbookable. A request in them stays open but cannot be accepted. */
export async function blockRoomHours(context, { blockId, roomId, ...hours }) {
  await runSellerTransaction(context, context.userId, async (transaction) => {
    const room = assertOwner(context, await transaction.require(`rooms/${roomId}`), 'ownerId');
    const path = `roomBlocks/${blockId}`;
    const storedBlock = await transaction.get(path);
    if (storedBlock) {
      assertOwner(context, storedBlock, 'ownerId');
      return;
    }
    const slot = toSlot(hours, room.timeZone);
    const block = { ownerId: context.userId, roomId, timeZone: room.timeZone, ...slot };
    if (slot.end <= context.clock.now()) {
      throw new OperationError('block-in-past', `end ${slot.end.toISOString()} has passed`, {
        field: 'end',
      });
    }
    const intervals = await readIntervals(transaction, block, [slot]);
    if (intervals.some((interval) => !interval.isRequest && isOverlapping(interval, slot))) {
      throw new OperationError(
        'block-overlaps',
        `${hours.start}-${hours.end} on ${hours.date} overlaps a booking or block of roomId ${roomId}`,
      );
    }
    transaction.set(path, block);
    await writeIntervals(transaction, block, [
      { id: getIntervalId(blockId), orderId: null, ...slot, isRequest: false },
    ]);
  });
}

export async function unblockRoomHours(context, { blockId }) {
  await runSellerTransaction(context, context.userId, async (transaction) => {
    const block = await transaction.get(`roomBlocks/${blockId}`);
    if (!block) return;
    assertOwner(context, block, 'ownerId');
    transaction.delete(`roomBlocks/${blockId}`);
    await deleteIntervals(transaction, block, [{ ...block, id: getIntervalId(blockId) }]);
  });
}

/** The client chooses `blockId`; the prefix keeps it distinct from every booking id. */
function getIntervalId(blockId) {
  return `block_${blockId}`;
}
