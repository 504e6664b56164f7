import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../i18n/useFormat.js';
import { DateTimeDialog } from './DateTimeDialog.js';
import { SelectField } from './SelectField.js';

// A day without a daylight saving change, on which every "HH:mm" exists.
const TIME_REFERENCE_DATE = '2024-01-15';

/** `value`, `minimumDate`, `maximumDate` and `initialDate` are "YYYY-MM-DD". */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate,
  display = 'inline',
  clearable = false,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { formatShortDayMonth } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const start = minimumDate ? parseISO(minimumDate) : undefined;
  const end = maximumDate ? parseISO(maximumDate) : undefined;

  function getPickerDate() {
    const dateText = value || initialDate;
    const date = dateText ? parseISO(dateText) : new Date();
    if (start && date < start) return start;
    if (end && date > end) return end;
    return date;
  }

  return (
    <SelectField
      icon={Calendar}
      placeholder={t('fields.chooseDate')}
      valueText={value ? `${formatShortDayMonth(value)} ${value.slice(0, 4)}` : null}
      onPress={() => setIsOpen(true)}
      onClear={clearable ? () => onChange(null) : undefined}
      {...fieldProps}
    >
      {isOpen ? (
        <DateTimeDialog
          mode="date"
          display={display}
          title={fieldProps.label ?? fieldProps.accessibilityLabel}
          initialDate={getPickerDate()}
          minimumDate={start}
          maximumDate={end}
          onConfirm={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </SelectField>
  );
}

/** `value` and `initialTime` are "HH:mm". */
export function TimeField({
  value,
  onChange,
  initialTime = '18:00',
  minuteInterval = 5,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <SelectField
      icon={Clock}
      placeholder={t('fields.chooseTime')}
      valueText={value}
      onPress={() => setIsOpen(true)}
      {...fieldProps}
    >
      {isOpen ? (
        <DateTimeDialog
          mode="time"
          display="spinner"
          minuteInterval={minuteInterval}
          title={fieldProps.label ?? fieldProps.accessibilityLabel}
          initialDate={parseISO(`${TIME_REFERENCE_DATE}T${value || initialTime}`)}
          onConfirm={(date) => onChange(lightFormat(date, 'HH:mm'))}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </SelectField>
  );
}
