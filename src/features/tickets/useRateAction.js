import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOwnReview } from '../../api/reviews.js';

/** Returns the props of a button that opens the user's review, or null after its removal. */
export function useRateAction({ courseId, title }) {
  const { t } = useTranslation('tickets');
  const router = useRouter();
  const { data: review } = useOwnReview(courseId);
  if (review?.isRemoved) return null;

  return {
    label: t(review ? 'reviews:edit' : 'reviews:rate'),
    accessibilityLabel: t(review ? 'rate.editLabel' : 'rate.label', { title }),
    onPress: () => router.push(`/rate/${courseId}`),
  };
}
