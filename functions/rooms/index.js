import { z } from 'zod';

import {
  centsSchema,
  coordinatesSchema,
  createIdListSchema,
  createIntegerSchema,
  idSchema,
} from '../../src/domain/fields.js';
import { MAX_CAPACITY, MAX_RADIUS_KM, MAX_UPCOMING_SESSIONS } from '../../src/domain/limits.js';
import { roomBlockSchema, roomSchema, studioSchema } from '../../src/domain/rooms.js';
import { scheduleSchema } from '../../src/domain/schedule.js';
import { blockRoomHours, unblockRoomHours } from './blocks.js';
import {
  cancelRoomBookings,
  cancelSessionBooking,
  cancelSessionsWithoutRoom,
} from './cancelBookings.js';
import { withdrawCourseRoomOrders } from './openOrders.js';
import {
  acceptRoomRequest,
  captureRoomPayment,
  declineOverlappedRequest,
  declineRoomRequest,
  withdrawRoomOrder,
} from './requests.js';
import { saveRoom } from './saveRoom.js';
import { saveStudio } from './saveStudio.js';
import { quoteRoom, searchRooms } from './searchRooms.js';

const DEFAULT_RADIUS_KM = 25;

const orderIdSchema = z.object({ orderId: idSchema });
const quoteFields = { schedule: scheduleSchema, courseId: idSchema.nullable().default(null) };

// Whoever has switched a role off can still close the bookings that they are a party to.
export const operations = {
  saveStudio: { inputSchema: studioSchema, access: 'provider', handler: saveStudio },
  saveRoom: { inputSchema: roomSchema, access: 'provider', handler: saveRoom },
  blockRoomHours: { inputSchema: roomBlockSchema, access: 'provider', handler: blockRoomHours },
  unblockRoomHours: {
    inputSchema: z.object({ blockId: idSchema }),
    access: 'provider',
    handler: unblockRoomHours,
  },
  searchRooms: {
    inputSchema: z.object({
      ...quoteFields,
      coordinates: coordinatesSchema,
      radiusKm: createIntegerSchema(1, MAX_RADIUS_KM).default(DEFAULT_RADIUS_KM),
      capacity: createIntegerSchema(1, MAX_CAPACITY),
    }),
    access: 'leader',
    handler: searchRooms,
  },
  quoteRoom: {
    inputSchema: z.object({ ...quoteFields, roomId: idSchema }),
    access: 'leader',
    handler: quoteRoom,
  },
  acceptRoomRequest: { inputSchema: orderIdSchema, access: 'user', handler: acceptRoomRequest },
  declineRoomRequest: { inputSchema: orderIdSchema, access: 'user', handler: declineRoomRequest },
  withdrawRoomOrder: { inputSchema: orderIdSchema, access: 'user', handler: withdrawRoomOrder },
  cancelRoomBookings: {
    inputSchema: orderIdSchema.extend({
      bookingIds: createIdListSchema(MAX_UPCOMING_SESSIONS),
      expectedRefundCents: centsSchema,
    }),
    access: 'user',
    handler: cancelRoomBookings,
  },
};

export const jobs = {
  cancelSessionBooking,
  cancelSessionsWithoutRoom,
  captureRoomPayment,
  declineOverlappedRequest,
  withdrawCourseRoomOrders,
};
