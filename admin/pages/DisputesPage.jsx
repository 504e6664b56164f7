import { useTranslation } from 'react-i18next';

import { useFormat } from '../../src/i18n/useFormat.js';
import { useDocument } from '../api/documents.js';
import { DISPUTE_LISTS } from '../api/lists.js';
import { DetailActions, DetailHeading, DocumentPane, Facts, Quote } from '../components/detail.jsx';
import { OperationButton } from '../components/OperationButton.jsx';
import { QueuePage } from '../components/QueuePage.jsx';
import { Banner, QueryContent } from '../components/states.jsx';
import { TwoLineCell } from '../components/tables.jsx';
import {
  BuyerLink,
  Instant,
  Money,
  OrderLink,
  SellerLink,
  UserName,
} from '../components/values.jsx';

function describeCause(t, { source, category }) {
  return source === 'chargeback'
    ? t('disputes.sources.chargeback')
    : t(`disputes.categories.${category}`);
}

function getRefundTextKey(dispute, order) {
  if (dispute.source === 'chargeback') return 'debitSeller';
  return order.type === 'pass' ? 'refundPassDispute' : 'refundDispute';
}

function Decisions({ dispute, order }) {
  const { t } = useTranslation();
  const isChargeback = dispute.source === 'chargeback';
  const isRefundBlocked = !isChargeback && order.isChargedBack;
  const createProps = (shouldRefund) => ({
    name: 'resolveDispute',
    input: { disputeId: dispute.id, shouldRefund },
    // The order can have been refunded in part since the dispute was opened.
    values: { amountCents: order.totalCents - order.refundedCents },
    reasonReader: 'parties',
  });
  return (
    <>
      {isChargeback && <Banner>{t('disputes.chargebackNotice')}</Banner>}
      {isRefundBlocked && <Banner>{t('errors.order-charged-back')}</Banner>}
      <DetailActions>
        {!isRefundBlocked && (
          <OperationButton
            {...createProps(true)}
            textKey={getRefundTextKey(dispute, order)}
            variant="primary"
          />
        )}
        <OperationButton
          {...createProps(false)}
          textKey={isChargeback ? 'dismissChargeback' : 'dismissDispute'}
        />
      </DetailActions>
    </>
  );
}

function DisputeContent({ dispute }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const orderQuery = useDocument(`orders/${dispute.orderId}`);
  const { source, status, resolvedAt } = dispute;
  const refundField = source === 'chargeback' ? 'debited' : 'refunded';
  return (
    <>
      <DetailHeading
        eyebrow={describeCause(t, dispute)}
        title={dispute.title}
        figure={formatMoney(dispute.amountCents)}
        status={status}
      />
      <Facts
        values={{
          buyer: <BuyerLink userId={dispute.userId} />,
          seller: <SellerLink userId={dispute.sellerId} />,
          order: <OrderLink orderId={dispute.orderId} />,
          opened: <Instant date={dispute.createdAt} />,
          resolved: resolvedAt && <Instant date={resolvedAt} />,
          [refundField]: status === 'refunded' && formatMoney(dispute.refundCents),
        }}
      />
      <Quote title={t(`disputes.statements.${source}`)} text={dispute.description} />
      <Quote title={t('fields.decision')} text={dispute.resolution} />
      {status === 'open' && (
        <QueryContent query={orderQuery}>
          {(order) => <Decisions dispute={dispute} order={order} />}
        </QueryContent>
      )}
    </>
  );
}

function DisputeDetail({ id }) {
  return (
    <DocumentPane path={`disputes/${id}`}>
      {(dispute) => <DisputeContent dispute={dispute} />}
    </DocumentPane>
  );
}

export function DisputesPage() {
  const { t } = useTranslation();
  const columns = [
    {
      name: 'order',
      renderCell: (row) => <TwoLineCell title={row.title} subtitle={describeCause(t, row)} />,
    },
    { name: 'buyer', renderCell: (row) => <UserName userId={row.userId} /> },
    { name: 'opened', renderCell: (row) => <Instant date={row.createdAt} hasTime={false} /> },
    { name: 'amount', isNumeric: true, renderCell: (row) => <Money cents={row.amountCents} /> },
  ];
  return (
    <QueuePage
      name="disputes"
      lists={DISPUTE_LISTS}
      openFilters={['open']}
      columns={columns}
      Detail={DisputeDetail}
    />
  );
}
