import { useTranslation } from 'react-i18next';

import { useRequireAccount } from '../auth/index.js';
import { HeartButton } from './HeartButton.js';
import { useIsCourseSaved, useSetCourseSaved } from './useSavedCourses.js';

export function SaveCourseButton({ courseId }) {
  const { t } = useTranslation('sharing');
  const requireAccount = useRequireAccount();
  const isSaved = useIsCourseSaved(courseId);
  const setCourseSaved = useSetCourseSaved();

  function toggleSaved() {
    requireAccount(({ userId }) => setCourseSaved({ userId, courseId, isSaved: !isSaved }));
  }

  return (
    <HeartButton
      isSaved={isSaved}
      label={t(isSaved ? 'saved.remove' : 'saved.add')}
      onPress={toggleSaved}
    />
  );
}
