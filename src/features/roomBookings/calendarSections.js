import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Chip, ChipGroup, Panel } from '../../components/index.js';
import { joinBlockedRoomTitles } from './calendarEntries.js';
import { DayTimeline } from './DayTimeline.js';
import { RequestCard } from './RequestCard.js';

/** `roomId` null selects all rooms. */
export function RoomFilter({ rooms, roomId, onChange }) {
  const { t } = useTranslation('roomBookings');
  if (rooms.length < 2) return null;
  return (
    <ChipGroup scroll>
      {[{ id: null, title: t('calendar.allRooms') }, ...rooms].map(({ id, title }) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={title}
          selected={id === roomId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
  );
}

/** Shows the most urgent request, and the others on demand, so that the calendar stays in view. */
export function RequestCards({ orders }) {
  const { t } = useTranslation('roomBookings');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOrders = isExpanded ? orders : orders.slice(0, 1);
  const hiddenCount = orders.length - visibleOrders.length;
  return (
    <>
      {visibleOrders.map((order) => (
        <RequestCard key={order.id} order={order} />
      ))}
      {hiddenCount > 0 ? (
        <Button
          variant="ghost"
          compact
          label={t('calendar.moreRequests', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </>
  );
}

export function DayView({ date, rooms, entries, ...entryProps }) {
  const { t } = useTranslation('roomBookings');
  const dayEntries = entries.filter((entry) => entry.date === date);
  const roomTitles = joinBlockedRoomTitles(rooms, date);
  return (
    <>
      {roomTitles ? (
        <Banner
          tone="neutral"
          icon={CalendarOff}
          message={t('calendar.blockedRooms', { roomTitles })}
        />
      ) : null}
      {dayEntries.length > 0 ? (
        <DayTimeline entries={dayEntries} {...entryProps} />
      ) : (
        <Panel
          icon={CalendarDays}
          title={t('calendar.nothingBooked')}
          message={t('calendar.emptyDay')}
        />
      )}
    </>
  );
}
