import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ListRow,
  Panel,
  RoomCover,
  Skeleton,
  SkeletonGroup,
  useCurrentTime,
} from '../../components/index.js';
import {
  FREE_RENT_CANCELLATION_HOURS,
  isRentRefundable,
  REQUEST_HOURS,
} from '../../domain/roomBookings.js';
import { isSingleDate } from '../../domain/schedule.js';
import { useFormat } from '../../i18n/useFormat.js';
import { radii, spacing } from '../../theme/index.js';
import { OrderTotals } from '../checkout/index.js';
import { HouseRules } from './RoomOverview.js';
import { useScheduleSummary } from './useScheduleSummary.js';

const COVER_SIZE = 72;

export function needsProviderAnswer({ room, isOwnRoom }) {
  return room.bookingMode === 'request' && !isOwnRoom;
}

/** The order of an extension covers only some dates of the schedule. */
function describeDates(starts, { t, format, timeZone }) {
  if (starts.length < 2) return starts[0] && format.formatDate(starts[0], timeZone);
  const range = format.formatDateRange(starts[0], starts.at(-1), timeZone);
  return `${t('schedule.dateCount', { count: starts.length })} · ${range}`;
}

function CancellationTerms({ starts, timeZone }) {
  const { t } = useTranslation('courseEditor');
  const { formatDate } = useFormat();
  const cancellation = { cancelledBy: 'renter', cancelledAt: useCurrentTime() };
  const lateStarts = starts.filter((start) => !isRentRefundable({ start }, cancellation));
  const values = {
    hours: FREE_RENT_CANCELLATION_HOURS,
    count: lateStarts.length,
    dates: lateStarts.map((start) => formatDate(start, timeZone)).join(', '),
  };
  const sentences = [
    lateStarts.length > 0 && t('roomSearch.checkout.notRefundable', values),
    lateStarts.length < starts.length && t('roomSearch.checkout.cancellationTerms', values),
    t('roomSearch.checkout.houseRulesTerms'),
  ];
  return <Panel icon={Undo2} message={sentences.filter(Boolean).join(' ')} />;
}

export function RoomOrderSummary({ quote, schedule }) {
  const { t } = useTranslation('courseEditor');
  const format = useFormat();
  const summarizeSchedule = useScheduleSummary();
  const { room, freeSlotCount, slotPriceCents, totalCents } = quote;
  const { timeZone } = room;
  const starts = quote.freeSlotStarts.map((start) => new Date(start));
  const { title, subtitle } = summarizeSchedule(schedule);
  const dates = isSingleDate(schedule) ? subtitle : describeDates(starts, { t, format, timeZone });
  const rentLabel = t('roomSearch.checkout.line', {
    count: freeSlotCount,
    priceCents: slotPriceCents,
  });

  return (
    <>
      <ListRow
        title={`${room.title} · ${room.studioName}`}
        subtitle={[title, dates, room.address].filter(Boolean).join('\n')}
        numberOfLines={5}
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
      {quote.isOwnRoom ? null : <CancellationTerms starts={starts} timeZone={timeZone} />}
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
