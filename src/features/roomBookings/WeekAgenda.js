import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { joinBlockedRoomTitles } from './calendarEntries.js';
import { describeEntry, entryStyles } from './entryAppearance.js';

function AgendaDay({ date, isToday, entries, blockedRoomTitles, showsRoom, onEntryPress }) {
  const { t } = useTranslation('roomBookings');
  const format = useFormat();

  return (
    <View style={styles.day}>
      <View accessible role="heading" aria-label={format.formatDate(date)} style={styles.date}>
        <Text variant="label" color={isToday ? 'primary' : 'textMuted'}>
          {format.formatShortWeekday(date)}
        </Text>
        <Text variant="numeral" color={isToday ? 'primary' : 'text'}>
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View style={styles.entries}>
        {blockedRoomTitles ? (
          <View style={[styles.entry, entryStyles.blocked]}>
            <Text variant="supportingMedium">
              {t('calendar.blockedRooms', { roomTitles: blockedRoomTitles })}
            </Text>
          </View>
        ) : null}
        {entries.length === 0 && !blockedRoomTitles ? (
          <Text variant="supporting" color="textMuted">
            {t('calendar.nothingBooked')}
          </Text>
        ) : null}
        {entries.map((entry) => {
          const { title, details } = describeEntry(entry, { t, format, showsRoom });
          return (
            <Touchable
              key={entry.key}
              aria-label={`${title}, ${details}`}
              onPress={() => onEntryPress(entry)}
              style={[styles.entry, entryStyles[entry.status]]}
            >
              <Text variant="supportingMedium">{title}</Text>
              <Text variant="caption" color="textMuted">
                {details}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function WeekAgenda({ dates, today, rooms, entries, ...entryProps }) {
  return (
    <View>
      {dates.map((date) => (
        <AgendaDay
          key={date}
          date={date}
          isToday={date === today}
          blockedRoomTitles={joinBlockedRoomTitles(rooms, date)}
          entries={entries.filter((entry) => entry.date === date)}
          {...entryProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
  },
  date: { minWidth: sizes.touchTarget },
  entries: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  entry: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
