import { useTranslation } from 'react-i18next';

import { Banner, ConnectionBanner } from '../../components/index.js';
import { getCheckInWindow, listActiveAdmissions } from '../../domain/checkIn.js';
import { describeError } from '../../i18n/describeError.js';
import { useFormat } from '../../i18n/useFormat.js';

function ConflictBanner({ ticket }) {
  const { t } = useTranslation('checkIn');
  const { formatTime } = useFormat();
  const times = listActiveAdmissions(ticket)
    .map(({ admittedAt }) => formatTime(admittedAt, ticket.timeZone))
    .join(', ');

  return (
    <Banner
      title={t('conflict.title', { holderName: ticket.holderName })}
      message={t(`conflict.${ticket.checkInConflict}`, { times })}
    />
  );
}

function SessionBanner({ session, timeZone, windowRejection }) {
  const { t } = useTranslation('checkIn');
  const { opensAt } = getCheckInWindow(session, 'manual');

  if (session.status === 'cancelled') return <Banner tone="neutral" message={t('cancelled')} />;
  if (!windowRejection) return null;
  return <Banner tone="neutral" message={t(`window.${windowRejection}`, { opensAt, timeZone })} />;
}

/** The connection, the check-in window, conflicts, and changes that the server refused. */
export function AttendeeNotices({ attendees, ticketsQuery, ...sessionProps }) {
  const { t, i18n } = useTranslation('checkIn');
  const { tickets, pendingCount, failedItems, dismissFailedItem } = attendees;

  return (
    <>
      <ConnectionBanner
        query={ticketsQuery}
        offlineMessage={
          pendingCount > 0 ? t('offlinePending', { count: pendingCount }) : t('offline')
        }
      />
      <SessionBanner {...sessionProps} />
      {tickets
        .filter(({ checkInConflict }) => checkInConflict)
        .map((ticket) => (
          <ConflictBanner key={ticket.id} ticket={ticket} />
        ))}
      {failedItems.map(({ id, payload, error }) => (
        <Banner
          key={id}
          tone="error"
          title={t(`failed.${payload.type}`, { holderName: payload.holderName })}
          message={describeError(i18n, error)}
          action={{ label: t('failed.dismiss'), onPress: () => dismissFailedItem(id) }}
        />
      ))}
    </>
  );
}
