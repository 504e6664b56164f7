import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme/index.js';
import { Icon } from './Icon.js';
import { InsideListContext } from './InsideListContext.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function ListRow({
  title,
  subtitle,
  eyebrow,
  icon,
  leading,
  value,
  amount,
  trailing,
  children,
  onPress,
  destructive = false,
  chevron = Boolean(onPress) && !trailing && !amount && !destructive,
  divider = true,
  numberOfLines,
  style,
  ...containerProps
}) {
  const isInsideList = useContext(InsideListContext);
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[styles.row, divider && !isInsideList && styles.divider, style]}
      {...containerProps}
    >
      {icon ? <Icon icon={icon} size={22} color={destructive ? 'error' : 'textMuted'} /> : leading}
      <View style={styles.text}>
        {eyebrow ? (
          <Text variant="label" color="primary" numberOfLines={2}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          variant="bodyMedium"
          color={destructive ? 'error' : 'text'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="supporting" color="textMuted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text variant="supporting" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {amount ? (
        <Text variant="numeral" maxFontSizeMultiplier={1.5}>
          {amount}
        </Text>
      ) : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {chevron ? <Icon icon={ChevronRight} color="inputBorder" /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: sizes.hairline, borderBottomColor: colors.border },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
  trailing: { maxWidth: '55%' },
});
