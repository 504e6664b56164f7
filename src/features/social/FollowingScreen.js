import { useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFollowedLeaders } from '../../api/follows.js';
import {
  Avatar,
  EmptyState,
  ListRow,
  ListScreen,
  SkeletonRows,
  useIsLargeText,
} from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { RequireAccount } from '../auth/index.js';
import { FollowToggle } from './FollowButton.js';

const LeaderRow = memo(function LeaderRow({ leader }) {
  const { t } = useTranslation('social');
  const { formatRating } = useFormat();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { displayName, photoUrl, city, ratingAvg, ratingCount } = leader;
  const subtitle =
    ratingCount > 0
      ? t('leader.rating', { rating: formatRating(ratingAvg), count: ratingCount })
      : city;

  // The button is beside the row, because a screen reader cannot reach a nested control.
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <ListRow
        leading={<Avatar name={displayName} photoUrl={photoUrl} />}
        title={displayName}
        subtitle={subtitle}
        numberOfLines={2}
        chevron={false}
        onPress={() => router.push(`/leader/${leader.id}`)}
        style={!isLargeText && styles.leader}
      />
      <FollowToggle leader={leader} isFollowing />
    </View>
  );
});

function renderLeader({ item }) {
  return <LeaderRow leader={item} />;
}

function FollowingList() {
  const { t } = useTranslation('social');
  const router = useRouter();
  const leadersQuery = useFollowedLeaders();

  return (
    <ListScreen
      title={t('list.title')}
      subtitle={leadersQuery.data?.length === 0 ? null : t('list.subtitle')}
      fallbackHref="/profile"
      query={leadersQuery}
      renderItem={renderLeader}
      skeleton={<SkeletonRows leading="avatar" />}
      empty={
        <EmptyState
          icon={Users}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('findCourses'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}

export function FollowingScreen() {
  const { t } = useTranslation('social');
  return (
    <RequireAccount title={t('list.title')} message={t('list.guestMessage')}>
      <FollowingList />
    </RequireAccount>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { paddingBottom: spacing.md },
  leader: { flex: 1 },
});
