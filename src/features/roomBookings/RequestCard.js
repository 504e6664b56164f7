import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, Text, Touchable } from '../../components/index.js';
import { isAwaitingAnswer } from '../../domain/roomBookings.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { describeSeries } from './describeSeries.js';
import { RequestActions } from './RequestActions.js';
import { StatusBadge } from './StatusBadge.js';

export const RequestCard = memo(function RequestCard({ order }) {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  const format = useFormat();

  return (
    <Panel variant="outline" style={styles.card}>
      <Touchable onPress={() => router.push(`/room-booking/${order.id}`)} style={styles.summary}>
        <View style={styles.header}>
          <StatusBadge order={order} role="provider" />
          <Text variant="numeral">{format.formatPrice(order.totalCents)}</Text>
        </View>
        <Text variant="rowTitle" numberOfLines={2}>{`${order.buyerName} · ${order.title}`}</Text>
        <Text variant="supporting" color="textMuted">
          {describeSeries(order, { t, format })}
        </Text>
      </Touchable>
      {isAwaitingAnswer(order) ? <RequestActions order={order} compact /> : null}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
});
