import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePurchaseTickets } from '../../api/purchases.js';
import { Divider, ListRow, Panel, SummaryRow, Text } from '../../components/index.js';
import { applyTicketTimes, groupOrderItems } from '../../domain/purchases.js';
import { useFormat } from '../../i18n/useFormat.js';

function ItemRow({ order, group, divider }) {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDate, formatTimeRange } = useFormat();
  const { start, end, visits, quantity, cancelledCount, totalCents } = group;
  const details = [
    start && formatTimeRange(start, end, order.timeZone),
    order.type === 'ticket' && t('purchases.contents.ticket', { count: quantity }),
  ];
  return (
    <ListRow
      accessible
      title={start ? formatDate(start, order.timeZone) : t('purchases.passVisits', { visits })}
      subtitle={details.filter(Boolean).join(' · ')}
      amount={order.passPurchaseId ? null : formatMoney(totalCents)}
      divider={divider}
    >
      {cancelledCount > 0 ? (
        <Text variant="supportingMedium" color="textMuted">
          {order.type === 'pass'
            ? t('tickets:passes.closed')
            : t('purchases.cancelledCount', { count: cancelledCount })}
        </Text>
      ) : null}
    </ListRow>
  );
}

function TotalPanel({ order }) {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormat();

  if (order.passPurchaseId) {
    return <Panel message={t('purchases.paidWithPass', { count: order.items.length })} />;
  }
  return (
    <Panel>
      {order.discountCents > 0 ? (
        <>
          <SummaryRow label={t('purchases.subtotal')} amount={formatMoney(order.subtotalCents)} />
          <SummaryRow
            label={t('purchases.discount', { code: order.code })}
            amount={formatMoney(-order.discountCents)}
            variant="muted"
          />
          <Divider />
        </>
      ) : null}
      <SummaryRow
        label={t('purchases.total')}
        amount={formatMoney(order.totalCents)}
        variant="total"
      />
    </Panel>
  );
}

export function PurchaseItems({ order }) {
  const { data: tickets = [] } = usePurchaseTickets(order.id);
  const groups = groupOrderItems(applyTicketTimes(order, tickets));
  return (
    <View>
      {groups.map((group) => (
        <ItemRow key={group.id} order={order} group={group} divider={group !== groups.at(-1)} />
      ))}
      <TotalPanel order={order} />
    </View>
  );
}
