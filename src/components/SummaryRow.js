import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/index.js';
import { Text } from './Text.js';

const VARIANTS = {
  regular: { label: 'body', value: 'body', color: 'text' },
  muted: { label: 'supporting', value: 'supporting', color: 'textMuted' },
  total: { label: 'rowTitle', value: 'figure', color: 'text' },
};

export function SummaryRow({ label, amount, variant = 'regular', amountColor, style }) {
  const textStyle = VARIANTS[variant];

  return (
    <View accessible aria-label={`${label}, ${amount}`} style={[styles.row, style]}>
      <Text variant={textStyle.label} color={textStyle.color} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={textStyle.value}
        color={amountColor ?? textStyle.color}
        align="right"
        style={styles.amount}
      >
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  // The basis lets a label wrap beside its amount, and moves only a very wide amount below it.
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
});
