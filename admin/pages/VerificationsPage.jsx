import { useTranslation } from 'react-i18next';

import { useFormat } from '../../src/i18n/useFormat.js';
import { VERIFICATION_LISTS } from '../api/lists.js';
import { StatusBadge } from '../components/controls.jsx';
import { DetailActions, DetailHeading, DocumentPane, Facts, Quote } from '../components/detail.jsx';
import { OperationButton } from '../components/OperationButton.jsx';
import { QueuePage } from '../components/QueuePage.jsx';
import { Banner } from '../components/states.jsx';
import { TwoLineCell } from '../components/tables.jsx';
import { BalanceLink, Instant, SalesLink, UserEmail, UserName } from '../components/values.jsx';

function getDisplayStatus({ status, gatewayStatus }) {
  return status === 'pending' && gatewayStatus === 'review' ? 'review' : status;
}

function Decisions({ verification: { id, legalName, status, gatewayStatus } }) {
  const { t } = useTranslation();
  const isApprovable = ['review', 'verified'].includes(gatewayStatus);
  const createProps = (newStatus) => ({
    name: 'decideVerification',
    input: { userId: id, status: newStatus },
    values: { name: legalName },
  });
  return (
    <>
      {!isApprovable && <Banner>{t(`verifications.notApprovable.${gatewayStatus}`)}</Banner>}
      <DetailActions>
        {status !== 'verified' && isApprovable && (
          <OperationButton
            {...createProps('verified')}
            textKey={status === 'suspended' ? 'liftSuspension' : 'approve'}
            reasonReader="audit"
            variant="primary"
          />
        )}
        {status !== 'rejected' && (
          <OperationButton
            {...createProps('rejected')}
            textKey="reject"
            reasonReader="seller"
            isDestructive
          />
        )}
        {status !== 'suspended' && (
          <OperationButton
            {...createProps('suspended')}
            textKey="suspend"
            reasonReader="seller"
            isDestructive
          />
        )}
      </DetailActions>
    </>
  );
}

function VerificationContent({ verification }) {
  const { t } = useTranslation();
  const { formatFullDate, formatNumber } = useFormat();
  const { id, address, vatMode, vatPercent } = verification;
  return (
    <>
      <DetailHeading
        eyebrow={t(`verification:businessTypes.${verification.businessType}`)}
        title={verification.legalName}
        status={getDisplayStatus(verification)}
      />
      <Facts
        values={{
          profileName: <UserName userId={id} />,
          email: <UserEmail userId={id} />,
          dateOfBirth: formatFullDate(verification.dateOfBirth),
          address: `${address.street}, ${address.postcode} ${address.city}`,
          taxNumber: verification.taxNumber,
          vat:
            vatMode === 'rate'
              ? `${formatNumber(vatPercent)} %`
              : t(`verification:vatModes.${vatMode}.label`),
          iban: `•••• ${verification.ibanLast4}`,
          gatewayStatus: t(`verifications.gatewayStatuses.${verification.gatewayStatus}`),
          submitted: <Instant date={verification.submittedAt} />,
          orders: <SalesLink userId={id} />,
          balance: <BalanceLink userId={id} />,
        }}
      />
      <Quote title={t('fields.reason')} text={verification.reason} />
      <Decisions verification={verification} />
    </>
  );
}

function VerificationDetail({ id }) {
  return (
    <DocumentPane path={`verifications/${id}`}>
      {(verification) => <VerificationContent verification={verification} />}
    </DocumentPane>
  );
}

export function VerificationsPage() {
  const { t } = useTranslation();
  const columns = [
    {
      name: 'seller',
      renderCell: (row) => (
        <TwoLineCell
          title={row.legalName}
          subtitle={t(`verification:businessTypes.${row.businessType}`)}
        />
      ),
    },
    { name: 'city', renderCell: (row) => row.address.city },
    { name: 'submitted', renderCell: (row) => <Instant date={row.submittedAt} hasTime={false} /> },
    { name: 'status', renderCell: (row) => <StatusBadge status={getDisplayStatus(row)} /> },
  ];
  return (
    <QueuePage
      name="verifications"
      lists={VERIFICATION_LISTS}
      openFilters={['review']}
      columns={columns}
      Detail={VerificationDetail}
    />
  );
}
