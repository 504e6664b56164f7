import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Panel, RoomCover, Skeleton, SkeletonGroup } from '../../components/index.js';
import { FREE_RENT_CANCELLATION_HOURS, REQUEST_HOURS } from '../../domain/roomBookings.js';
import { listScheduleDates } from '../../domain/schedule.js';
import { radii, spacing } from '../../theme/index.js';
import { OrderTotals } from '../checkout/index.js';
import { HouseRules } from './RoomOverview.js';
import { useScheduleSummary } from './useScheduleSummary.js';

const COVER_SIZE = 72;

export function needsProviderAnswer({ room, isOwnRoom }) {
  return room.bookingMode === 'request' && !isOwnRoom;
}

export function RoomOrderSummary({ quote, schedule }) {
  const { t } = useTranslation('courseEditor');
  const summarizeSchedule = useScheduleSummary();
  const { room, freeSlotCount, slotPriceCents, totalCents } = quote;
  const { title: times, subtitle: dates } = summarizeSchedule(schedule);
  // The order of an extension covers only some dates of the schedule.
  const coversSchedule = listScheduleDates(schedule).length === freeSlotCount;
  const lines = coversSchedule ? [times, dates, room.address] : [times, room.address];
  const rentLabel = t('roomSearch.checkout.line', {
    count: freeSlotCount,
    priceCents: slotPriceCents,
  });

  return (
    <>
      <ListRow
        title={`${room.title} · ${room.studioName}`}
        subtitle={lines.join('\n')}
        leading={<RoomCover room={room} style={styles.cover} />}
      />
      <OrderTotals
        lines={[{ label: rentLabel, amountCents: totalCents }]}
        totalCents={totalCents}
        sellerId={room.ownerId}
      />
      {needsProviderAnswer(quote) ? (
        <Panel
          icon={Clock}
          message={t('roomSearch.checkout.requestTerms', { hours: REQUEST_HOURS })}
        />
      ) : null}
      {quote.isOwnRoom ? null : (
        <Panel
          icon={Undo2}
          message={t('roomSearch.checkout.cancellationTerms', {
            hours: FREE_RENT_CANCELLATION_HOURS,
          })}
        />
      )}
      <HouseRules room={room} />
    </>
  );
}

export function RoomOrderSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.skeletonRow}>
        <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.card} />
        <View style={styles.skeletonText}>
          <Skeleton width="75%" height={16} />
          <Skeleton width="55%" height={12} />
        </View>
      </View>
      <Skeleton height={112} radius={radii.card} />
      <Skeleton height={72} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cover: { width: COVER_SIZE, height: COVER_SIZE },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonText: { flex: 1, gap: spacing.sm },
});
