import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCourse } from '../../api/courses.js';
import { Badge, ListRow, Text } from '../../components/index.js';
import { findCodeRejection } from '../../domain/discountCodes.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

const STATUS_TONES = {
  active: 'success',
  inactive: 'neutral',
  'code-expired': 'neutral',
  'code-used-up': 'warning',
};

function OfferUsage({ status, usageText }) {
  const { t } = useTranslation('offers');
  return (
    <View style={styles.usage}>
      <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      <Text variant="supporting" color="textMuted">
        {usageText}
      </Text>
    </View>
  );
}

// A code applies to courses in any time zone, so the leader's own one decides the badge.
function getCodeStatus(discountCode) {
  if (!discountCode.active) return 'inactive';
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return findCodeRejection(discountCode, { now: new Date(), timeZone }) ?? 'active';
}

export const CodeRow = memo(function CodeRow({ discountCode }) {
  const { t } = useTranslation('offers');
  const router = useRouter();
  const { formatPrice } = useFormat();
  const { id, code, percentOff, amountOffCents, uses, maxUses, validUntil } = discountCode;
  const usageText =
    maxUses === null ? t('codes.uses', { count: uses }) : t('codes.limitedUses', { uses, maxUses });

  return (
    <ListRow
      title={code}
      subtitle={validUntil ? t('codes.until', { validUntil }) : t('codes.noEndDate')}
      amount={
        percentOff === null ? formatPrice(-amountOffCents) : t('codes.percentOff', { percentOff })
      }
      chevron
      onPress={() => router.push(`/offers/code?id=${id}`)}
    >
      <OfferUsage status={getCodeStatus(discountCode)} usageText={usageText} />
    </ListRow>
  );
});

export const PassRow = memo(function PassRow({ pass }) {
  const { t } = useTranslation('offers');
  const router = useRouter();
  const { formatPrice } = useFormat();
  const { data: course } = useCourse(pass.courseId);
  const isActive = pass.active && course?.status !== 'cancelled';

  return (
    <ListRow
      title={t('passes.summary', { visits: pass.visits, count: pass.validDays })}
      subtitle={course?.title ?? t('common:loading')}
      numberOfLines={2}
      amount={formatPrice(pass.priceCents)}
      chevron
      onPress={() => router.push(`/offers/pass?id=${pass.id}`)}
    >
      <OfferUsage
        status={isActive ? 'active' : 'inactive'}
        usageText={t('passes.sold', { soldCount: pass.soldCount })}
      />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  usage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
