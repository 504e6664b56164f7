import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../i18n/useFormat.js';
import { colors, radii, sizes, spacing } from '../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One week. `dates`, `value` and `markedDates` hold "YYYY-MM-DD"; a marked date gets a dot. */
export function DayStrip({ dates, value, onChange, markedDates = [], style }) {
  const { formatDate, formatShortWeekday } = useFormat();
  const { width } = useWindowDimensions();
  // On a narrow screen the strip extends into the margins, so that each day stays a full target.
  const spareWidth = width - 2 * spacing.screen - dates.length * sizes.touchTarget;
  const marginHorizontal = Math.min(0, spareWidth / 2);

  return (
    <View role="tablist" style={[styles.strip, { marginHorizontal }, style]}>
      {dates.map((date) => {
        const isSelected = date === value;
        const dotColor = isSelected ? colors.onPrimary : colors.primary;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-label={formatDate(date)}
            aria-selected={isSelected}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {formatShortWeekday(date)}
            </Text>
            <Text
              variant="numeral"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {Number(date.slice(-2))}
            </Text>
            <View
              style={[styles.dot, markedDates.includes(date) && { backgroundColor: dotColor }]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.primary },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
});
