import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ListRow,
  Panel,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  SummaryCover,
  Text,
} from '../../components/index.js';
import { formatVenue } from '../../domain/address.js';
import { WAITLIST_OFFER_HOURS } from '../../domain/deadlines.js';
import { useFormat } from '../../i18n/useFormat.js';
import { radii, spacing } from '../../theme/index.js';

export function WaitlistEntrySkeleton() {
  return (
    <>
      <SkeletonRows count={1} leading="cover" />
      <SkeletonGroup>
        <Skeleton height={172} radius={radii.card} />
        <Skeleton height={96} radius={radii.card} />
      </SkeletonGroup>
    </>
  );
}

export function WaitlistEntry({ entry }) {
  const { t } = useTranslation('waitlist');
  const { formatDateTime, formatRelativeDay, formatTime } = useFormat();
  const router = useRouter();
  const { offerExpiresAt, timeZone, quantity: count } = entry;
  const isOffered = entry.status === 'offered';

  return (
    <>
      <ListRow
        numberOfLines={3}
        leading={<SummaryCover summary={entry} style={styles.cover} />}
        title={entry.title}
        subtitle={formatDateTime(entry.start, timeZone)}
        divider={false}
        onPress={() => router.navigate(`/course/${entry.courseId}`)}
      >
        <Text variant="supporting" color="textMuted" numberOfLines={2}>
          {formatVenue(entry)}
        </Text>
      </ListRow>
      <Panel variant="tint" style={styles.figure}>
        <Text variant="label" color="primary" align="center">
          {t(isOffered ? 'offer.label' : 'entry.label')}
        </Text>
        <Text variant="hero">
          {isOffered ? formatTime(offerExpiresAt, timeZone) : entry.position}
        </Text>
        <Text color="textMuted" align="center">
          {isOffered
            ? t('offer.summary', { count, day: formatRelativeDay(offerExpiresAt, timeZone) })
            : t('entry.summary', { count })}
        </Text>
      </Panel>
      {isOffered ? (
        <Panel icon={Clock} title={t('offer.noticeTitle')} message={t('offer.noticeMessage')} />
      ) : (
        <Panel
          icon={Bell}
          title={t('entry.noticeTitle')}
          message={t('entry.noticeMessage', { hours: WAITLIST_OFFER_HOURS })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: 76, height: 76 },
  figure: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxxl },
});
