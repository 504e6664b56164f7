import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '../../components/index.js';
import { getCoursePageUrl } from '../../domain/courseLinks.js';
import { useServices } from '../../services/ServicesProvider.js';

export function ShareCourseButton({ course }) {
  const { t } = useTranslation('sharing');
  const { config, crashReporter, fileSharing } = useServices();

  async function shareCourse() {
    try {
      await fileSharing.shareText({
        message: t('share.message', { title: course.title }),
        url: getCoursePageUrl(config, course.id),
      });
    } catch (error) {
      crashReporter.captureError(error);
      showToast(t('share.failed'), { tone: 'error' });
    }
  }

  return (
    <IconButton variant="overlay" icon={Share} label={t('share.label')} onPress={shareCourse} />
  );
}
