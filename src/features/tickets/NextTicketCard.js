import { useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useIsLargeText } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { TicketCover } from './TicketCover.js';

/** The tickets of the user's next session. */
export function NextTicketCard({ tickets, now }) {
  const { t } = useTranslation('tickets');
  const { formatRelativeDay, formatTime } = useFormat();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const [ticket] = tickets;

  return (
    <Touchable onPress={() => router.push(`/ticket/${ticket.id}`)} style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text variant="label" color="onPrimaryMuted">
            {formatRelativeDay(ticket.start, ticket.timeZone, now)}
          </Text>
          <Text variant="display" color="cream">
            {formatTime(ticket.start, ticket.timeZone)}
          </Text>
          <Text variant="rowTitle" color="onPrimary" numberOfLines={3}>
            {ticket.title}
          </Text>
          <Text variant="supporting" color="onPrimaryMuted" numberOfLines={2}>
            {ticket.venueName || ticket.address}
          </Text>
        </View>
        {isLargeText ? null : <TicketCover item={ticket} style={styles.cover} />}
      </View>
      <View style={styles.action}>
        <Icon icon={QrCode} color="onPrimary" />
        <Text variant="bodyMedium" color="onPrimary" style={styles.text}>
          {t('showTickets', { count: tickets.length })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
  cover: {
    width: 88,
    height: 108,
    borderWidth: 2,
    borderColor: colors.cream,
    borderTopLeftRadius: 44,
    borderTopRightRadius: 44,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.primaryRaised,
  },
});
