import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** The label above a control, and its `error` text or `hint` below. */
export function Field({ label, optional = false, hint, error, children, style }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <Text variant="supportingMedium" style={styles.text}>
            {label}
          </Text>
          {optional ? (
            <Text variant="supporting" color="textMuted">
              {t('optional')}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
      {error ? (
        <View style={styles.errorRow}>
          <Icon icon={CircleAlert} size={16} color="error" style={styles.errorIcon} />
          <Text variant="supporting" color="error" role="alert" style={styles.text}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="supporting" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surface },
  trailingButton: { marginRight: -spacing.md },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  errorRow: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 2, flexShrink: 0 },
  text: { flexShrink: 1 },
});
