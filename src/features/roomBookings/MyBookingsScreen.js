import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRentedOrders } from '../../api/roomBookings.js';
import { useFilteredPages } from '../../api/useFilteredPages.js';
import { EmptyState, ListRow, ListScreen } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { describeSeries } from './describeSeries.js';
import { StatusBadge } from './StatusBadge.js';

/** An abandoned checkout failed without ever reaching the provider. */
function isBookingOrRequest(order) {
  return order.status !== 'failed' || order.requestedAt !== null;
}

const OrderRow = memo(function OrderRow({ order }) {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  const format = useFormat();
  const isCharged = order.status !== 'failed' && order.totalCents > order.refundedCents;
  return (
    <ListRow
      eyebrow={order.courseTitle}
      title={`${order.title} · ${order.studioName}`}
      subtitle={describeSeries(order, { t, format })}
      amount={isCharged ? format.formatPrice(order.totalCents - order.refundedCents) : undefined}
      numberOfLines={3}
      onPress={() => router.push(`/room-booking/${order.id}`)}
    >
      <StatusBadge order={order} role="renter" style={styles.badge} />
    </ListRow>
  );
});

const renderOrder = ({ item }) => <OrderRow order={item} />;

export function MyBookingsScreen() {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  const query = useRentedOrders();
  const orders = useFilteredPages(query, isBookingOrRequest);

  return (
    <ListScreen
      title={t('mine.title')}
      fallbackHref="/hosting"
      query={query}
      items={orders}
      renderItem={renderOrder}
      empty={
        <EmptyState
          artwork="room"
          title={t('mine.emptyTitle')}
          message={t('mine.emptyMessage')}
          action={{ label: t('mine.createCourse'), onPress: () => router.push('/course-editor') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
