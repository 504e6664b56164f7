import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Chip({
  label,
  icon,
  removable = false,
  selected = removable,
  role = 'button',
  accessibilityLabel = label,
  ...touchableProps
}) {
  const color = selected ? 'primary' : 'text';
  const stateProps =
    role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      style={styles.target}
      {...stateProps}
      {...touchableProps}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon icon={icon} size={16} color={color} /> : null}
        <Text variant="supportingMedium" color={color} style={styles.label}>
          {label}
        </Text>
        {removable ? <Icon icon={X} size={14} color={color} /> : null}
      </View>
    </Touchable>
  );
}

/** Wraps chips onto further lines, or with `scroll` keeps one line that runs to the screen's edges. */
export function ChipGroup({ children, scroll = false, style }) {
  if (!scroll) return <View style={[styles.wrappingGroup, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollingGroup, style]}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollingGroup: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
