import { useLocalSearchParams, useRouter } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { combineQueries } from '../../api/combineQueries.js';
import { useSession } from '../../api/index.js';
import { useLeaderListings } from '../../api/leaderListings.js';
import { usePublicProfile } from '../../api/publicProfiles.js';
import {
  ConnectionBanner,
  Divider,
  EmptyState,
  List,
  Panel,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonCards,
  SkeletonGroup,
  Text,
} from '../../components/index.js';
import { radii, spacing } from '../../theme/index.js';
import { CourseCard } from '../discover/index.js';
import { FollowButton } from './FollowButton.js';
import { LeaderHeader } from './LeaderHeader.js';

function renderListing({ item }) {
  return <CourseCard listing={item} />;
}

function LeaderSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton width={88} height={88} radius={radii.pill} />
        <Skeleton width="60%" height={32} />
        <Skeleton width="45%" />
      </SkeletonGroup>
      <SkeletonCards count={1} />
    </>
  );
}

function UnknownLeader() {
  const { t } = useTranslation('social');
  const router = useRouter();
  return (
    <EmptyState
      icon={UserX}
      title={t('leader.unknownTitle')}
      message={t('leader.unknownMessage')}
      action={{ label: t('findCourses'), onPress: () => router.dismissTo('/') }}
    />
  );
}

export function LeaderScreen() {
  const { t } = useTranslation('social');
  const { leaderId } = useLocalSearchParams();
  const { userId } = useSession();
  const leaderQuery = usePublicProfile(leaderId);
  const listingsQuery = useLeaderListings(leaderId);
  const pageQuery = combineQueries({ leader: leaderQuery, listings: listingsQuery });
  const followableLeader = leaderId === userId ? null : leaderQuery.data;

  function renderPage({ leader, listings }) {
    if (!leader) return <UnknownLeader />;
    return (
      <List
        query={listingsQuery}
        onRefresh={pageQuery.refetch}
        data={listings}
        renderItem={renderListing}
        separator="space"
        header={
          <View style={styles.header}>
            <LeaderHeader leader={leader} />
            <Divider />
            <Text variant="section" role="heading">
              {t('leader.courses')}
            </Text>
          </View>
        }
        empty={
          <Panel
            icon={CalendarOff}
            title={t('leader.noCoursesTitle')}
            message={t('leader.noCoursesMessage', { name: leader.displayName })}
          />
        }
      />
    );
  }

  return (
    <Screen
      scroll={false}
      banner={<ConnectionBanner query={pageQuery} />}
      footer={followableLeader ? <FollowButton leader={followableLeader} isMainAction /> : null}
    >
      <QueryContent query={pageQuery} skeleton={<LeaderSkeleton />}>
        {renderPage}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl, paddingBottom: spacing.md } });
