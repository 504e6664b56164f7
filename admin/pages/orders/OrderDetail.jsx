import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useFormat } from '../../../src/i18n/useFormat.js';
import { useOrderRecords } from '../../api/orders.js';
import { DetailHeading, DetailPane, DetailSection, Facts } from '../../components/detail.jsx';
import { Banner } from '../../components/states.jsx';
import { BuyerLink, ReasonText, SellerLink } from '../../components/values.jsx';
import { getOrderStatus } from './getOrderStatus.js';
import { OrderItems } from './OrderItems.jsx';
import { Timeline } from './Timeline.jsx';

function OrderContent({ records }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { order, tickets, refunds } = records;
  const failedRefunds = refunds.filter(({ status }) => status === 'failed');
  return (
    <>
      <DetailHeading
        eyebrow={t(`orders.types.${order.type}`)}
        title={order.title}
        figure={formatMoney(order.totalCents)}
        status={getOrderStatus(order)}
      />
      {failedRefunds.map(({ id, amountCents }) => (
        <Banner key={id} tone="error">
          {t('orders.failedRefund', { amountCents })}
          <Link to={`/failures/${id}?filter=refunds`}>{t('details')}</Link>
        </Banner>
      ))}
      <Facts
        values={{
          reason: order.failureReason && <ReasonText code={order.failureReason} />,
          buyer: <BuyerLink userId={order.userId} />,
          seller: <SellerLink userId={order.sellerId} />,
          discount: order.code && `${formatMoney(order.discountCents)} · ${order.code}`,
          fee: order.feeCents > 0 && formatMoney(order.feeCents),
          refunded: order.refundedCents > 0 && formatMoney(order.refundedCents),
          orderId: <code>{order.id}</code>,
          reference: order.paymentRef && <code>{order.paymentRef}</code>,
        }}
      />
      <DetailSection title={t('orders.items')}>
        <OrderItems order={order} tickets={tickets} />
      </DetailSection>
      <DetailSection title={t('orders.timeline')}>
        <Timeline records={records} />
      </DetailSection>
    </>
  );
}

export function OrderDetail({ id }) {
  return (
    <DetailPane query={useOrderRecords(id)}>
      {(records) => <OrderContent records={records} />}
    </DetailPane>
  );
}
