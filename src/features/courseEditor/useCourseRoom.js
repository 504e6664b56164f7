import { useEffect } from 'react';

import { useLatestRoomOrder, useRoomQuote } from '../../api/roomSearch.js';
import { toLocalDate } from '../../domain/dates.js';
import { getOrderBookingStatus } from '../../domain/roomBookings.js';
import { scheduleInputSchema } from './courseFormSchemas.js';

function findLastBookedDate({ activeOrder, sessions, timeZone }) {
  const lastSlots = [activeOrder?.items.at(-1), sessions?.at(-1)].filter(Boolean);
  const dates = lastSlots.map(({ start }) => toLocalDate(start, timeZone));
  return dates.sort().at(-1) ?? null;
}

/**
 * The room of the edited course. It `isFixed` once requested or booked. `quoteQuery` prices the
 * dates that are still to be booked, and `orderStatus` is the booking status of `latestOrder`.
 */
export function useCourseRoom({ form, courseId, course, sessions }) {
  const { values, setFieldValue } = form;
  const isStoredInRoom = course?.venueType === 'room';
  const orderQuery = useLatestRoomOrder(courseId, { enabled: isStoredInRoom });
  const latestOrder = (isStoredInRoom && orderQuery.data) || null;
  const orderStatus = latestOrder && getOrderBookingStatus(latestOrder);
  const activeOrder = ['requested', 'confirmed'].includes(orderStatus) ? latestOrder : null;
  const fixedRoomId = (isStoredInRoom && course.roomId) || activeOrder?.roomId || null;
  const chosenRoomId = values.venueType === 'room' ? values.roomId : null;
  const roomId = fixedRoomId ?? chosenRoomId;
  const schedule = scheduleInputSchema.safeParse(values.schedule).data;
  const quoteQuery = useRoomQuote({ roomId, courseId, schedule, latestOrder });

  // The choice ends with the booking, so that a declined room is not offered again by default.
  useEffect(() => {
    if (fixedRoomId && values.roomId) setFieldValue('roomId', null);
  }, [fixedRoomId, values.roomId, setFieldValue]);

  const timeZone = course?.timeZone ?? activeOrder?.timeZone;
  return {
    roomId,
    isFixed: fixedRoomId !== null,
    isLoading: orderQuery.isLoading || quoteQuery.isLoading,
    latestOrder,
    orderStatus,
    quoteQuery,
    quote: quoteQuery.isError ? null : (quoteQuery.data ?? null),
    lastBookedDate: fixedRoomId && findLastBookedDate({ activeOrder, sessions, timeZone }),
  };
}
