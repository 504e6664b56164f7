import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

export function AttendanceSummary({ checkedInCount, ticketCount, session }) {
  const { t } = useTranslation('checkIn');
  const { waitlistCount, waitlistSeats } = session;

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.count}>
        <Text variant="display" color="primary">
          {checkedInCount}
        </Text>
        <Text color="textMuted">{t('ofTotal', { ticketCount })}</Text>
      </View>
      <ProgressBar
        value={checkedInCount}
        max={ticketCount}
        label={t('progress', { checkedInCount, ticketCount })}
      />
      {waitlistCount > 0 ? (
        <Text variant="supporting" color="textMuted">
          {t('waitlist', { count: waitlistCount, spots: t('spots', { count: waitlistSeats }) })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.sm },
});
