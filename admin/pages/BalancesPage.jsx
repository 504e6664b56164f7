import { useTranslation } from 'react-i18next';

import { useFormat } from '../../src/i18n/useFormat.js';
import { BALANCE_LISTS } from '../api/lists.js';
import { useOperationQuery } from '../api/operations.js';
import { DetailActions, DetailHeading, DetailPane, Facts } from '../components/detail.jsx';
import { OperationButton } from '../components/OperationButton.jsx';
import { QueuePage } from '../components/QueuePage.jsx';
import { Banner } from '../components/states.jsx';
import {
  Instant,
  Money,
  SalesLink,
  SellerLink,
  UserEmail,
  UserName,
} from '../components/values.jsx';

const COLUMNS = [
  { name: 'seller', renderCell: (row) => <UserName userId={row.id} /> },
  { name: 'calculated', renderCell: (row) => <Instant date={row.updatedAt} hasTime={false} /> },
  { name: 'balance', isNumeric: true, renderCell: (row) => <Money cents={row.dueCents} /> },
];

function SettlementActions({ sellerId, dueCents }) {
  const createProps = (type) => ({
    name: 'settleBalance',
    input: { sellerId, type, expectedDueCents: dueCents },
    maxAmountCents: -dueCents,
    reasonReader: 'audit',
  });
  return (
    <DetailActions>
      <OperationButton {...createProps('repayment')} textKey="recordRepayment" variant="primary" />
      <OperationButton {...createProps('write-off')} textKey="writeOff" isDestructive />
    </DetailActions>
  );
}

function BalanceContent({ sellerId, balance: { dueCents, laterCents } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const hasDebt = dueCents < 0;
  return (
    <>
      <DetailHeading
        eyebrow={t('balances.due')}
        title={<UserName userId={sellerId} />}
        figure={formatMoney(dueCents)}
        status={hasDebt ? 'open' : undefined}
      />
      <Facts
        values={{
          seller: <SellerLink userId={sellerId} />,
          email: <UserEmail userId={sellerId} />,
          dueLater: formatMoney(laterCents),
          orders: <SalesLink userId={sellerId} />,
        }}
      />
      <Banner tone="neutral">{t(hasDebt ? 'balances.notice' : 'balances.noDebt')}</Banner>
      {hasDebt && <SettlementActions sellerId={sellerId} dueCents={dueCents} />}
    </>
  );
}

function BalanceDetail({ id }) {
  return (
    <DetailPane query={useOperationQuery('previewBalanceSettlement', { sellerId: id })}>
      {(balance) => <BalanceContent sellerId={id} balance={balance} />}
    </DetailPane>
  );
}

export function BalancesPage() {
  return (
    <QueuePage name="balances" lists={BALANCE_LISTS} columns={COLUMNS} Detail={BalanceDetail} />
  );
}
