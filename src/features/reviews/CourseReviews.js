import { useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLatestReviews } from '../../api/reviews.js';
import { Divider, ErrorBanner, Panel, Section, SkeletonRows } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { RateButton } from './RateButton.js';
import { RatingSummary } from './RatingSummary.js';
import { ReviewRow } from './ReviewRow.js';

const PREVIEW_LINE_COUNT = 5;

function LatestReviews({ course }) {
  const { data: reviews, error } = useLatestReviews(course);

  if (!reviews) {
    return error ? <ErrorBanner error={error} /> : <SkeletonRows count={1} leading="avatar" />;
  }
  return (
    <View>
      {reviews.map((review) => (
        <View key={review.id}>
          <Divider />
          <ReviewRow review={review} numberOfLines={PREVIEW_LINE_COUNT} />
        </View>
      ))}
    </View>
  );
}

/** The reviews section of Course detail. */
export function CourseReviews({ course }) {
  const { t } = useTranslation('reviews');
  const router = useRouter();
  const hasReviews = course.ratingCount > 0;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => router.push(`/reviews/${course.id}`),
  };

  return (
    <Section title={t('title')} action={hasReviews ? seeAllAction : null} gap={spacing.lg}>
      {hasReviews ? (
        <RatingSummary course={course} />
      ) : (
        <Panel icon={Star} title={t('emptyTitle')} message={t('attendeesOnly')} />
      )}
      <RateButton courseId={course.id} />
      {hasReviews ? <LatestReviews course={course} /> : null}
    </Section>
  );
}
