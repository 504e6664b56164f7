import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

/** The price of the selected dates for one person, or of one date if none is selected. */
export function BookingBar({ course, selection: { bookableIds, selectedIds }, onBook }) {
  const { t } = useTranslation('course');
  const { formatPrice } = useFormat();
  const count = selectedIds.length;
  const isSoldOut = bookableIds.length === 0;
  const totalCents = course.priceCents * Math.max(count, 1);

  function describeSelection() {
    if (isSoldOut) return t('pricePerDate');
    return count === 0 ? t('chooseDate') : t('selectedCount', { count });
  }

  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.price}>
        <Text variant="numeral">
          {totalCents === 0 ? t('common:free') : formatPrice(totalCents)}
        </Text>
        <Text variant="supporting" color="textMuted">
          {describeSelection()}
        </Text>
      </View>
      <Button
        label={isSoldOut ? t('common:soldOut') : t('book')}
        disabled={count === 0}
        onPress={onBook}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  price: { flex: 1 },
  button: { flex: 1 },
});
