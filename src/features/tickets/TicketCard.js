import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon, Text } from '../../components/index.js';
import { formatVenue } from '../../domain/address.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, spacing, tones } from '../../theme/index.js';
import { TicketQrCode } from './TicketQrCode.js';
import { useDayLabel } from './useDayLabel.js';

const MAX_QR_SIZE = 290;
const NOTCH_SIZE = 24;

function TicketNotice({ icon, tone, title, message }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={styles.notice}>
      <View style={[styles.noticeIcon, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={36} color={foreground} />
      </View>
      <Text variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

function describeRefund(t, { cancellationReason, passPurchaseId, paidCents }) {
  if (cancellationReason === 'chargeback') return null;
  if (passPurchaseId) return t('visitReturned');
  return paidCents > 0 ? t('refundIssued', { cents: paidCents }) : null;
}

function TicketState({ ticket, now, width }) {
  const { t } = useTranslation('tickets');
  const { checkedInAt, timeZone } = ticket;

  if (ticket.status === 'cancelled') {
    return (
      <TicketNotice
        icon={TicketX}
        tone="error"
        title={t(`cancellationReasons.${ticket.cancellationReason}`)}
        message={describeRefund(t, ticket)}
      />
    );
  }
  if (ticket.end <= now) {
    const hasAttended = ticket.checkIn !== 'none';
    return (
      <TicketNotice
        icon={hasAttended ? CircleCheck : CalendarCheck}
        tone={hasAttended ? 'success' : 'neutral'}
        title={t(hasAttended ? 'status.attended' : 'status.ended')}
        message={hasAttended ? t('status.checkedInAt', { checkedInAt, timeZone }) : null}
      />
    );
  }

  const caption =
    ticket.checkIn === 'none'
      ? { icon: CloudOff, color: 'textMuted', text: t('worksOffline') }
      : {
          icon: CircleCheck,
          color: 'success',
          text: t('status.checkedInAt', { checkedInAt, timeZone }),
        };
  return (
    <View style={styles.code}>
      <TicketQrCode qrToken={ticket.qrToken} size={Math.min(MAX_QR_SIZE, width - NOTCH_SIZE)} />
      <View style={styles.caption}>
        <Icon icon={caption.icon} size={16} color={caption.color} />
        <Text variant="supportingMedium" color={caption.color} style={styles.captionText}>
          {caption.text}
        </Text>
      </View>
    </View>
  );
}

export function TicketCard({ ticket, now, width }) {
  const { formatTime } = useFormat();
  const dayLabel = useDayLabel(ticket, now);

  return (
    <View style={styles.card}>
      <View style={styles.details}>
        <Text variant="label" color="primary">
          {dayLabel}
        </Text>
        <Text variant="hero">{formatTime(ticket.start, ticket.timeZone)}</Text>
        <Text variant="section" role="heading" numberOfLines={2}>
          {ticket.title}
        </Text>
        <Text variant="supporting" color="textMuted" numberOfLines={3}>
          {formatVenue(ticket)}
        </Text>
      </View>
      <View style={styles.perforation}>
        <View style={styles.notch} />
        <Svg width={width - NOTCH_SIZE} height={2}>
          <Line x2="100%" y1={1} y2={1} stroke={colors.primarySoft} strokeDasharray="5 5" />
        </Svg>
        <View style={styles.notch} />
      </View>
      <TicketState ticket={ticket} now={now} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet, backgroundColor: colors.background },
  details: { gap: 2, padding: spacing.xl, paddingBottom: spacing.sm },
  perforation: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  code: { alignItems: 'center', paddingBottom: spacing.xl },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  captionText: { flexShrink: 1 },
  notice: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.huge,
  },
  noticeIcon: { marginBottom: spacing.sm, padding: spacing.xl, borderRadius: radii.pill },
});
