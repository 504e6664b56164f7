import { useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/index.js';
import { useReviewAccess } from './useReviewAccess.js';

/** Renders nothing unless the user may rate the course. */
export function RateButton({ courseId }) {
  const { t } = useTranslation('reviews');
  const router = useRouter();
  const access = useReviewAccess(courseId).data?.access;

  if (access !== 'create' && access !== 'edit') return null;
  return (
    <Button
      variant="outline"
      icon={Star}
      label={t(access === 'edit' ? 'edit' : 'rate')}
      onPress={() => router.push(`/rate/${courseId}`)}
    />
  );
}
