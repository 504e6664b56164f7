import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme/index.js';

/** `step` counts from 1. */
export function StepProgress({ step, stepCount, style }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('step', { step, stepCount })}
      aria-valuemin={1}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={[styles.steps, style]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < step && styles.completed]} />
      ))}
    </View>
  );
}

export function ProgressBar({ value, max = 1, label, style }) {
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  completed: { backgroundColor: colors.primary },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
});
