import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePendingRequests } from '../../api/roomBookings.js';
import { Section } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { RequestCard } from './RequestCard.js';

const VISIBLE_REQUEST_COUNT = 3;

/** The most urgent requests for the user's rooms. Renders nothing without any. */
export function PendingRequestsSection() {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  const { data: orders = [] } = usePendingRequests();

  if (orders.length === 0) return null;
  return (
    <Section
      title={t('request.sectionTitle')}
      action={{ label: t('common:actions.seeAll'), onPress: () => router.push('/room-calendar') }}
      gap={spacing.md}
    >
      {orders.slice(0, VISIBLE_REQUEST_COUNT).map((order) => (
        <RequestCard key={order.id} order={order} />
      ))}
    </Section>
  );
}
