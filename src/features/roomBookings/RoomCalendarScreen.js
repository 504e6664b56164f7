import { useLocalSearchParams, useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ConnectionBanner,
  DayStrip,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  SegmentedControl,
  TextButton,
} from '../../components/index.js';
import { addDaysToDate } from '../../domain/dates.js';
import { dateSchema } from '../../domain/fields.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { BlockHoursSheet, UnblockSheet } from './blockSheets.js';
import { DayView, RequestCards, RoomFilter } from './calendarSections.js';
import { CalendarSkeleton } from './skeletons.js';
import { useCalendar } from './useCalendar.js';
import { WeekAgenda } from './WeekAgenda.js';
import { WeekEarnings } from './WeekEarnings.js';

const VIEWS = ['day', 'week'];

function WeekNavigation({ date, onChange }) {
  const { t } = useTranslation('roomBookings');
  return (
    <View style={styles.weekNavigation}>
      <IconButton
        icon={ChevronLeft}
        color="primary"
        label={t('calendar.previousWeek')}
        onPress={() => onChange(addDaysToDate(date, -7))}
      />
      <IconButton
        icon={ChevronRight}
        color="primary"
        label={t('calendar.nextWeek')}
        onPress={() => onChange(addDaysToDate(date, 7))}
      />
    </View>
  );
}

function NoRoomsScreen() {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  return (
    <Screen title={t('calendar.title')} fallbackHref="/hosting">
      <EmptyState
        artwork="room"
        title={t('calendar.noRoomsTitle')}
        message={t('calendar.noRoomsMessage')}
        action={{ label: t('calendar.addRoom'), onPress: () => router.push('/my-rooms') }}
      />
    </Screen>
  );
}

/** The optional parameter `date` (YYYY-MM-DD) selects the first day shown. */
export function RoomCalendarScreen() {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  const format = useFormat();
  const calendar = useCalendar(dateSchema.safeParse(useLocalSearchParams().date).data);
  const { query, date, setDate, today, dates, allRooms, rooms, roomId, entries } = calendar;
  const [view, setView] = useState('day');
  const [isBlockSheetVisible, setIsBlockSheetVisible] = useState(false);
  const [selectedBlockEntry, setSelectedBlockEntry] = useState(null);

  if (query.data?.rooms.length === 0) return <NoRoomsScreen />;

  function openEntry(entry) {
    if (entry.status === 'blocked') setSelectedBlockEntry(entry);
    else router.push(`/room-booking/${entry.source.orderId}`);
  }

  function showBlockedDate(blockedDate) {
    setIsBlockSheetVisible(false);
    setDate(blockedDate);
  }

  const viewProps = { rooms, entries, showsRoom: rooms.length > 1, onEntryPress: openEntry };

  return (
    <Screen
      eyebrow={`${format.formatDateRange(dates[0], dates[6])} ${dates[6].slice(0, 4)}`}
      title={format.formatMonth(date)}
      titleTrailing={<WeekNavigation date={date} onChange={setDate} />}
      actions={
        <View style={styles.barActions}>
          <TextButton label={t('calendar.today')} onPress={() => setDate(today)} />
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      }
      fallbackHref="/hosting"
      banner={<ConnectionBanner query={query} />}
      onRefresh={query.refetch}
      footer={
        allRooms.length > 0 ? (
          <Button
            variant="outline"
            label={t('block.title')}
            onPress={() => setIsBlockSheetVisible(true)}
          />
        ) : null
      }
    >
      {view === 'day' ? (
        <DayStrip
          dates={dates}
          value={date}
          markedDates={entries.map((entry) => entry.date)}
          onChange={setDate}
        />
      ) : null}
      <RoomFilter rooms={allRooms} roomId={roomId} onChange={calendar.setRoomId} />
      <RequestCards orders={calendar.requests} />
      <QueryContent query={query} skeleton={<CalendarSkeleton />}>
        {({ bookings }) => (
          <>
            {view === 'day' ? (
              <DayView date={date} {...viewProps} />
            ) : (
              <WeekAgenda dates={dates} today={today} {...viewProps} />
            )}
            <WeekEarnings bookings={bookings} rooms={rooms} dates={dates} />
          </>
        )}
      </QueryContent>
      {isBlockSheetVisible ? (
        <BlockHoursSheet
          rooms={allRooms}
          roomId={roomId}
          date={date}
          today={today}
          onBlocked={showBlockedDate}
          onClose={() => setIsBlockSheetVisible(false)}
        />
      ) : null}
      {selectedBlockEntry ? (
        <UnblockSheet entry={selectedBlockEntry} onClose={() => setSelectedBlockEntry(null)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  barActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  weekNavigation: { flexDirection: 'row', marginRight: -spacing.md },
});
