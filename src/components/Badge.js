import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { background, foreground } = tones[tone];

  // The outer row keeps the badge at its content's width in a column and centred in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon ? <Icon icon={icon} size={14} color={foreground} /> : null}
        <Text variant="caption" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
