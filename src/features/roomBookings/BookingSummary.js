import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ListRow, Panel, SummaryRow } from '../../components/index.js';
import { getOrderBookingStatus } from '../../domain/roomBookings.js';
import { useFormat } from '../../i18n/useFormat.js';

function selectNoticeKey(order, role) {
  // A payment that arrived too late was charged, and is refunded.
  if (role === 'renter' && order.refundedCents > 0) return 'returned';
  const status = getOrderBookingStatus(order);
  return status === 'held' && order.acceptedAt !== null ? 'accepted' : status;
}

/** Says what an unconfirmed status means for the money, and what happens next. */
export function StatusNotice({ order, role }) {
  const { t } = useTranslation('roomBookings');
  const { formatDeadline } = useFormat();
  if (order.paidAt !== null) return null;
  return (
    <Panel
      message={t(`notices.${role}.${selectNoticeKey(order, role)}`, {
        name: role === 'renter' ? order.sellerName : order.buyerName,
        totalCents: order.totalCents,
        deadline: order.expiresAt && formatDeadline(order.expiresAt, order.timeZone),
      })}
    />
  );
}

export function BookingLinks({ order, role, isCourseDeleted }) {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  const isRenter = role === 'renter';
  const [userId, name] = isRenter
    ? [order.sellerId, order.sellerName]
    : [order.userId, order.buyerName];
  const openChat = () =>
    router.push({ pathname: '/direct-chat', params: { userId, roomId: order.roomId } });
  const openCourse = () => router.push(`/my-courses/${order.courseId}`);
  const ownCourseText = t(isCourseDeleted ? 'detail.deletedCourse' : 'detail.yourCourse');

  return (
    <View>
      <ListRow icon={MapPin} title={order.studioName} subtitle={order.address} />
      <ListRow
        icon={BookOpen}
        title={order.courseTitle}
        subtitle={isRenter ? ownCourseText : t('detail.courseBy', { name })}
        onPress={isRenter && !isCourseDeleted ? openCourse : undefined}
      />
      {order.userId === order.sellerId ? null : (
        <ListRow icon={MessageCircle} title={t('detail.message', { name })} onPress={openChat} />
      )}
      {order.invoiceNumber ? (
        <ListRow
          icon={ReceiptEuro}
          title={t('detail.invoice', { number: order.invoiceNumber })}
          onPress={() => router.push(`/invoice/${order.id}`)}
        />
      ) : null}
    </View>
  );
}

function selectTotalKey(order, role) {
  if (role === 'renter') return 'detail.total';
  if (order.refundedCents > 0) return 'detail.totalBeforeFees';
  return order.paidAt === null ? 'detail.netBeforeProcessing' : 'detail.net';
}

export function RentPanel({ order, role }) {
  const { t } = useTranslation('roomBookings');
  const { formatMoney } = useFormat();
  if (order.status === 'failed') return null;
  if (order.totalCents === 0) return <Panel message={t('detail.ownRoom')} />;
  const isProvider = role === 'provider';
  // Refunds reverse fees in ways that only the ledger knows, so the net amount is then in Finance.
  const showsNet = isProvider && order.refundedCents === 0;
  const deductions = showsNet
    ? { fee: order.feeCents, processing: order.processingCents }
    : { refunded: order.refundedCents };
  const rows = Object.entries(deductions).filter(([, cents]) => cents > 0);
  const totalCents = rows.reduce((total, [, cents]) => total - cents, order.totalCents);

  return (
    <Panel>
      <SummaryRow
        label={t('detail.rent', {
          count: order.items.length,
          priceCents: order.items[0].priceCents,
        })}
        amount={formatMoney(order.totalCents)}
      />
      {rows.map(([name, cents]) => (
        <SummaryRow
          key={name}
          variant="muted"
          label={t(`detail.${name}`)}
          amount={formatMoney(-cents)}
        />
      ))}
      <Divider />
      <SummaryRow
        variant="total"
        label={t(selectTotalKey(order, role))}
        amount={formatMoney(totalCents)}
      />
    </Panel>
  );
}
