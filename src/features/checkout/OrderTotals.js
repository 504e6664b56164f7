import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePublicProfile } from '../../api/publicProfiles.js';
import { SummaryRow, Text } from '../../components/index.js';
import { calculateVat } from '../../domain/pricing.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

/** `lines` are `{ label, amountCents }`. The VAT rate is the seller's. */
export function OrderTotals({ lines, totalCents, sellerId }) {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormat();
  const vatPercent = usePublicProfile(sellerId).data?.vatPercent;

  return (
    <View style={styles.totals}>
      {lines.map(({ label, amountCents }) => (
        <SummaryRow key={label} label={label} amount={formatMoney(amountCents)} />
      ))}
      <View>
        <SummaryRow variant="total" label={t('total')} amount={formatMoney(totalCents)} />
        {totalCents > 0 ? (
          <Text variant="supporting" color="textMuted" align="right">
            {vatPercent > 0
              ? t('includesVat', { vatCents: calculateVat(totalCents, vatPercent) })
              : t('noBookingFee')}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
});
