import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SummaryRow } from '../../components/index.js';
import { usePriceLabel } from '../../i18n/usePriceLabel.js';
import { radii, spacing } from '../../theme/index.js';
import { CourseDescription } from './CourseDescription.js';
import { CourseHeader, CoursePhotos } from './CourseHeader.js';
import { CourseVenue } from './CourseVenue.js';
import { LeaderCard } from './LeaderCard.js';
import { SessionRow } from './SessionRow.js';
import { SessionSection } from './SessionSection.js';

/** A course as participants see it, without booking. `sessions` need only `start` and `end`. */
export function CourseOverview({ course, leader, sessions }) {
  const { t } = useTranslation('course');
  const getPriceLabel = usePriceLabel();

  function renderSession(session) {
    return (
      <SessionRow
        key={session.start.getTime()}
        session={session}
        timeZone={course.timeZone}
        seatCount={Math.max(0, course.capacity - (session.seatsTaken ?? 0))}
      />
    );
  }

  return (
    <View style={styles.overview}>
      <CoursePhotos course={course} style={styles.photos} />
      <CourseHeader course={course} nextSession={sessions[0]} />
      {leader ? <LeaderCard leader={leader} /> : null}
      {sessions.length > 0 ? (
        <SessionSection sessions={sessions} renderSession={renderSession} />
      ) : null}
      <SummaryRow
        variant="total"
        label={t('pricePerDate')}
        amount={getPriceLabel(course.priceCents)}
      />
      <CourseDescription description={course.description} />
      <CourseVenue course={course} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
  photos: { borderRadius: radii.card },
});
