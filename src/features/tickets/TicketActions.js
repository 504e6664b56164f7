import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components/index.js';
import { formatVenue } from '../../domain/address.js';
import { listBookedSessions, listSeats } from '../../domain/tickets.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { useOpenDirections } from '../course/index.js';
import { CalendarSheet } from './CalendarSheet.js';
import { CancelTicketSheet } from './CancelTicketSheet.js';
import { ChangeDateSheet } from './ChangeDateSheet.js';
import { MoreSheet } from './MoreSheet.js';

function ActionButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.circle}>
        <Icon icon={icon} color="onPrimary" />
      </View>
      <Text variant="supportingMedium" color="onPrimary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function TicketActions({ ticket, upcomingTickets, now, onCancelled }) {
  const { t } = useTranslation('tickets');
  const openDirections = useOpenDirections();
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { ticket, now, onClose: () => setOpenSheet(null) };
  const courseTickets = upcomingTickets.filter(({ courseId }) => courseId === ticket.courseId);
  const destination = { lat: ticket.lat, lng: ticket.lng, label: formatVenue(ticket) };

  const actions = {
    directions: { icon: Navigation, onPress: () => openDirections(destination) },
    calendar: { icon: CalendarPlus, onPress: () => setOpenSheet('calendar') },
    chat: { icon: MessageCircle, onPress: () => router.push(`/chat/${ticket.courseId}`) },
    more: { icon: Ellipsis, onPress: () => setOpenSheet('more') },
    viewCourse: { icon: BookOpen, onPress: () => router.push(`/course/${ticket.courseId}`) },
    receipt: { icon: ReceiptText, onPress: () => router.push(`/purchases/${ticket.orderId}`) },
  };

  function listActionNames() {
    if (ticket.status === 'cancelled') return ['viewCourse', 'receipt'];
    if (ticket.end <= now) return ['viewCourse', 'chat', 'receipt'];
    return ['directions', 'calendar', 'chat', 'more'];
  }

  return (
    <View style={styles.row}>
      {listActionNames().map((name) => (
        <ActionButton key={name} label={t(`actions.${name}`)} {...actions[name]} />
      ))}
      {openSheet === 'calendar' ? (
        <CalendarSheet {...sheetProps} seriesTickets={listBookedSessions(courseTickets, now)} />
      ) : null}
      {openSheet === 'more' ? <MoreSheet {...sheetProps} onOpenSheet={setOpenSheet} /> : null}
      {openSheet === 'changeDate' ? (
        <ChangeDateSheet {...sheetProps} seatCount={listSeats(courseTickets, ticket).length} />
      ) : null}
      {openSheet === 'cancel' ? (
        <CancelTicketSheet {...sheetProps} onCancelled={onCancelled} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  button: { minWidth: 64, alignItems: 'center', gap: spacing.xs },
  circle: { padding: 14, borderRadius: radii.pill, backgroundColor: colors.primaryRaised },
});
