import { useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, TextButton } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { TicketCover, THUMBNAIL_SIZE } from './TicketCover.js';
import { useRateAction } from './useRateAction.js';

function RateLink({ ticket }) {
  const action = useRateAction(ticket);
  return action ? <TextButton icon={Star} style={styles.rateButton} {...action} /> : null;
}

/** One session's tickets. Pressing the row opens `ticket`. */
export const TicketRow = memo(function TicketRow({ ticket, seatCount, canRate = false }) {
  const { t } = useTranslation('tickets');
  const { formatShortDate, formatTime } = useFormat();
  const router = useRouter();
  const { title, start, timeZone } = ticket;
  const isCancelled = ticket.status === 'cancelled';

  return (
    <View>
      <ListRow
        leading={<TicketCover item={ticket} />}
        eyebrow={`${formatShortDate(start, timeZone)} · ${formatTime(start, timeZone)}`}
        title={title}
        subtitle={`${t('seatCount', { count: seatCount })} · ${ticket.venueName || ticket.address}`}
        numberOfLines={2}
        onPress={() => router.push(`/ticket/${ticket.id}`)}
      >
        {isCancelled ? (
          <Badge label={t('status.cancelled')} tone="error" style={styles.badge} />
        ) : null}
        {!isCancelled && ticket.checkIn !== 'none' ? (
          <Badge label={t('status.checkedIn')} tone="success" style={styles.badge} />
        ) : null}
      </ListRow>
      {canRate ? <RateLink ticket={ticket} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
  rateButton: { marginLeft: THUMBNAIL_SIZE + spacing.md, marginTop: -spacing.md },
});
