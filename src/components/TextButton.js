import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A text action without horizontal padding, so that it aligns with the screen margin. */
export function TextButton({
  label,
  icon,
  color = 'primary',
  accessibilityLabel = label,
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={accessibilityLabel} style={[styles.button, style]} {...touchableProps}>
      {icon ? <Icon icon={icon} color={color} /> : null}
      <Text variant="bodyMedium" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
