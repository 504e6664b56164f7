import { randomUUID } from 'node:crypto';

import { requireDocument } from '../../functions/firestore/documents.js';
import { callOperation, createVerifiedProvider } from './accounts.js';
import { createDraftCourse, publishCourse } from './courses.js';
import { payOrder, placeOrder } from './orders.js';

export function createWeeklyHours(
  start = '08:00',
  end = '22:00',
  weekdays = [1, 2, 3, 4, 5, 6, 7],
) {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

/** Returns the studio document, with its `provider` and the `input` that saved it. */
export async function createStudio(context, { provider, ...overrides } = {}) {
  const owner = provider ?? (await createVerifiedProvider(context));
  const input = {
    studioId: randomUUID(),
    name: 'Studio Licht',
    street: 'Reichenberger Straße 124',
    postcode: '10999',
    city: 'Berlin',
    pin: { lat: 52.4949, lng: 13.4338 },
    ...overrides,
  };
  await callOperation(context, owner, 'saveStudio', input);
  const studio = await requireDocument(context, `studios/${input.studioId}`);
  return { ...studio, provider: owner, input };
}

/** Returns the room document, with its `provider`, `studio` and the `input` that saved it. */
export async function createRoom(context, { provider, studio, ...overrides } = {}) {
  const roomStudio = studio ?? (await createStudio(context, { provider }));
  const input = {
    roomId: randomUUID(),
    studioId: roomStudio.id,
    title: 'Large hall',
    photoIds: [],
    amenities: ['mats', 'daylight'],
    houseRules: 'No street shoes. Please air the room when you leave.',
    capacity: 20,
    hourlyPriceCents: 2800,
    bookingMode: 'instant',
    weeklyHours: createWeeklyHours(),
    blockedDates: [],
    active: true,
    ...overrides,
  };
  await callOperation(context, roomStudio.provider, 'saveRoom', input);
  const room = await requireDocument(context, `rooms/${input.roomId}`);
  return { ...room, provider: roomStudio.provider, studio: roomStudio, input };
}

export function editRoom(context, room, changes) {
  return callOperation(context, room.provider, 'saveRoom', { ...room.input, ...changes });
}

/**
 * Orders `room` for `course`, or for a new draft with the remaining options of `createDraftCourse`.
 * Returns the unpaid order document with its `buyer`, `clientSecret` and `course`.
 */
export async function createPendingRoomOrder(context, { room, course, ...courseOptions }) {
  const roomCourse =
    course ?? (await createDraftCourse(context, { venueType: 'room', ...courseOptions }));
  const ids = { roomId: room.id, courseId: roomCourse.id };
  const { schedule } = await requireDocument(context, `courses/${roomCourse.id}`);
  const quote = await callOperation(context, roomCourse.leader, 'quoteRoom', { ...ids, schedule });
  const order = await placeOrder(context, roomCourse.leader, {
    ...ids,
    type: 'room',
    requestId: randomUUID(),
    expectedTotalCents: (quote.freeSlotCount + quote.conflicts.length) * quote.slotPriceCents,
  });
  return { ...order, course: roomCourse };
}

/** The order is paid for an instant room, and authorized for a request room. */
export async function createRoomOrder(context, options) {
  const pendingOrder = await createPendingRoomOrder(context, options);
  return { ...(await payOrder(context, pendingOrder)), course: pendingOrder.course };
}

export function acceptRoomRequest(context, order) {
  return callOperation(context, { id: order.sellerId }, 'acceptRoomRequest', { orderId: order.id });
}

/** Returns a published course in `room`, with its `sessions` and its `roomOrder`. */
export async function createRoomCourse(context, options) {
  const roomOrder = await createRoomOrder(context, options);
  if (roomOrder.status === 'authorized') await acceptRoomRequest(context, roomOrder);
  return { ...(await publishCourse(context, roomOrder.course)), roomOrder };
}

export async function createRoomBlock(context, { room, ...hours }) {
  const blockId = randomUUID();
  const input = { blockId, roomId: room.id, ...hours };
  await callOperation(context, room.provider, 'blockRoomHours', input);
  return requireDocument(context, `roomBlocks/${blockId}`);
}
