import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, sizes, spacing } from '../theme/index.js';

// Keeps the light status bar legible on any photo.
function StatusBarGradient() {
  return (
    <View style={styles.gradient}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.text} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.text} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarGradient)" />
      </Svg>
    </View>
  );
}

/** The top bar of an edge-to-edge screen: transparent over the photo, opaque over the text below. */
export function FloatingBar({ leading, actions, isOpaque }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, isOpaque && styles.opaque, { paddingTop: insets.top + spacing.xs }]}>
      {isOpaque ? null : <StatusBarGradient />}
      {leading}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  opaque: {
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
