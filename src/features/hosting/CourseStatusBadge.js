import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { Badge } from '../../components/index.js';
import { getOrderBookingStatus } from '../../domain/roomBookings.js';
import { useDraftRoomOrder } from './useDraftRoomOrder.js';

const TONES = {
  draft: 'neutral',
  roomRequested: 'primary',
  roomNeeded: 'warning',
  published: 'success',
  unlisted: 'warning',
  ended: 'neutral',
  cancelled: 'error',
};

const STATUS_BY_BOOKING_STATUS = {
  requested: 'roomRequested',
  declined: 'roomNeeded',
  expired: 'roomNeeded',
};

function getDisplayStatus({ course, nextSession, roomOrder, profile }) {
  if (roomOrder) return STATUS_BY_BOOKING_STATUS[getOrderBookingStatus(roomOrder)] ?? 'draft';
  if (course.status !== 'published') return course.status;
  if (nextSession === null) return 'ended';
  return profile.verificationStatus === 'verified' ? 'published' : 'unlisted';
}

/** `nextSession` is undefined while it loads, and null if the course has none. */
export function CourseStatusBadge({ course, nextSession, style }) {
  const { t } = useTranslation('hosting');
  const { profile } = useSession();
  const roomOrder = useDraftRoomOrder(course);
  const status = getDisplayStatus({ course, nextSession, roomOrder, profile });
  return <Badge label={t(`statuses.${status}`)} tone={TONES[status]} style={style} />;
}
