import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../api/index.js';
import { Avatar, Icon, Stars, Text, Touchable } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { sizes, spacing } from '../../theme/index.js';

export const ReviewRow = memo(function ReviewRow({ review, numberOfLines }) {
  const { t } = useTranslation('reviews');
  const { formatFullDate } = useFormat();
  const router = useRouter();
  const isOwn = useSession().userId === review.userId;
  const name = review.userName ?? t('formerMember');
  const date = formatFullDate(review.createdAt);

  return (
    <View style={styles.review}>
      <View style={styles.header}>
        <Avatar name={review.userName} size={40} />
        <View style={styles.author}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {isOwn ? t('you', { name }) : name}
          </Text>
          <View style={styles.details}>
            <Stars value={review.stars} size={14} />
            <Text variant="caption" color="textMuted">
              {review.editedAt ? t('edited', { date }) : date}
            </Text>
          </View>
        </View>
        {isOwn ? null : (
          <Touchable
            aria-label={t('report', { name })}
            onPress={() => router.push(`/report?targetType=review&targetId=${review.id}`)}
            style={styles.report}
          >
            <Icon icon={Flag} size={16} color="textMuted" />
          </Touchable>
        )}
      </View>
      {review.text ? <Text numberOfLines={numberOfLines}>{review.text}</Text> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  review: { gap: spacing.sm, paddingVertical: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  report: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
