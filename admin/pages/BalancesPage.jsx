import { useTranslation } from 'react-i18next';

import { useFormat } from '../../src/i18n/useFormat.js';
import { BALANCE_LISTS } from '../api/lists.js';
import { DetailHeading, DocumentPane, Facts } from '../components/detail.jsx';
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

function BalanceDetail({ id }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <DocumentPane path={`balances/${id}`}>
      {({ dueCents, updatedAt }) => (
        <>
          <DetailHeading
            eyebrow={t('fields.balance')}
            title={<UserName userId={id} />}
            figure={formatMoney(dueCents)}
          />
          <Facts
            values={{
              seller: <SellerLink userId={id} />,
              email: <UserEmail userId={id} />,
              orders: <SalesLink userId={id} />,
              calculated: <Instant date={updatedAt} />,
            }}
          />
          <Banner tone="neutral">{t('balances.notice')}</Banner>
        </>
      )}
    </DocumentPane>
  );
}

export function BalancesPage() {
  return (
    <QueuePage name="balances" lists={BALANCE_LISTS} columns={COLUMNS} Detail={BalanceDetail} />
  );
}
