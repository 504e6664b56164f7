import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** A row with `label` and the buttons "Decrease <label>" and "Increase <label>". */
export function Stepper({
  label,
  hint,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
  disabled = false,
  style,
}) {
  const { t } = useTranslation();
  // A screen reader speaks the changed value of the focused button.
  const valueText = formatValue(value);

  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <Text variant="bodyMedium">{label}</Text>
        {hint ? (
          <Text variant="supporting" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          variant="outline"
          label={t('stepper.decrease', { label })}
          aria-valuetext={valueText}
          disabled={disabled || value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="numeral" align="center" maxFontSizeMultiplier={1.5} style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon={Plus}
          variant="outline"
          label={t('stepper.increase', { label })}
          aria-valuetext={valueText}
          disabled={disabled || value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  text: { flexGrow: 1, flexBasis: 96 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { minWidth: spacing.xxxl },
});
