import { useTranslation } from 'react-i18next';

import { queryKeys, useOperation } from '../../api/index.js';
import { ConfirmSheet, showToast, Text } from '../../components/index.js';
import { sumCents } from '../../domain/money.js';
import { calculateRentRefund } from '../../domain/roomBookings.js';

// Both sheets are open while mounted.

const INVALIDATED_KEYS = [queryKeys.roomBookings('rented')];

function selectRefundKey({ role, refundCents, paidCents }) {
  if (role === 'provider') return 'cancel.providerRefund';
  if (refundCents === paidCents) return 'cancel.fullRefund';
  return refundCents === 0 ? 'cancel.noRefund' : 'cancel.partialRefund';
}

export function CancelBookingsSheet({ order, items, role, onClose }) {
  const { t } = useTranslation('roomBookings');
  const cancelBookings = useOperation('cancelRoomBookings', {
    invalidates: INVALIDATED_KEYS,
    onSuccess() {
      onClose();
      showToast(t('cancel.done', { count: items.length }));
    },
  });
  // The server's clock decides: after a refusal, its amount replaces the device's.
  const refundCents =
    cancelBookings.error?.details?.refundCents ??
    calculateRentRefund(items, { cancelledBy: role, cancelledAt: new Date() });
  const paidCents = sumCents(items, 'paidCents');
  const values = {
    count: items.length,
    start: items[0].start,
    timeZone: order.timeZone,
    name: order.buyerName,
    refundCents,
    processingCents: sumCents(items, 'processingCents'),
  };

  function confirmCancellation() {
    const bookingIds = items.map(({ id }) => id);
    cancelBookings.mutate({ orderId: order.id, bookingIds, expectedRefundCents: refundCents });
  }

  return (
    <ConfirmSheet
      visible
      title={t('cancel.title', values)}
      confirmLabel={t('cancel.confirm', values)}
      cancelLabel={t('cancel.keep')}
      destructive
      loading={cancelBookings.isPending}
      error={cancelBookings.error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      {paidCents > 0 ? (
        <Text>{t(selectRefundKey({ role, refundCents, paidCents }), values)}</Text>
      ) : null}
      {role === 'provider' && values.processingCents > 0 ? (
        <Text color="textMuted">{t('cancel.providerProcessing', values)}</Text>
      ) : null}
      <Text color="textMuted">{t('cancel.sessions', values)}</Text>
    </ConfirmSheet>
  );
}

export function WithdrawSheet({ order, onClose }) {
  const { t } = useTranslation('roomBookings');
  const withdrawOrder = useOperation('withdrawRoomOrder', {
    invalidates: INVALIDATED_KEYS,
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      visible
      title={t('withdraw.title')}
      message={t('withdraw.message')}
      confirmLabel={t('withdraw.confirm')}
      cancelLabel={t('request.keep')}
      destructive
      loading={withdrawOrder.isPending}
      error={withdrawOrder.error}
      onConfirm={() => withdrawOrder.mutate({ orderId: order.id })}
      onClose={onClose}
    />
  );
}
