import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, SummaryCover, Touchable } from '../../components/index.js';
import { MAX_LISTED_SEATS } from '../../domain/listings.js';
import { spacing } from '../../theme/index.js';
import { ListingSummary } from './ListingSummary.js';
import { useCourseLink } from './useCourseLink.js';

/**
 * Opens the course of a `sessionListings` document. `origin` ({ lat, lng }) adds the distance, and
 * `notice` replaces the date.
 */
export const CourseCard = memo(function CourseCard({ listing, origin, notice }) {
  const { t } = useTranslation();
  const linkProps = useCourseLink(listing);
  const { seatsLeft } = listing;

  return (
    <Touchable style={styles.card} {...linkProps}>
      <SummaryCover summary={listing} size="large" style={styles.cover}>
        {seatsLeft < MAX_LISTED_SEATS ? (
          <Badge
            tone="overlay"
            label={seatsLeft === 0 ? t('soldOut') : t('spotsLeft', { count: seatsLeft })}
          />
        ) : null}
      </SummaryCover>
      <ListingSummary listing={listing} origin={origin} notice={notice} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  cover: { width: '100%', aspectRatio: 16 / 9, padding: spacing.md },
});
