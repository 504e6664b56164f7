import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, Text, Touchable } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, spacing } from '../../theme/index.js';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const CHART_HEIGHT = 156;
const VALUE_WIDTH = 88;
const SKELETON_BAR_HEIGHTS = [44, 76, 92, 84, 112, 60];

function Bar({ month, netCents, maxCents, isSelected, onSelect }) {
  const { t } = useTranslation('finance');
  const { formatPrice, formatShortMonth } = useFormat();
  const height = Math.max(MIN_BAR_HEIGHT, (netCents / maxCents) * MAX_BAR_HEIGHT);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('chart.bar', { month, cents: netCents })}
      onPress={() => onSelect(month)}
      style={styles.column}
    >
      {isSelected ? (
        <Text
          variant="supportingMedium"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.value}
        >
          {formatPrice(Math.round(netCents / 100) * 100)}
        </Text>
      ) : null}
      <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
      <Text
        variant="caption"
        color={isSelected ? 'text' : 'textMuted'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {formatShortMonth(month)}
      </Text>
    </Touchable>
  );
}

export function RevenueChart({ bars, selectedMonth, onSelect }) {
  const { t } = useTranslation('finance');
  const maxCents = Math.max(1, ...bars.map(({ netCents }) => netCents));
  const hasEarnings = bars.some(({ netCents }) => netCents > 0);

  return (
    <View
      role="radiogroup"
      aria-label={t('chart.label')}
      style={[styles.chart, !hasEarnings && styles.emptyChart]}
    >
      {bars.map((bar) => (
        <Bar
          key={bar.month}
          {...bar}
          maxCents={maxCents}
          isSelected={bar.month === selectedMonth}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

export function ChartSkeleton() {
  return (
    <SkeletonGroup style={styles.chart}>
      {SKELETON_BAR_HEIGHTS.map((height) => (
        <View key={height} style={styles.column}>
          <Skeleton height={height} />
          <Skeleton height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT, flexDirection: 'row', gap: 0, marginHorizontal: -spacing.xs },
  emptyChart: { minHeight: 0 },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs, paddingHorizontal: spacing.xs },
  // Wider than its bar, and centred on it.
  value: { width: VALUE_WIDTH, maxWidth: VALUE_WIDTH, alignSelf: 'center' },
  bar: { borderRadius: radii.badge, backgroundColor: colors.primarySoft },
  selectedBar: { backgroundColor: colors.primary },
});
