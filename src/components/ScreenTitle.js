import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/index.js';
import { AdaptiveTitle } from './AdaptiveTitle.js';
import { Text } from './Text.js';

export function ScreenTitle({ eyebrow, title, subtitle, trailing, onDark = false, style }) {
  const mutedColor = onDark ? 'onPrimaryMuted' : 'textMuted';

  return (
    <View style={[styles.container, style]}>
      {eyebrow ? (
        <Text variant="label" color={mutedColor}>
          {eyebrow}
        </Text>
      ) : null}
      <View style={styles.row}>
        <AdaptiveTitle title={title} color={onDark ? 'cream' : 'text'} style={styles.title} />
        {trailing}
      </View>
      {subtitle ? <Text color={mutedColor}>{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
