import { useLocalSearchParams, useRouter } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../api/index.js';
import { useListedRoom } from '../../api/roomSearch.js';
import {
  Button,
  ConnectionBanner,
  EmptyState,
  ListRow,
  PhotoCarousel,
  QueryContent,
  Screen,
  Section,
  SkeletonCards,
  SummaryRow,
} from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { RequireAccount } from '../auth/index.js';
import { RoomConflictBanner } from './RoomConflictBanner.js';
import { RoomOverview } from './RoomOverview.js';
import { useRoomChoiceStore } from './useRoomChoiceStore.js';

function ChoiceFooter({ quote }) {
  const { t } = useTranslation('courseEditor');
  const router = useRouter();
  const { formatMoney } = useFormat();
  const chooseQuote = useRoomChoiceStore((state) => state.chooseQuote);
  const conflictCount = quote.conflicts.length;

  function chooseRoom() {
    chooseQuote(quote);
    router.back();
  }

  return (
    <>
      <SummaryRow
        label={t('roomSearch.detail.rent', { count: quote.freeSlotCount })}
        amount={formatMoney(quote.totalCents)}
      />
      <Button
        label={
          conflictCount > 0
            ? t('roomSearch.detail.chooseAndSkip', { count: conflictCount })
            : t('roomSearch.detail.choose')
        }
        onPress={chooseRoom}
      />
    </>
  );
}

function RoomContent({ room, notice, footer }) {
  const { t } = useTranslation('courseEditor');
  const router = useRouter();
  const isOwnRoom = room.ownerId === useSession().userId;

  return (
    <Screen edgeToEdge padded={false} footer={footer}>
      <PhotoCarousel
        photos={room.photos}
        photoPlaceholders={room.photoPlaceholders}
        name="room"
        seed={room.id}
      />
      <View style={styles.content}>
        <RoomOverview room={room} isOwnRoom={isOwnRoom} notice={notice} />
        {isOwnRoom ? null : (
          <Section>
            <ListRow
              icon={MessageCircle}
              title={t('roomSearch.detail.message')}
              onPress={() => router.push(`/direct-chat?userId=${room.ownerId}&roomId=${room.id}`)}
            />
            <ListRow
              icon={Flag}
              title={t('roomSearch.detail.report')}
              divider={false}
              onPress={() => router.push(`/report?targetType=room&targetId=${room.id}`)}
            />
          </Section>
        )}
      </View>
    </Screen>
  );
}

function LinkedRoom({ roomId }) {
  const { t } = useTranslation('courseEditor');
  const roomQuery = useListedRoom(roomId);
  // The rules refuse a room that is missing or no longer listed.
  const isUnlisted = roomQuery.data === null || roomQuery.error?.code === 'forbidden';

  if (roomQuery.data && !isUnlisted) {
    return <RoomContent room={roomQuery.data} notice={<ConnectionBanner query={roomQuery} />} />;
  }
  return (
    <Screen>
      {isUnlisted ? (
        <EmptyState
          icon={DoorClosed}
          title={t('roomSearch.detail.unlistedTitle')}
          message={t('roomSearch.detail.unlistedMessage')}
        />
      ) : (
        <QueryContent query={roomQuery} skeleton={<SkeletonCards count={1} />}>
          {() => null}
        </QueryContent>
      )}
    </Screen>
  );
}

/** With `mode=choose`, shows the search result that the course editor opened, and offers to choose it. */
export function RoomDetailScreen() {
  const { t } = useTranslation('courseEditor');
  const { roomId, mode } = useLocalSearchParams();
  const quote = useRoomChoiceStore((state) => state.viewedQuote);
  const isChoosing = mode === 'choose' && quote?.room.id === roomId;

  return (
    <RequireAccount title={t('review.room')} artwork="room">
      {isChoosing ? (
        <RoomContent
          room={quote.room}
          notice={
            quote.conflicts.length > 0 ? <RoomConflictBanner conflicts={quote.conflicts} /> : null
          }
          footer={<ChoiceFooter quote={quote} />}
        />
      ) : (
        <LinkedRoom roomId={roomId} />
      )}
    </RequireAccount>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
