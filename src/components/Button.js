import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const VARIANTS = {
  primary: { fill: 'primary', pressedFill: 'primaryPressed', content: 'onPrimary' },
  outline: { border: 'primaryBorder', pressedFill: 'primaryTint', content: 'primary' },
  secondary: { border: 'border', fill: 'background', pressedFill: 'surface', content: 'text' },
  ghost: { pressedFill: 'primaryTint', content: 'primary' },
  destructive: { fill: 'error', pressedFill: 'errorPressed', content: 'onPrimary' },
  ghostDestructive: { pressedFill: 'errorTint', content: 'error' },
  onDark: { fill: 'background', pressedFill: 'primarySoft', content: 'text' },
  outlineOnDark: { border: 'primaryBorder', pressedFill: 'primaryRaised', content: 'onPrimary' },
  ghostOnDark: { pressedFill: 'primaryRaised', content: 'onPrimary' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...pressableProps
}) {
  const { fill = 'transparent', border = 'transparent', pressedFill, content } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[pressed ? pressedFill : fill], borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {/* The label stays in the layout while loading, so the button keeps its size. */}
      <View style={[styles.content, loading && styles.hidden]}>
        {icon ? <Icon icon={icon} color={content} /> : null}
        <Text variant="bodyStrong" color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {loading ? (
        <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: opacities.disabled },
});
