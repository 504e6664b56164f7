import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, ListRow, ScreenTitle, Section, SummaryRow, Text } from '../../components/index.js';
import { ISO_WEEKDAYS } from '../../domain/rooms.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { useOpenDirections } from '../course/index.js';
import { BookingModeBadge } from './BookingModeBadge.js';

// A narrower screen, or a larger text size, lists the amenities in one column.
const MIN_TWO_COLUMN_WIDTH = 360;

export function HouseRules({ room }) {
  const { t } = useTranslation('courseEditor');
  return (
    <Section title={t('roomSearch.detail.houseRules')} gap={spacing.sm}>
      <Text color={room.houseRules ? 'text' : 'textMuted'}>
        {room.houseRules || t('roomSearch.detail.noHouseRules')}
      </Text>
    </Section>
  );
}

function Amenities({ amenities }) {
  const { t } = useTranslation('courseEditor');
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '50%';
  return (
    <Section title={t('roomSearch.detail.amenities')} gap={spacing.sm}>
      <View style={styles.amenities}>
        {amenities.map((amenityId) => (
          <View key={amenityId} style={[styles.amenity, { width: columnWidth }]}>
            <Icon icon={Check} color="primary" />
            <Text style={styles.amenityName}>{t(`rooms:amenities.${amenityId}`)}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

function WeeklyHours({ weeklyHours }) {
  const { t } = useTranslation('courseEditor');
  const { formatIsoWeekday } = useFormat();
  return (
    <Section title={t('roomSearch.detail.hours')} gap={spacing.sm}>
      {ISO_WEEKDAYS.map((weekday) => {
        const ranges = weeklyHours
          .filter((range) => range.weekday === weekday)
          .map(({ start, end }) => `${start}–${end}`);
        return (
          <SummaryRow
            key={weekday}
            label={formatIsoWeekday(weekday)}
            amount={ranges.join(', ') || t('roomSearch.detail.closed')}
            amountColor="textMuted"
          />
        );
      })}
    </Section>
  );
}

/** `notice` appears below the title. */
export function RoomOverview({ room, isOwnRoom, notice }) {
  const { t } = useTranslation('courseEditor');
  const openDirections = useOpenDirections();
  const { lat, lng, studioName } = room;

  return (
    <>
      <ScreenTitle
        eyebrow={studioName}
        title={room.title}
        subtitle={t('roomSearch.detail.hourlyPrice', { priceCents: room.hourlyPriceCents })}
      />
      <BookingModeBadge room={room} isOwnRoom={isOwnRoom} />
      {notice}
      <Section>
        <ListRow icon={Users} title={t('roomSearch.detail.capacity', { count: room.capacity })} />
        <ListRow
          icon={MapPin}
          title={room.address}
          subtitle={t('roomSearch.detail.directions')}
          onPress={() => openDirections({ lat, lng, label: studioName })}
        />
      </Section>
      {room.amenities.length > 0 ? <Amenities amenities={room.amenities} /> : null}
      <HouseRules room={room} />
      <WeeklyHours weeklyHours={room.weeklyHours} />
    </>
  );
}

const styles = StyleSheet.create({
  amenities: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  amenity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amenityName: { flex: 1 },
});
