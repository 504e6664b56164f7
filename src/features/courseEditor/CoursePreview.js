import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { usePublicProfile } from '../../api/publicProfiles.js';
import { Banner, Screen, useCurrentTime } from '../../components/index.js';
import { formatAddress } from '../../domain/address.js';
import { listUpcomingSlots } from '../../domain/schedule.js';
import { CourseOverview } from '../course/index.js';
import { parseCourseValues } from './courseFormSchemas.js';

function describeLocation({ venue, room }) {
  if (venue) return { venueName: venue.name, address: formatAddress(venue), ...venue.pin };
  if (!room) return {};
  const { studioName, address, lat, lng, timeZone } = room;
  return { venueName: studioName, address, lat, lng, timeZone };
}

/** Requires valid form values. */
export function CoursePreview({ editor }) {
  const { t } = useTranslation('courseEditor');
  const now = useCurrentTime();
  const leader = usePublicProfile(useSession().userId).data;
  const { values } = editor.form;
  const { input } = parseCourseValues(values);
  const course = {
    ratingCount: 0,
    ...editor.course,
    ...input,
    id: editor.courseId,
    photos: input.photoIds,
    photoPlaceholders: Object.fromEntries(
      values.photos.map(({ id, placeholder }) => [id, placeholder]),
    ),
    timeZone: editor.timeZone,
    ...describeLocation({ venue: input.venue, room: editor.room.quote?.room }),
  };

  return (
    <Screen barTitle={t('review.preview')} onBack={editor.steps.goBack}>
      <Banner tone="neutral" icon={Eye} message={t('review.previewNotice')} />
      <CourseOverview
        course={course}
        leader={leader}
        sessions={listUpcomingSlots(input.schedule, course.timeZone, now)}
      />
    </Screen>
  );
}
