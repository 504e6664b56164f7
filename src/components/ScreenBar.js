import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme/index.js';
import { HeaderActions } from './HeaderActions.js';
import { Text } from './Text.js';

/** The fixed row at the top of a screen. */
export function ScreenBar({ leading, title, actions, onDark, hasDivider }) {
  // Equal sides centre the title.
  const sideStyle = [styles.side, actions && styles.wideSide];
  return (
    <View style={[styles.bar, hasDivider && styles.divider]}>
      <View style={title ? sideStyle : styles.leading}>{leading}</View>
      {title ? (
        <Text
          variant="bodyStrong"
          role="heading"
          color={onDark ? 'onPrimary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <HeaderActions style={title ? sideStyle : null}>{actions}</HeaderActions>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: 'transparent',
  },
  divider: { borderBottomColor: colors.border },
  leading: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  side: { flexGrow: 1, flexShrink: 0, minWidth: sizes.touchTarget, flexDirection: 'row' },
  wideSide: { minWidth: sizes.touchTarget * 1.5 },
  title: { flexShrink: 1 },
});
