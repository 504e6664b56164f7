import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sumCents } from '../../../src/domain/money.js';
import { useFormat } from '../../../src/i18n/useFormat.js';
import { Button, StatusBadge } from '../../components/controls.jsx';
import { OperationButton } from '../../components/OperationButton.jsx';
import { Banner } from '../../components/states.jsx';
import { Money } from '../../components/values.jsx';

function ItemRow({ order, item, ticket, isRefundable, isSelected, onToggle }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormat();
  // A rescheduled ticket has another start than the item that was bought.
  const start = ticket?.start ?? item.start;
  const date =
    start && `${formatShortDate(start, order.timeZone)}, ${formatTime(start, order.timeZone)}`;
  return (
    <label className="item">
      <input type="checkbox" disabled={!isRefundable} checked={isSelected} onChange={onToggle} />
      <span>
        {t(`orders.itemNames.${order.type}`, {
          date,
          seatNumber: item.seatNumber,
          visits: item.visits,
        })}
      </span>
      {item.isRevoked && <StatusBadge status="cancelled" />}
      {!item.isRevoked && ticket?.checkedInAt && <StatusBadge status="checkedIn" />}
      <Money cents={item.paidCents} />
    </label>
  );
}

export function OrderItems({ order, tickets }) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState([]);
  const isRefundable = order.paidAt !== null && !order.isChargedBack;
  const refundableItems = order.items.filter((item) => isRefundable && !item.isRevoked);
  const selectedItems = refundableItems.filter(({ id }) => selectedIds.includes(id));
  const amountCents =
    sumCents(selectedItems, 'paidCents') - sumCents(selectedItems, 'refundedCents');

  function toggleItem(itemId) {
    setSelectedIds((ids) =>
      ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
    );
  }

  return (
    <>
      <div>
        {order.items.map((item) => (
          <ItemRow
            key={item.id}
            order={order}
            item={item}
            ticket={tickets.find(({ id }) => id === item.id)}
            isRefundable={refundableItems.includes(item)}
            isSelected={selectedItems.includes(item)}
            onToggle={() => toggleItem(item.id)}
          />
        ))}
      </div>
      {order.isChargedBack && <Banner>{t('errors.order-charged-back')}</Banner>}
      {refundableItems.length > 0 && (
        <div className="actions">
          <OperationButton
            name="refundOrder"
            input={{ orderId: order.id, itemIds: selectedItems.map(({ id }) => id) }}
            textKey="refundItems"
            values={{ context: order.type, count: selectedItems.length, amountCents }}
            reasonReader="audit"
            variant="primary"
            isDestructive
            disabled={selectedItems.length === 0}
            onSuccess={() => setSelectedIds([])}
          />
          {refundableItems.length > 1 && (
            <Button
              variant="ghost"
              onClick={() => setSelectedIds(refundableItems.map(({ id }) => id))}
            >
              {t('orders.selectAll')}
            </Button>
          )}
        </div>
      )}
    </>
  );
}
