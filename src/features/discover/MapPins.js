import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/index.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

const MAX_FONT_SCALE = 1.3;

export function PricePin({ label, isSelected }) {
  return (
    <View style={styles.target}>
      <View style={[styles.price, isSelected && styles.selected]}>
        <Text
          variant="supportingMedium"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

export function ClusterPin({ count, isSelected }) {
  return (
    <View style={[styles.cluster, isSelected && styles.selected]}>
      <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  price: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  cluster: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.primarySoft,
    backgroundColor: colors.primary,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
});
