import { FAILURE_LISTS } from '../../api/lists.js';
import { QueuePage, useFilter } from '../../components/QueuePage.jsx';
import { TwoLineCell } from '../../components/tables.jsx';
import { Instant, Money, ReasonText, UserName } from '../../components/values.jsx';
import { JobDetail, PayoutDetail, RefundDetail } from './failureDetails.jsx';

const DATE_COLUMN = {
  name: 'created',
  renderCell: (row) => <Instant date={row.createdAt} hasTime={false} />,
};
const TRANSFER_COLUMNS = [
  { name: 'reason', renderCell: (row) => <ReasonText code={row.failureReason} /> },
  DATE_COLUMN,
  { name: 'amount', isNumeric: true, renderCell: (row) => <Money cents={row.amountCents} /> },
];

const VIEWS = {
  refunds: {
    Detail: RefundDetail,
    columns: [
      {
        name: 'order',
        renderCell: (row) => (
          <TwoLineCell title={row.title} subtitle={<UserName userId={row.userId} />} />
        ),
      },
      ...TRANSFER_COLUMNS,
    ],
  },
  payouts: {
    Detail: PayoutDetail,
    columns: [
      {
        name: 'seller',
        renderCell: (row) => (
          <TwoLineCell
            title={row.legalName ?? <UserName userId={row.userId} />}
            subtitle={row.ibanLast4 && `•••• ${row.ibanLast4}`}
          />
        ),
      },
      ...TRANSFER_COLUMNS,
    ],
  },
  jobs: {
    Detail: JobDetail,
    columns: [
      {
        name: 'job',
        renderCell: (row) => <TwoLineCell title={row.name} subtitle={row.lastError} />,
      },
      DATE_COLUMN,
      { name: 'attempts', isNumeric: true, renderCell: (row) => row.attemptCount },
    ],
  },
};

export function FailuresPage() {
  const view = VIEWS[useFilter(FAILURE_LISTS)];
  return (
    <QueuePage
      name="failures"
      lists={FAILURE_LISTS}
      openFilters={Object.keys(FAILURE_LISTS)}
      {...view}
    />
  );
}
