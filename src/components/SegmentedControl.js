import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is `[{ value, label }]`. */
export function SegmentedControl({ options, value, onChange, label, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="supportingMedium"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surface },
  // The inset of the selected segment is a border, so that it stays part of the touch target.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  selected: { backgroundColor: colors.background },
});
