import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, useIsLargeText } from '../../components/index.js';
import { usePriceLabel } from '../../i18n/usePriceLabel.js';
import { spacing } from '../../theme/index.js';

/** The price of the selected dates for one person, or of one date if none is selected. */
export function BookingBar({ course, selection: { bookableIds, selectedIds }, onBook }) {
  const { t } = useTranslation('course');
  const getPriceLabel = usePriceLabel();
  const isLargeText = useIsLargeText();
  const columnStyle = isLargeText ? null : styles.column;
  const count = selectedIds.length;
  const isSoldOut = bookableIds.length === 0;
  const totalCents = course.priceCents * Math.max(count, 1);

  function describeSelection() {
    if (isSoldOut) return t('pricePerDate');
    return count === 0 ? t('chooseDate') : t('selectedCount', { count });
  }

  return (
    <View style={isLargeText ? styles.stack : styles.bar}>
      <View accessible aria-live="polite" style={columnStyle}>
        <Text variant="numeral" maxFontSizeMultiplier={1.5}>
          {getPriceLabel(totalCents)}
        </Text>
        <Text variant="supporting" color="textMuted">
          {describeSelection()}
        </Text>
      </View>
      <Button
        label={isSoldOut ? t('common:soldOut') : t('book')}
        disabled={count === 0}
        onPress={onBook}
        style={columnStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.sm },
  column: { flex: 1 },
});
