import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { queryKeys, useOperation } from '../../api/index.js';
import { ConfirmSheet, showToast } from '../../components/index.js';

export function DeleteDraftSheet({ course, onClose }) {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const deleteDraft = useOperation('deleteDraft', {
    invalidates: [queryKeys.courses('own'), queryKeys.passes()],
    onSuccess() {
      onClose();
      showToast(t('deletion.done'));
      router.dismissTo('/my-courses');
    },
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('deletion.title')}
      message={t('deletion.message', { title: course.title })}
      confirmLabel={t('course.delete')}
      cancelLabel={t('deletion.keep')}
      loading={deleteDraft.isPending}
      error={deleteDraft.error}
      onConfirm={() => deleteDraft.mutate({ courseId: course.id })}
      onClose={onClose}
    />
  );
}
