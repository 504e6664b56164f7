import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../api/courses.js';
import { useSession } from '../../api/index.js';
import { useRoomOrder } from '../../api/roomBookings.js';
import {
  Button,
  ConnectionBanner,
  ErrorState,
  QueryContent,
  Screen,
  Section,
  Text,
  useCurrentTime,
} from '../../components/index.js';
import { isOrderOpen } from '../../domain/orders.js';
import {
  getBookingRole,
  isAwaitingAnswer,
  listCancellableItems,
} from '../../domain/roomBookings.js';
import { useFormat } from '../../i18n/useFormat.js';
import { BookingDates } from './BookingDates.js';
import { BookingLinks, RentPanel, StatusNotice } from './BookingSummary.js';
import { CancelBookingsSheet, WithdrawSheet } from './cancellationSheets.js';
import { describeSeries } from './describeSeries.js';
import { RequestActions } from './RequestActions.js';
import { BookingSkeleton } from './skeletons.js';
import { StatusBadge } from './StatusBadge.js';

function BookingDetail({ order, query }) {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  const format = useFormat();
  const now = useCurrentTime();
  const role = getBookingRole(order, useSession().userId);
  const isCourseDeleted = useCourse(role === 'renter' ? order.courseId : null).data === null;
  const [itemsToCancel, setItemsToCancel] = useState(null);
  const [isWithdrawVisible, setIsWithdrawVisible] = useState(false);
  const cancellableItems = listCancellableItems(order, now);

  function renderFooter() {
    if (role === 'provider') {
      return isAwaitingAnswer(order) ? <RequestActions order={order} /> : null;
    }
    if (order.status === 'failed' && !isCourseDeleted) {
      const params = { courseId: order.courseId, step: 'venue' };
      const openEditor = () => router.push({ pathname: '/course-editor', params });
      return <Button label={t('detail.chooseRoom')} onPress={openEditor} />;
    }
    if (!isOrderOpen(order) || order.acceptedAt !== null) return null;
    return (
      <Button
        variant="secondary"
        label={t('withdraw.open')}
        onPress={() => setIsWithdrawVisible(true)}
      />
    );
  }

  return (
    <Screen
      eyebrow={t('detail.title')}
      title={order.title}
      subtitle={describeSeries(order, { t, format })}
      fallbackHref={role === 'renter' ? '/my-bookings' : '/room-calendar'}
      banner={<ConnectionBanner query={query} />}
      onRefresh={query.refetch}
      footer={renderFooter()}
    >
      <StatusBadge order={order} role={role} />
      <StatusNotice order={order} role={role} />
      <BookingLinks order={order} role={role} isCourseDeleted={isCourseDeleted} />
      <RentPanel order={order} role={role} />
      <BookingDates
        order={order}
        role={role}
        now={now}
        cancellableItems={cancellableItems}
        onCancel={setItemsToCancel}
      />
      {cancellableItems.length > 1 ? (
        <Button
          variant="ghostDestructive"
          label={t('detail.cancelAll')}
          onPress={() => setItemsToCancel(cancellableItems)}
        />
      ) : null}
      {role === 'renter' && order.houseRules ? (
        <Section title={t('detail.houseRules')}>
          <Text color="textMuted">{order.houseRules}</Text>
        </Section>
      ) : null}
      {itemsToCancel ? (
        <CancelBookingsSheet
          order={order}
          items={itemsToCancel}
          role={role}
          onClose={() => setItemsToCancel(null)}
        />
      ) : null}
      {isWithdrawVisible ? (
        <WithdrawSheet order={order} onClose={() => setIsWithdrawVisible(false)} />
      ) : null}
    </Screen>
  );
}

export function RoomBookingScreen() {
  const { t } = useTranslation('roomBookings');
  const query = useRoomOrder(useLocalSearchParams().orderId);

  if (query.data?.type === 'room') return <BookingDetail order={query.data} query={query} />;
  return (
    <Screen title={t('detail.title')} fallbackHref="/hosting">
      <QueryContent query={query} skeleton={<BookingSkeleton />}>
        {() => <ErrorState error={{ code: 'not-found' }} />}
      </QueryContent>
    </Screen>
  );
}
