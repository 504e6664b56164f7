import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ChoiceField,
  Field,
  FormDateField,
  FormTextField,
  SegmentedControl,
  Sheet,
  useIsLargeText,
  useZodForm,
} from '../../components/index.js';
import {
  DEFAULT_RADIUS_KM,
  filterFormSchema,
  listDatePresets,
  NO_FILTERS,
  RADIUS_OPTIONS_KM,
} from '../../domain/courseSearch.js';
import { toLocalDate } from '../../domain/dates.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

function createFormValues(search, formatMoneyInput) {
  const formatAmount = (cents) => (cents === null ? '' : formatMoneyInput(cents));
  return {
    radiusKm: search.radiusKm,
    startDate: search.startDate,
    endDate: search.endDate,
    minPriceCents: formatAmount(search.minPriceCents),
    maxPriceCents: formatAmount(search.maxPriceCents),
  };
}

function DateRangeFields({ form, timeZone }) {
  const { t } = useTranslation('discover');
  const [today] = useState(() => toLocalDate(new Date(), timeZone));
  // On some days two presets cover the same dates; the pressed one shows as selected.
  const [pressedPresetId, setPressedPresetId] = useState(null);
  const presets = listDatePresets(today);
  const { startDate, endDate } = form.values;
  const matchingIds = presets
    .filter((preset) => preset.startDate === startDate && preset.endDate === endDate)
    .map((preset) => preset.id);

  function selectPreset(presetId) {
    const preset = presets.find(({ id }) => id === presetId);
    setPressedPresetId(presetId);
    form.setValues({ ...form.values, startDate: preset.startDate, endDate: preset.endDate });
  }

  return (
    <>
      <ChoiceField
        label={t('filters.when')}
        options={presets.map(({ id }) => ({ value: id, label: t(`filters.presets.${id}`) }))}
        value={matchingIds.includes(pressedPresetId) ? pressedPresetId : matchingIds[0]}
        onChange={selectPreset}
      />
      <FieldPair>
        <FormDateField
          form={form}
          name="startDate"
          label={t('filters.startDate')}
          placeholder={t('filters.anyDate')}
          minimumDate={today}
        />
        <FormDateField
          form={form}
          name="endDate"
          label={t('filters.endDate')}
          placeholder={t('filters.anyDate')}
          minimumDate={startDate ?? today}
        />
      </FieldPair>
    </>
  );
}

function FieldPair({ children: [firstField, secondField] }) {
  const columnStyle = useIsLargeText() ? styles.fullWidth : styles.column;
  return (
    <View style={styles.row}>
      <View style={columnStyle}>{firstField}</View>
      <View style={columnStyle}>{secondField}</View>
    </View>
  );
}

/** Mounted only while open, so that each opening starts from `search`. */
export function FilterSheet({ search, onApply, onClose }) {
  const { t } = useTranslation('discover');
  const { formatMoneyInput } = useFormat();
  const form = useZodForm({
    schema: filterFormSchema,
    initialValues: createFormValues(search, formatMoneyInput),
    onSubmit(changes) {
      onApply(changes);
      onClose();
    },
  });
  const priceFieldProps = { form, prefix: '€', keyboardType: 'decimal-pad', maxLength: 10 };

  function resetForm() {
    const defaults = { ...NO_FILTERS, radiusKm: DEFAULT_RADIUS_KM };
    form.resetForm({ values: createFormValues(defaults, formatMoneyInput) });
  }

  return (
    <Sheet
      visible
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <View style={styles.row}>
          <Button
            variant="secondary"
            label={t('filters.reset')}
            onPress={resetForm}
            style={styles.reset}
          />
          <Button label={t('filters.apply')} onPress={form.submit} style={styles.column} />
        </View>
      }
    >
      <Field label={t('filters.radius')}>
        <SegmentedControl
          value={form.values.radiusKm}
          onChange={(radiusKm) => form.setFieldValue('radiusKm', radiusKm)}
          options={RADIUS_OPTIONS_KM.map((radiusKm) => ({
            value: radiusKm,
            label: String(radiusKm),
          }))}
        />
      </Field>
      <DateRangeFields form={form} timeZone={search.timeZone} />
      <FieldPair>
        <FormTextField {...priceFieldProps} name="minPriceCents" label={t('filters.minPrice')} />
        <FormTextField {...priceFieldProps} name="maxPriceCents" label={t('filters.maxPrice')} />
      </FieldPair>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexBasis: 140 },
  reset: { flexGrow: 1 },
  fullWidth: { width: '100%' },
});
