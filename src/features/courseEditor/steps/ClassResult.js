import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Section, SummaryRow, Text } from '../../../components/index.js';
import { calculateClassResult } from '../../../domain/classResult.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { colors, radii, spacing } from '../../../theme/index.js';

const MAX_SEAT_SEGMENTS = 20;

/** One segment a seat, or proportional segments for a large class. Ochre seats cover the rent. */
function SeatBar({ capacity, rentSeatCount }) {
  const segmentCount = Math.min(capacity, MAX_SEAT_SEGMENTS);
  const rentSegmentCount = Math.ceil((rentSeatCount * segmentCount) / capacity);

  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.seat, index < rentSegmentCount && styles.rentSeat]} />
      ))}
    </View>
  );
}

/** The result of one date. `quote` is the room's, or null at an own address. */
export function ClassResult({ priceCents, capacity, feeSchedule, quote }) {
  const { t } = useTranslation('courseEditor');
  const { formatMoney } = useFormat();
  const rentCents = quote?.slotPriceCents ?? 0;
  const { breakEvenAttendance, fullClassCents } = calculateClassResult({
    priceCents,
    capacity,
    rentCents,
    feeSchedule,
  });

  if (rentCents === 0) {
    return <SummaryRow label={t('price.fullClassLabel')} amount={formatMoney(fullClassCents)} />;
  }
  const coversRent = fullClassCents >= 0;
  return (
    <Section
      title={t('price.withRoom')}
      subtitle={t('price.rent', { name: quote.room.studioName, rentCents })}
      gap={spacing.sm}
    >
      <SeatBar capacity={capacity} rentSeatCount={coversRent ? breakEvenAttendance : capacity} />
      <View style={styles.legend}>
        {coversRent ? (
          <Text variant="supportingMedium">
            {t('price.breakEven', { count: breakEvenAttendance })}
          </Text>
        ) : null}
        <Text variant="supportingMedium">{t('price.fullClass', { fullClassCents })}</Text>
      </View>
      {coversRent ? null : <Banner message={t('price.loss')} />}
      {capacity > quote.room.capacity ? (
        <Banner message={t('errors.capacity-exceeds-room', { limit: quote.room.capacity })} />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  seat: { flex: 1, height: 26, borderRadius: radii.badge, backgroundColor: colors.primary },
  rentSeat: { backgroundColor: colors.ochre },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
