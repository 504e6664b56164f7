import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/index.js';
import { MAX_COURSE_PHOTOS } from '../../../domain/limits.js';
import { PhotoListField } from '../../photos/index.js';

export function PhotosStep({ editor: { form }, onUploadingChange }) {
  const { t } = useTranslation('courseEditor');

  return (
    <>
      <Text color="textMuted">{t('photos.message')}</Text>
      <PhotoListField
        form={form}
        name="photos"
        max={MAX_COURSE_PHOTOS}
        onUploadingChange={onUploadingChange}
      />
    </>
  );
}
