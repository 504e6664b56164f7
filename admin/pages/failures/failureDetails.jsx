import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../src/i18n/useFormat.js';
import {
  DetailActions,
  DetailHeading,
  DetailSection,
  DocumentPane,
  Facts,
} from '../../components/detail.jsx';
import { OperationButton } from '../../components/OperationButton.jsx';
import { useSelection } from '../../components/useSelection.js';
import {
  BuyerLink,
  Instant,
  OrderLink,
  ReasonText,
  SellerLink,
  UserEmail,
} from '../../components/values.jsx';

function RetryAction({ name, input, document }) {
  const { clearSelection } = useSelection();
  if (document.status !== 'failed') return null;
  return (
    <DetailActions>
      <OperationButton
        name={name}
        input={input}
        textKey={name}
        values={{ amountCents: document.amountCents }}
        variant="primary"
        onSuccess={clearSelection}
      />
    </DetailActions>
  );
}

export function RefundDetail({ id }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <DocumentPane path={`refunds/${id}`}>
      {(refund) => (
        <>
          <DetailHeading
            eyebrow={t('fields.refund')}
            title={refund.title}
            figure={formatMoney(refund.amountCents)}
            status={refund.status}
          />
          <Facts
            values={{
              reason: refund.status === 'failed' && <ReasonText code={refund.failureReason} />,
              buyer: <BuyerLink userId={refund.userId} />,
              email: <UserEmail userId={refund.userId} />,
              order: <OrderLink orderId={refund.orderId} />,
              attempts: refund.attemptNumber,
              created: <Instant date={refund.createdAt} />,
              reference: refund.refundRef && <code>{refund.refundRef}</code>,
            }}
          />
          <RetryAction name="retryRefund" input={{ refundId: id }} document={refund} />
        </>
      )}
    </DocumentPane>
  );
}

export function PayoutDetail({ id }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <DocumentPane path={`payouts/${id}`}>
      {(payout) => (
        <>
          <DetailHeading
            eyebrow={t('fields.payout')}
            title={payout.legalName ?? t('deletedAccount')}
            figure={formatMoney(payout.amountCents)}
            status={payout.status}
          />
          <Facts
            values={{
              reason: payout.status === 'failed' && <ReasonText code={payout.failureReason} />,
              seller: <SellerLink userId={payout.userId} />,
              email: <UserEmail userId={payout.userId} />,
              iban: payout.ibanLast4 && `•••• ${payout.ibanLast4}`,
              created: <Instant date={payout.createdAt} />,
              reference: payout.payoutRef && <code>{payout.payoutRef}</code>,
            }}
          />
          <RetryAction name="retryPayout" input={{ payoutId: id }} document={payout} />
        </>
      )}
    </DocumentPane>
  );
}

export function JobDetail({ id }) {
  const { t } = useTranslation();
  return (
    <DocumentPane path={`jobs/${id}`}>
      {(job) => (
        <>
          <DetailHeading eyebrow={t('fields.job')} title={job.name} status={job.status} />
          <Facts
            values={{ attempts: job.attemptCount, created: <Instant date={job.createdAt} /> }}
          />
          <DetailSection title={t('fields.lastError')}>
            <pre>{job.lastError}</pre>
          </DetailSection>
          <DetailSection title={t('fields.payload')}>
            <pre>{JSON.stringify(job.payload, null, 2)}</pre>
          </DetailSection>
          <RetryAction name="retryJob" input={{ jobId: id }} document={job} />
        </>
      )}
    </DocumentPane>
  );
}
