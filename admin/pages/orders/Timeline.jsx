import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Instant, ReasonText } from '../../components/values.jsx';
import { buildTimeline } from './buildTimeline.js';
import { PdfButton } from './PdfButton.jsx';

function TimelineEvent({ event: { type, date, reason, invoice, disputeId, ...values } }) {
  const { t } = useTranslation();
  const title = t(`orders.events.${type}`, values);
  return (
    <li>
      <div>
        <p>{disputeId ? <Link to={`/disputes/${disputeId}`}>{title}</Link> : title}</p>
        <p className="muted">
          <Instant date={date} />
          {reason && (
            <>
              {' · '}
              <ReasonText code={reason} />
            </>
          )}
        </p>
      </div>
      {invoice && <PdfButton invoice={invoice} title={title} />}
    </li>
  );
}

export function Timeline({ records }) {
  return (
    <ol className="timeline">
      {buildTimeline(records).map((event, index) => (
        <TimelineEvent key={event.invoice?.id ?? index} event={event} />
      ))}
    </ol>
  );
}
