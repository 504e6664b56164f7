import { useTranslation } from 'react-i18next';

import { useBackend } from '../api/backend.js';
import { REPORT_LISTS } from '../api/lists.js';
import { DetailActions, DetailHeading, DocumentPane, Facts, Quote } from '../components/detail.jsx';
import { OperationButton } from '../components/OperationButton.jsx';
import { QueuePage } from '../components/QueuePage.jsx';
import { TwoLineCell } from '../components/tables.jsx';
import { BuyerLink, Instant, SellerLink, UserName } from '../components/values.jsx';

function Photos({ photoIds }) {
  const { t } = useTranslation();
  const { functionsUrl } = useBackend();
  return (
    <div className="photos">
      {photoIds.map((photoId, index) => (
        <a
          key={photoId}
          href={`${functionsUrl}/getPhoto/${photoId}/large`}
          target="_blank"
          rel="noreferrer"
        >
          <img
            src={`${functionsUrl}/getPhoto/${photoId}/small`}
            alt={t('common:photoPosition', { position: index + 1, photoCount: photoIds.length })}
          />
        </a>
      ))}
    </div>
  );
}

function ReportContent({ report }) {
  const { t } = useTranslation();
  const { id: reportId, status, targetType, snapshot, resolvedAt } = report;
  // A seller's link opens their verification, where an admin can suspend them.
  const AuthorLink = ['course', 'room'].includes(targetType) ? SellerLink : BuyerLink;
  const targetName = t(`reports.targetTypes.${targetType}`);
  return (
    <>
      <DetailHeading
        eyebrow={t(`moderation:reasons.${report.reason}`)}
        title={snapshot.title ?? targetName}
        status={status}
      />
      <Quote title={t('reports.snapshot', { targetName })} text={snapshot.text} />
      {status !== 'removed' && snapshot.photos.length > 0 && <Photos photoIds={snapshot.photos} />}
      <Facts
        values={{
          rating: snapshot.stars && t('common:stars.rating', { rating: snapshot.stars }),
          author: <AuthorLink userId={report.authorId} />,
          reporter: <BuyerLink userId={report.reporterId} />,
          reported: <Instant date={report.createdAt} />,
          resolved: resolvedAt && <Instant date={resolvedAt} />,
        }}
      />
      <Quote title={t('reports.comment')} text={report.comment} />
      <Quote title={t('fields.decision')} text={report.resolution} />
      {status === 'open' && (
        <DetailActions>
          <OperationButton
            name="resolveReport"
            input={{ reportId, shouldRemove: true }}
            textKey="removeContent"
            values={{ context: targetType }}
            reasonReader="author"
            variant="primary"
            isDestructive
          />
          <OperationButton
            name="resolveReport"
            input={{ reportId, shouldRemove: false }}
            textKey="dismissReport"
            reasonReader="audit"
          />
        </DetailActions>
      )}
    </>
  );
}

function ReportDetail({ id }) {
  return (
    <DocumentPane path={`reports/${id}`}>
      {(report) => <ReportContent report={report} />}
    </DocumentPane>
  );
}

export function ReportsPage() {
  const { t } = useTranslation();
  const columns = [
    {
      name: 'content',
      renderCell: ({ targetType, snapshot }) => (
        <TwoLineCell
          title={snapshot.title ?? snapshot.text}
          subtitle={t(`reports.targetTypes.${targetType}`)}
        />
      ),
    },
    { name: 'reason', renderCell: (row) => t(`moderation:reasons.${row.reason}`) },
    { name: 'author', renderCell: (row) => <UserName userId={row.authorId} /> },
    { name: 'reported', renderCell: (row) => <Instant date={row.createdAt} hasTime={false} /> },
  ];
  return (
    <QueuePage
      name="reports"
      lists={REPORT_LISTS}
      openFilters={['open']}
      columns={columns}
      Detail={ReportDetail}
    />
  );
}
