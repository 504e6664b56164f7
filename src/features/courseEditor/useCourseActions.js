import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { queryKeys, useOperation } from '../../api/index.js';
import { showToast } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';

const INVALIDATED_KEYS = [
  queryKeys.courses(),
  queryKeys.sessions(),
  queryKeys.hosting(),
  queryKeys.discover(),
];

/** Returns `saveCourse(input)`, and the actions of the review that follow a successful save. */
export function useCourseActions(courseId) {
  const { t } = useTranslation('courseEditor');
  const router = useRouter();
  const { haptics } = useServices();
  const saveOperation = useOperation('saveCourse', { invalidates: INVALIDATED_KEYS });
  const publishOperation = useOperation('publishCourse', { invalidates: INVALIDATED_KEYS });

  // dismissTo returns to the course if the editor was opened from it, and else replaces the editor.
  function openCourse(message) {
    showToast(message);
    router.dismissTo(`/my-courses/${courseId}`);
  }

  async function publishCourse() {
    await publishOperation.mutateAsync({ courseId });
    haptics.notifySuccess();
    openCourse(t('toasts.published'));
  }

  return {
    saveCourse: (input) => saveOperation.mutateAsync({ ...input, courseId }),
    followUps: {
      saveDraft: () => openCourse(t('toasts.draftSaved')),
      saveChanges: () => openCourse(t('toasts.changesSaved')),
      bookRoom: ({ roomId }) =>
        router.push({ pathname: '/room-checkout', params: { courseId, roomId } }),
      publish: publishCourse,
    },
  };
}
