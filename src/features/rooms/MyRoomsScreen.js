import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries.js';
import { useSession } from '../../api/index.js';
import { useOwnRooms, useOwnStudios } from '../../api/rooms.js';
import {
  Banner,
  Button,
  ConnectionBanner,
  EmptyState,
  QueryContent,
  Screen,
  SkeletonRows,
  TextButton,
} from '../../components/index.js';
import { MAX_ROOMS, MAX_STUDIOS } from '../../domain/rooms.js';
import { StudioSection } from './StudioSection.js';

export function MyRoomsScreen() {
  const { t } = useTranslation('rooms');
  const router = useRouter();
  const { profile } = useSession();
  const query = combineQueries({ studios: useOwnStudios(), rooms: useOwnRooms() });
  const isVerified = profile.verificationStatus === 'verified';
  const addStudio = () => router.push('/studio-editor');

  function renderStudios({ studios, rooms }) {
    if (studios.length === 0) {
      return (
        <EmptyState
          artwork="room"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('list.addFirstStudio'), onPress: addStudio }}
        />
      );
    }
    return (
      <>
        {isVerified ? null : (
          <Banner
            message={t('list.unverified')}
            action={{ label: t('list.verify'), onPress: () => router.push('/verification') }}
          />
        )}
        {studios.map((studio) => (
          <StudioSection
            key={studio.id}
            studio={studio}
            rooms={rooms.filter(({ studioId }) => studioId === studio.id)}
            isVerified={isVerified}
            canAddRoom={rooms.length < MAX_ROOMS}
          />
        ))}
        {studios.length < MAX_STUDIOS && rooms.length < MAX_ROOMS ? (
          <Button variant="secondary" label={t('list.addStudio')} onPress={addStudio} />
        ) : null}
      </>
    );
  }

  return (
    <Screen
      title={t('list.title')}
      fallbackHref="/hosting"
      actions={
        query.data?.rooms.length > 0 ? (
          <TextButton
            icon={CalendarDays}
            label={t('list.calendar')}
            onPress={() => router.push('/room-calendar')}
          />
        ) : null
      }
      banner={<ConnectionBanner query={query} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<SkeletonRows count={3} leading="cover" />}>
        {renderStudios}
      </QueryContent>
    </Screen>
  );
}
