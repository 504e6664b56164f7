import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useFormat } from '../i18n/useFormat.js';
import { useServices } from '../services/ServicesProvider.js';
import { colors } from '../theme/index.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';

// The Android picker reopens, and loses the selection, whenever a handler's identity changes.
function AndroidDialog({ display, onConfirm, onClose, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const handlers = useRef(null);
  useEffect(() => {
    handlers.current = { onConfirm, onClose };
  });
  const handleValueChange = useCallback((event, date) => handlers.current.onConfirm(date), []);
  const handleDismiss = useCallback(() => handlers.current.onClose(), []);

  return (
    <DateTimePicker
      {...pickerProps}
      display={display === 'spinner' ? 'spinner' : 'default'}
      is24Hour
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/** Open while mounted. Android's picker is a dialog of its own; iOS's is a view inside a sheet. */
export function DateTimeDialog({ title, initialDate, onConfirm, onClose, ...pickerProps }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { DateTimePicker } = useServices();
  const [selectedDate, setSelectedDate] = useState(initialDate);

  function confirmDate(date) {
    onClose();
    onConfirm(date);
  }

  if (Platform.OS === 'android') {
    return (
      <AndroidDialog
        {...pickerProps}
        value={selectedDate}
        onConfirm={confirmDate}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={() => confirmDate(selectedDate)} />}
    >
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={title}
        locale={locale}
        themeVariant="light"
        accentColor={colors.primary}
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
