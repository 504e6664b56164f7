import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Field, Text, Touchable } from '../../../components/index.js';
import { ISO_WEEKDAYS } from '../../../domain/rooms.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { colors, radii, sizes, spacing } from '../../../theme/index.js';

const FIELD_NAME = 'schedule.weekdays';

/** The seven weekdays in one row. */
export function WeekdaysField({ form }) {
  const { t } = useTranslation('courseEditor');
  const { formatIsoWeekday } = useFormat();
  const { width } = useWindowDimensions();
  const { weekdays } = form.values.schedule;
  // On a narrow screen the row extends into the margins, without outlines, so that each day stays a
  // full target.
  const spareWidth = width - 2 * spacing.screen - ISO_WEEKDAYS.length * sizes.touchTarget;

  function toggleWeekday(weekday) {
    const otherWeekdays = weekdays.filter((candidate) => candidate !== weekday);
    form.setFieldValue(
      FIELD_NAME,
      weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday],
    );
  }

  return (
    <Field label={t('schedule.weekdays')} error={form.getFieldError(FIELD_NAME)}>
      <View style={[styles.row, { marginHorizontal: Math.min(0, spareWidth / 2) }]}>
        {ISO_WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatIsoWeekday(weekday)}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[
                styles.day,
                spareWidth >= 0 && styles.outlinedDay,
                isSelected && styles.selectedDay,
              ]}
            >
              <Text
                variant="supportingMedium"
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {formatIsoWeekday(weekday, 'short')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlinedDay: { borderWidth: sizes.hairline, borderColor: colors.border },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
});
