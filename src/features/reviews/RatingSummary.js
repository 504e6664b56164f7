import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Stars, Text } from '../../components/index.js';
import { STAR_VALUES } from '../../domain/reviews.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

/** The average and distribution of a course that has at least one review. */
export function RatingSummary({ course: { ratingAvg, ratingCount, ratingDistribution } }) {
  const { t } = useTranslation('reviews');
  const { formatRating } = useFormat();

  function renderBar(stars) {
    const reviewCount = ratingDistribution?.[stars] ?? 0;
    return (
      <View key={stars} style={styles.barRow}>
        <Text aria-hidden variant="caption" color="textMuted" style={styles.barLabel}>
          {stars}
        </Text>
        <ProgressBar
          value={reviewCount}
          max={ratingCount}
          label={t('distribution', { stars, reviewCount })}
          style={styles.bar}
        />
      </View>
    );
  }

  return (
    <View style={styles.summary}>
      <View style={styles.average}>
        <Text variant="hero" maxFontSizeMultiplier={1.3}>
          {formatRating(ratingAvg)}
        </Text>
        <Stars value={ratingAvg} />
        <Text variant="supporting" color="textMuted">
          {t('count', { count: ratingCount })}
        </Text>
      </View>
      <View style={styles.bars}>{STAR_VALUES.map(renderBar)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  average: { maxWidth: '50%', gap: spacing.xs },
  bars: { flex: 1, gap: spacing.xs },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  barLabel: { minWidth: spacing.sm },
  bar: { flex: 1 },
});
