import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, RoomCover, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { BookingModeBadge } from './BookingModeBadge.js';

export const RoomResultRow = memo(function RoomResultRow({ quote, isChosen, onPress }) {
  const { t } = useTranslation('courseEditor');
  const { formatDistance, formatPrice } = useFormat();
  const { room, conflicts, freeSlotCount, totalCents } = quote;

  return (
    <ListRow
      title={room.title}
      subtitle={`${room.studioName} · ${formatDistance(quote.distanceKm)}`}
      numberOfLines={2}
      onPress={() => onPress(quote)}
      leading={<RoomCover room={room} style={styles.cover} />}
    >
      <View style={styles.price}>
        <Text variant="numeral">
          {quote.isOwnRoom ? t('common:free') : formatPrice(totalCents)}
        </Text>
        <Text variant="supporting" color="textMuted">
          {conflicts.length > 0
            ? t('roomSearch.forSomeDates', {
                freeSlotCount,
                slotCount: freeSlotCount + conflicts.length,
              })
            : t('roomSearch.forDates', { count: freeSlotCount })}
        </Text>
      </View>
      {isChosen ? (
        <Badge tone="primary" icon={Check} label={t('roomSearch.chosen')} />
      ) : (
        <BookingModeBadge room={room} isOwnRoom={quote.isOwnRoom} />
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  cover: { width: 96, height: 96 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
