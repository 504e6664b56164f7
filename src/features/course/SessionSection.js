import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Section, TextButton } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const COLLAPSED_SESSION_COUNT = 4;

/** Collapses a long series, but always shows the sessions up to `minVisibleCount`. */
export function SessionSection({ sessions, renderSession, minVisibleCount = 0, action }) {
  const { t } = useTranslation('course');
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = Math.max(COLLAPSED_SESSION_COUNT, minVisibleCount);
  // A button that reveals one row would take that row's space.
  const isCollapsible = sessions.length > collapsedCount + 1;
  const visibleSessions =
    isCollapsible && !isExpanded ? sessions.slice(0, collapsedCount) : sessions;

  return (
    <Section title={t('dates.title')} action={action} style={styles.section}>
      {visibleSessions.map((session) => renderSession(session))}
      {isCollapsible ? (
        <TextButton
          label={
            isExpanded ? t('dates.showFewer') : t('dates.showAll', { dateCount: sessions.length })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  expandButton: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
