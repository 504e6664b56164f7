import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCourseSessions } from '../../api/hosting.js';
import {
  ConnectionBanner,
  List,
  Panel,
  QueryContent,
  SegmentedControl,
} from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { CancelSessionSheet } from './cancellationSheets.js';
import { SessionRow } from './SessionRow.js';

const PERIODS = ['upcoming', 'past'];

export function SessionList({ course, header }) {
  const { t } = useTranslation('hosting');
  const [period, setPeriod] = useState('upcoming');
  const [sessionToCancel, setSessionToCancel] = useState(null);
  const sessions = useCourseSessions(course.id, period);
  const { refetch } = sessions;
  // A room booking adds or cancels sessions while this screen is below another one.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  const onCancel = period === 'upcoming' ? setSessionToCancel : null;
  const renderSession = useCallback(
    ({ item }) => <SessionRow course={course} session={item} onCancel={onCancel} />,
    [course, onCancel],
  );
  const emptyName = course.status === 'cancelled' && period === 'upcoming' ? 'cancelled' : period;

  return (
    <>
      <List
        query={sessions}
        data={sessions.data}
        renderItem={renderSession}
        header={
          <View style={styles.header}>
            {header}
            <ConnectionBanner query={sessions} />
            <SegmentedControl
              label={t('sessions.title')}
              options={PERIODS.map((value) => ({ value, label: t(`sessions.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
          </View>
        }
        empty={
          <QueryContent query={sessions}>
            {() => (
              <Panel
                title={t(`sessions.empty.${emptyName}.title`)}
                message={t(`sessions.empty.${emptyName}.message`)}
                style={styles.empty}
              />
            )}
          </QueryContent>
        }
      />
      {sessionToCancel ? (
        <CancelSessionSheet
          course={course}
          session={sessionToCancel}
          onClose={() => setSessionToCancel(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  empty: { marginTop: spacing.sm },
});
