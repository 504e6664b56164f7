import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import { ListRow, Section, Sheet } from '../../components/index.js';
import { canCancelTicket } from '../../domain/deadlines.js';
import { useFormat } from '../../i18n/useFormat.js';

export function MoreSheet({ ticket, now, onOpenSheet, onClose }) {
  const { t } = useTranslation('tickets');
  const { formatDateTime } = useFormat();
  const router = useRouter();
  const canChange = canCancelTicket(ticket, now);
  const deadline = formatDateTime(ticket.cancellableUntil, ticket.timeZone);

  function describeOptions() {
    if (ticket.checkIn !== 'none') return t('more.checkedIn');
    return t(canChange ? 'more.openUntil' : 'more.closedSince', { deadline });
  }

  function openPath(path) {
    onClose();
    router.push(path);
  }

  return (
    <Sheet visible title={t('more.title')} message={describeOptions()} onClose={onClose}>
      <Section>
        {canChange ? (
          <ListRow
            icon={CalendarSync}
            title={t('changeDate.title')}
            onPress={() => onOpenSheet('changeDate')}
          />
        ) : null}
        <ListRow
          icon={BookOpen}
          title={t('actions.viewCourse')}
          onPress={() => openPath(`/course/${ticket.courseId}`)}
        />
        <ListRow
          icon={ReceiptText}
          title={t('actions.receipt')}
          divider={canChange}
          onPress={() => openPath(`/purchases/${ticket.orderId}`)}
        />
        {canChange ? (
          <ListRow
            destructive
            icon={TicketX}
            title={t('cancel.action')}
            divider={false}
            onPress={() => onOpenSheet('cancel')}
          />
        ) : null}
      </Section>
    </Sheet>
  );
}
