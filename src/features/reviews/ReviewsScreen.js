import { useLocalSearchParams, useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { combineQueries } from '../../api/combineQueries.js';
import { useCourse } from '../../api/courses.js';
import { useReviews } from '../../api/reviews.js';
import {
  ConnectionBanner,
  Divider,
  EmptyState,
  ErrorState,
  List,
  QueryContent,
  Screen,
  SkeletonRows,
  Text,
} from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { RateButton } from './RateButton.js';
import { RatingSummary } from './RatingSummary.js';
import { ReviewRow } from './ReviewRow.js';

function renderReview({ item }) {
  return <ReviewRow review={item} />;
}

export function ReviewsScreen() {
  const { t } = useTranslation('reviews');
  const router = useRouter();
  const { courseId } = useLocalSearchParams();
  const courseQuery = useCourse(courseId);
  const reviewsQuery = useReviews(courseId);
  const pageQuery = combineQueries({ course: courseQuery, reviews: reviewsQuery });

  function renderReviews({ course, reviews }) {
    if (!course) return <ErrorState error={{ code: 'not-found' }} />;
    if (reviews.length === 0) {
      return (
        <EmptyState
          icon={Star}
          title={t('emptyTitle')}
          message={t('attendeesOnly')}
          action={{
            label: t('backToCourse'),
            onPress: () => router.dismissTo(`/course/${courseId}`),
          }}
        />
      );
    }
    return (
      <List
        query={reviewsQuery}
        data={reviews}
        renderItem={renderReview}
        header={
          <View style={styles.header}>
            <RatingSummary course={course} />
            <Text variant="supporting" color="textMuted">
              {t('attendeesOnly')}
            </Text>
            <RateButton courseId={courseId} />
            <Divider />
          </View>
        }
      />
    );
  }

  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={courseQuery.data?.title}
      banner={<ConnectionBanner query={pageQuery} />}
    >
      <QueryContent query={pageQuery} skeleton={<SkeletonRows count={5} leading="avatar" />}>
        {renderReviews}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
