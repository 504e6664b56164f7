import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { assignColumns, getDrawnEnd, getVisibleHours } from './calendarEntries.js';
import { describeEntry, entryStyles } from './entryAppearance.js';

const HOUR_HEIGHT = 64;
const LABEL_WIDTH = 48;
const LABEL_HEIGHT = 16;
const ENTRY_GAP = 2;
const TWO_LINE_MINUTES = 75;

function TimelineEntry({ entry, startHour, hourHeight, showsRoom, onPress }) {
  const { t } = useTranslation('roomBookings');
  const format = useFormat();
  const { title, details } = describeEntry(entry, { t, format, showsRoom });
  const drawnMinutes = getDrawnEnd(entry) - entry.start;
  const position = {
    top: (entry.start / 60 - startHour) * hourHeight,
    height: (drawnMinutes / 60) * hourHeight,
    left: `${(100 * entry.columnIndex) / entry.columnCount}%`,
    width: `${100 / entry.columnCount}%`,
  };

  return (
    <View style={[styles.entryFrame, position]}>
      <Touchable
        aria-label={`${title}, ${details}`}
        onPress={() => onPress(entry)}
        style={[styles.entry, entryStyles[entry.status]]}
      >
        <Text variant="supportingMedium" numberOfLines={1}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={drawnMinutes < TWO_LINE_MINUTES ? 1 : 2}
        >
          {details}
        </Text>
      </Touchable>
    </View>
  );
}

/** `entries` are those of one date, and at least one. */
export function DayTimeline({ entries, showsRoom, onEntryPress }) {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const hourHeight = HOUR_HEIGHT * scale;
  const { startHour, endHour } = getVisibleHours(entries);
  const hours = Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);

  return (
    <View style={[styles.timeline, { height: (endHour - startHour) * hourHeight }]}>
      {hours.map((hour, index) => (
        <View
          key={hour}
          aria-hidden
          style={[styles.hour, { top: index * hourHeight - (LABEL_HEIGHT * scale) / 2 }]}
        >
          <Text variant="caption" color="textMuted" style={{ width: LABEL_WIDTH * scale }}>
            {`${String(hour % 24).padStart(2, '0')}:00`}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
      <View style={[styles.entries, { marginLeft: LABEL_WIDTH * scale }]}>
        {assignColumns(entries).map((entry) => (
          <TimelineEntry
            key={entry.key}
            entry={entry}
            startHour={startHour}
            hourHeight={hourHeight}
            showsRoom={showsRoom}
            onPress={onEntryPress}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginVertical: spacing.sm },
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  hourLine: { flex: 1, height: sizes.hairline, backgroundColor: colors.border },
  entries: { flex: 1 },
  entryFrame: { position: 'absolute', padding: ENTRY_GAP },
  entry: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
