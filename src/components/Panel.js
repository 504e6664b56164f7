import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Panel({ variant = 'surface', icon, title, message, children, style }) {
  return (
    <View style={[styles.panel, variantStyles[variant], style]}>
      {title || message ? (
        <View style={styles.header}>
          {icon ? <Icon icon={icon} /> : null}
          <View style={styles.text}>
            {title ? <Text variant="bodyMedium">{title}</Text> : null}
            {message ? (
              <Text variant="supporting" color="textMuted">
                {message}
              </Text>
            ) : null}
          </View>
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

const variantStyles = StyleSheet.create({
  surface: { backgroundColor: colors.surface },
  tint: { backgroundColor: colors.primaryTint },
  outline: {
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
