import { useRouter } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton, ListRow, ProgressBar } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { describeSeats } from './describeSeats.js';

/** `onCancel(session)` is null for a session that has ended. */
export const SessionRow = memo(function SessionRow({ course, session, onCancel }) {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const { formatShortDate, formatTimeRange } = useFormat();
  const date = formatShortDate(session.start, course.timeZone);
  const title = `${date} · ${formatTimeRange(session.start, session.end, course.timeZone)}`;

  if (session.status === 'cancelled') {
    return (
      <ListRow title={title} trailing={<Badge tone="error" label={t('statuses.cancelled')} />} />
    );
  }
  const seatsText = describeSeats(t, course, session);
  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={seatsText}
        aria-label={`${title}, ${seatsText}`}
        chevron={!onCancel}
        accessibilityHint={t('sessions.openAttendees')}
        onPress={() => router.push(`/attendees/${session.id}`)}
        style={styles.link}
      >
        <ProgressBar
          value={session.seatsTaken}
          max={course.capacity}
          label={seatsText}
          style={styles.bar}
        />
      </ListRow>
      {onCancel ? (
        <IconButton
          icon={CalendarX}
          variant="outline"
          color="textMuted"
          label={t('sessions.cancel', { date })}
          onPress={() => onCancel(session)}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  link: { flex: 1 },
  bar: { height: 4, marginTop: spacing.xs },
});
