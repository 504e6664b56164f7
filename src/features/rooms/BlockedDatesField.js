import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, DateField } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';

export function BlockedDatesField({ form }) {
  const { t } = useTranslation('rooms');
  const { formatShortDate, formatFullDate } = useFormat();
  const today = lightFormat(new Date(), 'yyyy-MM-dd');
  const dates = form.values.blockedDates.filter((date) => date >= today);
  const setDates = (nextDates) =>
    form.setFieldValue('blockedDates', [...new Set(nextDates)].sort());

  return (
    <View>
      <DateField
        label={t('blockedDates.label')}
        placeholder={t('blockedDates.add')}
        hint={t('blockedDates.hint')}
        error={form.getFieldError('blockedDates')}
        optional
        minimumDate={today}
        initialDate={dates.at(-1)}
        onChange={(date) => setDates([...dates, date])}
      />
      <ChipGroup>
        {dates.map((date) => (
          <Chip
            key={date}
            label={formatShortDate(date)}
            accessibilityLabel={t('blockedDates.remove', { date: formatFullDate(date) })}
            removable
            onPress={() => setDates(dates.filter((other) => other !== date))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
