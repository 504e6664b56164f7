import { useLocalSearchParams, useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries.js';
import { useCourse } from '../../api/courses.js';
import {
  EmptyState,
  ErrorState,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components/index.js';
import { radii } from '../../theme/index.js';
import { RequireAccount } from '../auth/index.js';
import { ReviewForm } from './ReviewForm.js';
import { useReviewAccess } from './useReviewAccess.js';

function ReviewFormSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="60%" height={32} />
      <Skeleton width="85%" height={64} radius={radii.card} />
      <Skeleton height={88} radius={radii.card} />
      <Skeleton height={140} radius={radii.control} />
    </SkeletonGroup>
  );
}

function RateCourse() {
  const { t } = useTranslation('reviews');
  const router = useRouter();
  const { courseId } = useLocalSearchParams();
  const courseQuery = useCourse(courseId);
  const accessQuery = useReviewAccess(courseId);
  const course = courseQuery.data;
  const { access, review } = accessQuery.data ?? {};

  if (course && (access === 'create' || access === 'edit')) {
    return <ReviewForm course={course} review={review} />;
  }

  function renderUnavailable() {
    if (!course) return <ErrorState error={{ code: 'not-found' }} />;
    return (
      <EmptyState
        icon={Star}
        title={t(`unavailable.${access}.title`)}
        message={t(`unavailable.${access}.message`)}
        action={{
          label: t('backToCourse'),
          onPress: () => router.dismissTo(`/course/${courseId}`),
        }}
      />
    );
  }

  return (
    <Screen>
      <QueryContent
        query={combineQueries({ courseQuery, accessQuery })}
        skeleton={<ReviewFormSkeleton />}
      >
        {renderUnavailable}
      </QueryContent>
    </Screen>
  );
}

export function RateCourseScreen() {
  const { t } = useTranslation('reviews');
  return (
    <RequireAccount title={t('rate')} message={t('form.guestMessage')}>
      <RateCourse />
    </RequireAccount>
  );
}
