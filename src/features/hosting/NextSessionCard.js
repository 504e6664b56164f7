import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Panel, ProgressBar, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { CourseThumbnail } from './CourseThumbnail.js';
import { describeSeats } from './describeSeats.js';

export function NextSessionCard({ course, session, now }) {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const { formatRelativeDay, formatTimeRange } = useFormat();
  const day = formatRelativeDay(session.start, course.timeZone, now);
  const seatsText = describeSeats(t, course, session);

  return (
    <Panel style={styles.card}>
      <Text variant="label" color="primary">
        {session.start <= now ? t('home.inProgress') : t('home.next', { day })}
      </Text>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text variant="section" role="heading" numberOfLines={3}>
            {course.title}
          </Text>
          <Text variant="supporting" color="textMuted" numberOfLines={2}>
            {formatTimeRange(session.start, session.end, course.timeZone)} ·{' '}
            {course.venueName || course.address}
          </Text>
        </View>
        <CourseThumbnail course={course} />
      </View>
      <View style={styles.seats}>
        <Text variant="supportingMedium">{seatsText}</Text>
        <ProgressBar value={session.seatsTaken} max={course.capacity} label={seatsText} />
      </View>
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          label={t('home.attendees')}
          onPress={() => router.push(`/attendees/${session.id}`)}
          style={styles.button}
        />
        <Button
          compact
          icon={ScanLine}
          label={t('home.scan')}
          onPress={() => router.push(`/scanner/${session.id}`)}
          style={styles.button}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  seats: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
