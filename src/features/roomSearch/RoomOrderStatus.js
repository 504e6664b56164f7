import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Banner, useCurrentTime } from '../../components/index.js';
import { getMinutesToAnswer, getOrderBookingStatus } from '../../domain/roomBookings.js';

const TONES = {
  requested: 'primary',
  confirmed: 'success',
  declined: 'warning',
  expired: 'warning',
};

/** The state of a room order, from the renter's side. An unpaid or cancelled order shows nothing. */
export function RoomOrderStatus({ order }) {
  const { t } = useTranslation('courseEditor');
  const router = useRouter();
  const now = useCurrentTime();
  const status = getOrderBookingStatus(order);
  const wasNeverPaid = order.requestedAt === null && order.paidAt === null;
  if (!TONES[status] || wasNeverPaid) return null;

  const isRequested = status === 'requested';
  const minutesLeft = isRequested ? getMinutesToAnswer(order, now) : 0;
  return (
    <Banner
      tone={TONES[status]}
      icon={isRequested ? Clock : undefined}
      title={t(`roomSearch.status.${status}.title`)}
      message={t(`roomSearch.status.${status}.message`, {
        name: order.sellerName,
        minutesLeft,
      })}
      action={{
        label: t('roomSearch.status.view'),
        onPress: () => router.push(`/room-booking/${order.id}`),
      }}
    />
  );
}
