import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, FormTimeField, IconButton, Text } from '../../components/index.js';
import { ISO_WEEKDAYS, MAX_RANGES_PER_DAY, SLOT_STEP_MINUTES } from '../../domain/rooms.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import { DEFAULT_RANGE } from './roomForm.js';

function RangeRow({ form, index, labelValues, onRemove }) {
  const { t } = useTranslation('rooms');
  return (
    <View style={styles.range}>
      {['start', 'end'].map((bound) => (
        <FormTimeField
          key={bound}
          form={form}
          name={`weeklyHours.${index}.${bound}`}
          accessibilityLabel={t(`hours.${bound}`, labelValues)}
          minuteInterval={SLOT_STEP_MINUTES}
          style={styles.time}
        />
      ))}
      <IconButton
        icon={X}
        color="textMuted"
        label={t('hours.remove', labelValues)}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

function WeekdayHours({ form, weekday }) {
  const { t } = useTranslation('rooms');
  const day = useFormat().formatIsoWeekday(weekday);
  const { weeklyHours } = form.values;
  const dayRanges = weeklyHours.filter((range) => range.weekday === weekday);
  const setRanges = (ranges) => form.setFieldValue('weeklyHours', ranges);

  function addRange() {
    const previousRange = dayRanges.at(-1);
    const times = previousRange ? { start: previousRange.end, end: '00:00' } : DEFAULT_RANGE;
    setRanges([...weeklyHours, { weekday, ...times }]);
  }

  function copyToAllDays() {
    setRanges(
      ISO_WEEKDAYS.flatMap((value) => dayRanges.map((range) => ({ ...range, weekday: value }))),
    );
  }

  return (
    <View style={styles.day}>
      <View style={styles.header}>
        <Text variant="bodyMedium" style={styles.dayName}>
          {day}
        </Text>
        {dayRanges.length === 0 ? (
          <Text variant="supporting" color="textMuted">
            {t('hours.closed')}
          </Text>
        ) : (
          <IconButton
            icon={Copy}
            color="textMuted"
            label={t('hours.copy', { day })}
            onPress={copyToAllDays}
          />
        )}
        <IconButton
          icon={Plus}
          color="primary"
          label={t('hours.add', { day })}
          disabled={dayRanges.length >= MAX_RANGES_PER_DAY}
          onPress={addRange}
        />
      </View>
      {dayRanges.map((range, dayIndex) => (
        <RangeRow
          key={dayIndex}
          form={form}
          index={weeklyHours.indexOf(range)}
          labelValues={{ day, position: dayIndex + 1 }}
          onRemove={() => setRanges(weeklyHours.filter((other) => other !== range))}
        />
      ))}
    </View>
  );
}

export function WeeklyHoursField({ form }) {
  const { t } = useTranslation('rooms');
  // The error of a single range shows at its own time field.
  const isEmpty = form.values.weeklyHours.length === 0;
  return (
    <Field error={isEmpty ? form.getFieldError('weeklyHours') : undefined}>
      <Text variant="supporting" color="textMuted">
        {t('hours.hint')}
      </Text>
      <View>
        {ISO_WEEKDAYS.map((weekday) => (
          <WeekdayHours key={weekday} form={form} weekday={weekday} />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: {
    paddingVertical: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  dayName: { flex: 1 },
  range: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginRight: -spacing.md,
    paddingBottom: spacing.sm,
  },
  time: { flex: 1 },
  removeButton: { marginTop: spacing.xs },
});
