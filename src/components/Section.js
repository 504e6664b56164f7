import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/index.js';
import { Text } from './Text.js';
import { TextButton } from './TextButton.js';

/** `action` is `{ label, onPress }`. `gap` separates the children; rows need none. */
export function Section({ title, subtitle, action, gap = 0, children, style }) {
  return (
    <View style={[styles.section, style]}>
      {title ? (
        <View style={styles.header}>
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
          {action ? <TextButton {...action} style={styles.action} /> : null}
        </View>
      ) : null}
      {subtitle ? (
        <Text variant="supporting" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
      <View style={{ gap, marginTop: title ? Math.min(gap, spacing.sm) : 0 }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  action: { justifyContent: 'flex-end', marginVertical: -spacing.sm },
});
