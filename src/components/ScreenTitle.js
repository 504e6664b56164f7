import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/index.js';
import { Text } from './Text.js';

const LONG_TITLE_LENGTH = 48;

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
        <Text
          variant={title?.length > LONG_TITLE_LENGTH ? 'section' : 'title'}
          role="heading"
          color={onDark ? 'cream' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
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
