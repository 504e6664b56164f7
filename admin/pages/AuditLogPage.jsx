import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useFormat } from '../../src/i18n/useFormat.js';
import { AUDIT_LISTS } from '../api/lists.js';
import { DetailHeading, DocumentPane, Facts, Quote } from '../components/detail.jsx';
import { QueuePage } from '../components/QueuePage.jsx';
import { TwoLineCell } from '../components/tables.jsx';
import { Instant } from '../components/values.jsx';

/** Returns null for a job, whose document a retry deletes. */
function getTargetRoute(targetPath) {
  const [collectionName, id] = targetPath.split('/');
  if (collectionName === 'jobs') return null;
  if (['refunds', 'payouts'].includes(collectionName))
    return `/failures/${id}?filter=${collectionName}`;
  return `/${targetPath}`;
}

function describeAction(t, { action }) {
  return t(`audit.actions.${action}`, { defaultValue: action });
}

function AuditEntryContent({ entry }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { details, targetPath } = entry;
  const amountCents = details.refundCents ?? details.amountCents;
  const targetRoute = getTargetRoute(targetPath);
  return (
    <>
      <DetailHeading eyebrow={t('audit.title')} title={describeAction(t, entry)} />
      <Facts
        values={{
          admin: entry.adminName ?? t('deletedAccount'),
          time: <Instant date={entry.createdAt} />,
          amount: amountCents > 0 && formatMoney(amountCents),
          job: details.name,
          target: targetRoute ? <Link to={targetRoute}>{targetPath}</Link> : targetPath,
        }}
      />
      <Quote title={t('fields.reason')} text={entry.reason} />
    </>
  );
}

function AuditEntryDetail({ id }) {
  return (
    <DocumentPane path={`auditLog/${id}`}>
      {(entry) => <AuditEntryContent entry={entry} />}
    </DocumentPane>
  );
}

export function AuditLogPage() {
  const { t } = useTranslation();
  const columns = [
    {
      name: 'action',
      renderCell: (row) => <TwoLineCell title={describeAction(t, row)} subtitle={row.reason} />,
    },
    { name: 'admin', renderCell: (row) => row.adminName ?? t('deletedAccount') },
    { name: 'time', renderCell: (row) => <Instant date={row.createdAt} /> },
  ];
  return <QueuePage name="audit" lists={AUDIT_LISTS} columns={columns} Detail={AuditEntryDetail} />;
}
