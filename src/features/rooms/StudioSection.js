import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, RoomCover, Section, TextButton } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const STATUS_TONES = { listed: 'success', unlisted: 'warning', removed: 'error' };

function getListingStatus(room, isVerified) {
  if (room.isRemoved) return 'removed';
  return room.active && isVerified ? 'listed' : 'unlisted';
}

const RoomRow = memo(function RoomRow({ room, isVerified }) {
  const { t } = useTranslation('rooms');
  const router = useRouter();
  const status = getListingStatus(room, isVerified);
  const openEditor = () => router.push({ pathname: '/room-editor', params: { roomId: room.id } });

  return (
    <ListRow
      title={room.title}
      subtitle={t('list.roomSummary', { count: room.capacity, priceCents: room.hourlyPriceCents })}
      numberOfLines={2}
      leading={<RoomCover room={room} style={styles.cover} />}
      onPress={room.isRemoved ? undefined : openEditor}
    >
      <View style={styles.badges}>
        <Badge tone={STATUS_TONES[status]} label={t(`list.${status}`)} />
        <Badge label={t(`bookingModes.${room.bookingMode}.label`)} />
      </View>
    </ListRow>
  );
});

export function StudioSection({ studio, rooms, isVerified, canAddRoom }) {
  const { t } = useTranslation('rooms');
  const router = useRouter();
  const openEditor = (pathname) => router.push({ pathname, params: { studioId: studio.id } });

  return (
    <Section
      title={studio.name}
      subtitle={studio.address}
      action={{
        label: t('common:actions.edit'),
        accessibilityLabel: t('list.editStudio', { name: studio.name }),
        onPress: () => openEditor('/studio-editor'),
      }}
    >
      {rooms.map((room) => (
        <RoomRow key={room.id} room={room} isVerified={isVerified} />
      ))}
      {canAddRoom ? (
        <TextButton
          icon={Plus}
          label={t('list.addRoom')}
          accessibilityLabel={t('list.addRoomTo', { name: studio.name })}
          onPress={() => openEditor('/room-editor')}
          style={styles.addButton}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  cover: { width: 76, height: 76 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  addButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
