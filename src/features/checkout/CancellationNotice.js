import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { Panel } from '../../components/index.js';
import { FREE_CANCELLATION_HOURS, getCancellationDeadline } from '../../domain/deadlines.js';
import { useFormat } from '../../i18n/useFormat.js';

/** States the deadline of the first of `sessions`. `refundType` is 'money', 'visit' or 'none'. */
export function CancellationNotice({ sessions, refundType, timeZone, now }) {
  const { t } = useTranslation('checkout');
  const { formatDeadline } = useFormat();
  if (sessions.length === 0) return null;

  const deadline = getCancellationDeadline(sessions[0].start);
  const isSeries = sessions.length > 1;
  const hours = FREE_CANCELLATION_HOURS;

  if (deadline < now) {
    return (
      <Panel
        icon={CalendarX}
        title={t(isSeries ? 'cancellation.firstClosed' : 'cancellation.closed')}
        message={t(isSeries ? 'cancellation.series' : 'cancellation.closedReason', { hours })}
      />
    );
  }

  const refundText = t(`cancellation.refund.${refundType}`);
  return (
    <Panel
      icon={CalendarCheck}
      title={t('cancellation.open', { deadline: formatDeadline(deadline, timeZone, now) })}
      message={isSeries ? `${refundText} ${t('cancellation.series', { hours })}` : refundText}
    />
  );
}
