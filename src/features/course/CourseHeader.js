import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdaptiveTitle, Icon, PhotoCarousel, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

export function CoursePhotos({ course, style }) {
  return (
    <PhotoCarousel
      photos={course.photos}
      photoPlaceholders={course.photoPlaceholders}
      name={course.categoryId}
      seed={course.id}
      style={style}
    />
  );
}

/** The duration is that of `nextSession`, if there is one. */
export function CourseHeader({ course, nextSession }) {
  const { t } = useTranslation('course');
  const { formatDuration, formatRating } = useFormat();
  const facts = [t(`common:categories.${course.categoryId}`)];
  if (nextSession) {
    facts.push(formatDuration(differenceInMinutes(nextSession.end, nextSession.start)));
  }

  return (
    <View style={styles.header}>
      <Text variant="label" color="textMuted">
        {facts.join(' · ')}
      </Text>
      <AdaptiveTitle title={course.title} />
      <View style={styles.rating}>
        <Icon icon={Star} size={16} color="textMuted" />
        <Text variant="supporting" color="textMuted" style={styles.ratingText}>
          {course.ratingCount > 0
            ? t('rating', { rating: formatRating(course.ratingAvg), count: course.ratingCount })
            : t('noRatings')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ratingText: { flex: 1 },
});
