import { useTranslation } from 'react-i18next';

import { Badge, useCurrentTime } from '../../components/index.js';
import { getMinutesToAnswer, getOrderBookingStatus } from '../../domain/roomBookings.js';
import { useFormat } from '../../i18n/useFormat.js';

const TONES = { held: 'warning', confirmed: 'success', declined: 'error' };

function RequestBadge({ order, role, style }) {
  const { t } = useTranslation('roomBookings');
  const { formatDuration } = useFormat();
  const timeLeft = formatDuration(getMinutesToAnswer(order, useCurrentTime()));
  return <Badge tone="warning" label={t(`requestBadge.${role}`, { timeLeft })} style={style} />;
}

/** The status of a room order as its 'renter' or 'provider' (`role`) sees it. */
export function StatusBadge({ order, role, style }) {
  const { t } = useTranslation('roomBookings');
  const status = getOrderBookingStatus(order);
  if (status === 'requested') return <RequestBadge order={order} role={role} style={style} />;
  return <Badge tone={TONES[status]} label={t(`statuses.${status}`)} style={style} />;
}
