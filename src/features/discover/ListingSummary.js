import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/index.js';
import { calculateDistanceKm } from '../../domain/geography.js';
import { useFormat } from '../../i18n/useFormat.js';
import { usePriceLabel } from '../../i18n/usePriceLabel.js';
import { spacing } from '../../theme/index.js';

function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

function Rating({ ratingAvg, ratingCount }) {
  const { t } = useTranslation('discover');
  const rating = useFormat().formatRating(ratingAvg);
  return (
    <View style={styles.rating}>
      <Icon icon={Star} size={14} color="textMuted" />
      <Text
        variant="supporting"
        color="textMuted"
        aria-label={t('card.rating', { rating, count: ratingCount })}
      >
        {`${rating} (${ratingCount})`}
      </Text>
    </View>
  );
}

export function ListingSummary({ listing, origin, notice }) {
  const { t } = useTranslation('discover');
  const { formatDistance, formatRelativeDay, formatTime } = useFormat();
  const getPriceLabel = usePriceLabel();
  const { start, timeZone, ratingCount } = listing;
  const scheduleText =
    start &&
    joinParts([
      formatRelativeDay(start, timeZone),
      formatTime(start, timeZone),
      listing.isSeries && t('card.series'),
    ]);
  const venueText = joinParts([
    listing.venueName || listing.address,
    origin && formatDistance(calculateDistanceKm(origin, listing)),
  ]);

  return (
    <View style={styles.summary}>
      <Text variant="label" color={notice ? 'warning' : 'primary'}>
        {notice ?? scheduleText}
      </Text>
      <View style={styles.titleRow}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {listing.title}
        </Text>
        <Text variant="numeral" maxFontSizeMultiplier={1.5}>
          {getPriceLabel(listing.priceCents)}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="supporting" color="textMuted" numberOfLines={2} style={styles.venue}>
          {ratingCount > 0 ? `${venueText}\u00A0·` : venueText}
        </Text>
        {ratingCount > 0 ? (
          <Rating ratingAvg={listing.ratingAvg} ratingCount={ratingCount} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1, paddingTop: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  venue: { flexShrink: 1 },
});
