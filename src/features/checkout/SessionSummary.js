import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, Text, TextButton } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

const COLLAPSED_SESSION_COUNT = 4;

export function SessionSummary({ sessions, timeZone }) {
  const { t } = useTranslation('checkout');
  const { formatDate, formatTimeRange } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSessions = isExpanded ? sessions : sessions.slice(0, COLLAPSED_SESSION_COUNT);

  return (
    <Panel variant="outline">
      {visibleSessions.map(({ id, start, end }) => (
        <View key={id} style={styles.row}>
          <Text variant="supportingMedium">{formatDate(start, timeZone)}</Text>
          <Text variant="supporting" color="textMuted">
            {formatTimeRange(start, end, timeZone)}
          </Text>
        </View>
      ))}
      {visibleSessions.length < sessions.length ? (
        <TextButton
          label={t('showAllDates', { dateCount: sessions.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  expandButton: { marginVertical: -spacing.sm },
});
