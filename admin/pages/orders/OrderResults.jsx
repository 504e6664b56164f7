import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { defineInvoiceOrderList, defineOrderList } from '../../api/lists.js';
import { MAX_USER_MATCHES, useOrderSearch } from '../../api/orders.js';
import { StatusBadge } from '../../components/controls.jsx';
import { Filters } from '../../components/Page.jsx';
import { EmptyState, QueryContent } from '../../components/states.jsx';
import { PagedTable, Table, TwoLineCell } from '../../components/tables.jsx';
import { BalanceLink, Instant, Money, UserName } from '../../components/values.jsx';
import { getOrderStatus } from './getOrderStatus.js';

const INVOICE_NUMBER_PATTERN = /^\d{4}-\d{4,}$/;

const ORDER_COLUMNS = [
  {
    name: 'order',
    renderCell: (row) => <TwoLineCell title={row.title} subtitle={row.buyerName} />,
  },
  { name: 'created', renderCell: (row) => <Instant date={row.createdAt} hasTime={false} /> },
  { name: 'status', renderCell: (row) => <StatusBadge status={getOrderStatus(row)} /> },
  { name: 'amount', isNumeric: true, renderCell: (row) => <Money cents={row.totalCents} /> },
];

const USER_COLUMNS = [
  {
    name: 'person',
    renderCell: (row) => <TwoLineCell title={row.displayName} subtitle={row.email} />,
  },
  { name: 'city', renderCell: (row) => row.city },
  { name: 'joined', renderCell: (row) => <Instant date={row.createdAt} hasTime={false} /> },
];

function NoMatch() {
  const { t } = useTranslation();
  return (
    <EmptyState
      Icon={SearchX}
      title={t('orders.noMatchTitle')}
      message={t('orders.noMatchMessage')}
    />
  );
}

function OrderList({ list, empty }) {
  const { t } = useTranslation();
  return (
    <PagedTable
      label={t('orders.title')}
      list={list}
      columns={ORDER_COLUMNS}
      empty={empty ?? <EmptyState title={t('nothingHere')} message={t('orders.empty')} />}
    />
  );
}

function Matches({ order, users }) {
  const { t } = useTranslation();
  if (order) return <Table label={t('orders.title')} columns={ORDER_COLUMNS} rows={[order]} />;
  if (users.length === 0) return <NoMatch />;
  return (
    <>
      <Table
        label={t('orders.people')}
        columns={USER_COLUMNS}
        rows={users}
        getRowPath={(userId) => `/orders?user=${userId}`}
      />
      {users.length >= MAX_USER_MATCHES && <p className="muted">{t('orders.morePeople')}</p>}
    </>
  );
}

function TextSearchResults({ text }) {
  return (
    <QueryContent query={useOrderSearch(text)}>
      {(matches) => <Matches {...matches} />}
    </QueryContent>
  );
}

function UserOrders({ userId, role }) {
  const { t } = useTranslation();
  const options = ['buyer', 'seller'].map((value) => ({
    value,
    label: t(`filters.${value}`),
    to: `/orders?user=${userId}&role=${value}`,
  }));
  return (
    <>
      <div className="heading">
        <h2>
          <UserName userId={userId} />
        </h2>
        <Filters options={options} value={role} />
      </div>
      {role === 'seller' && (
        <p>
          <BalanceLink userId={userId} />
        </p>
      )}
      <OrderList list={defineOrderList(role === 'seller' ? { sellerId: userId } : { userId })} />
    </>
  );
}

export function OrderResults({ text, userId, role }) {
  if (userId) return <UserOrders userId={userId} role={role} />;
  if (text === '') return <OrderList list={defineOrderList({})} />;
  if (INVOICE_NUMBER_PATTERN.test(text))
    return <OrderList list={defineInvoiceOrderList(text)} empty={<NoMatch />} />;
  return <TextSearchResults text={text} />;
}
