import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../i18n/useFormat.js';
import { colors, sizes } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function StarIcon({ isFilled, size }) {
  return (
    <Icon
      icon={Star}
      size={size}
      color={isFilled ? 'primary' : 'inputBorder'}
      fill={isFilled ? colors.primary : 'none'}
    />
  );
}

/** Shows a rating, or with `onChange` lets the user choose one. */
export function Stars({ value, onChange, size = onChange ? 36 : 16, style }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('stars.rating', { rating: formatNumber(value) })}
        style={[styles.row, style]}
      >
        {STAR_COUNTS.map((count) => (
          <StarIcon key={count} isFilled={count <= Math.round(value)} size={size} />
        ))}
      </View>
    );
  }

  return (
    <View role="radiogroup" style={[styles.row, style]}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('stars.option', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.option}
        >
          <StarIcon isFilled={count <= value} size={size} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  option: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
