import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { Badge } from '../../components/index.js';

const TONES = {
  draft: 'neutral',
  published: 'success',
  unlisted: 'warning',
  ended: 'neutral',
  cancelled: 'error',
};

function getDisplayStatus({ course, nextSession, profile }) {
  if (course.status !== 'published') return course.status;
  if (nextSession === null) return 'ended';
  return profile.verificationStatus === 'verified' ? 'published' : 'unlisted';
}

/** `nextSession` is undefined while it loads, and null if the course has none. */
export function CourseStatusBadge({ course, nextSession, style }) {
  const { t } = useTranslation('hosting');
  const { profile } = useSession();
  const status = getDisplayStatus({ course, nextSession, profile });
  return <Badge label={t(`statuses.${status}`)} tone={TONES[status]} style={style} />;
}
