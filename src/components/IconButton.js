import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/index.js';
import { formatBadgeCount } from './formatBadgeCount.js';
import { InsideHeaderContext } from './HeaderActions.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ICON_COLORS = { primary: 'onPrimary', onDark: 'onPrimary', raisedOnDark: 'onPrimary' };

/** `label` is the accessible name; it must include `badgeCount` where that matters. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  style,
  ...touchableProps
}) {
  const isInsideHeader = useContext(InsideHeaderContext);
  const isBare = variant === 'plain' || variant === 'onDark';

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        variantStyles[variant],
        isBare && isInsideHeader && styles.alignedToMargin,
        style,
      ]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} size={isBare ? 24 : 20} />
      {badgeCount > 0 ? (
        <View style={styles.badge}>
          <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {formatBadgeCount(badgeCount)}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  // Offsets the space around the icon, so that the icon itself ends at the screen margin.
  alignedToMargin: { left: 10 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

const variantStyles = StyleSheet.create({
  outline: { borderWidth: sizes.hairline, borderColor: colors.border },
  square: {
    width: 48,
    height: 48,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  overlay: { backgroundColor: colors.background },
  primary: { backgroundColor: colors.primary },
  raisedOnDark: { backgroundColor: colors.primaryRaised },
});
