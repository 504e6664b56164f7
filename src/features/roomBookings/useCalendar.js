import { lightFormat } from 'date-fns/lightFormat';
import { useMemo, useState } from 'react';

import { combineQueries } from '../../api/combineQueries.js';
import { usePendingRequests, useWeekBlocks, useWeekBookings } from '../../api/roomBookings.js';
import { useOwnRooms } from '../../api/rooms.js';
import { useCurrentTime } from '../../components/index.js';
import { addDaysToDate, getWeekStart } from '../../domain/dates.js';
import { createEntries } from './calendarEntries.js';

const NO_DOCUMENTS = [];

/** The selected date and room, with the provider's entries for the week of that date. */
export function useCalendar(initialDate) {
  const today = lightFormat(useCurrentTime(), 'yyyy-MM-dd');
  const [date, setDate] = useState(initialDate ?? today);
  const [roomId, setRoomId] = useState(null);
  const weekStart = getWeekStart(date);
  const roomsQuery = useOwnRooms();
  const query = combineQueries({
    rooms: roomsQuery,
    bookings: useWeekBookings(weekStart),
    blocks: useWeekBlocks(weekStart),
  });
  const { data: allRooms = NO_DOCUMENTS } = roomsQuery;
  const { data: requests = NO_DOCUMENTS } = usePendingRequests();
  const { bookings = NO_DOCUMENTS, blocks = NO_DOCUMENTS } = query.data ?? {};

  const week = useMemo(() => {
    const dates = Array.from({ length: 7 }, (_, index) => addDaysToDate(weekStart, index));
    const rooms = allRooms.filter(({ id }) => roomId === null || id === roomId);
    return { dates, rooms, entries: createEntries({ bookings, blocks, rooms, dates }) };
  }, [weekStart, allRooms, roomId, bookings, blocks]);

  return {
    ...week,
    query,
    today,
    date,
    setDate,
    allRooms,
    roomId,
    setRoomId,
    requests: requests.filter((order) => roomId === null || order.roomId === roomId),
  };
}
