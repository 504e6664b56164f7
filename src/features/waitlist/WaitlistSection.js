import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWaitlistEntries } from '../../api/booking.js';
import { Badge, ListRow, Section, SummaryCover, useCurrentTime } from '../../components/index.js';
import { isOfferOpen, isWaitingForOffer } from '../../domain/booking.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

const WaitlistRow = memo(function WaitlistRow({ entry }) {
  const { t } = useTranslation('waitlist');
  const { formatDateTime } = useFormat();
  const router = useRouter();
  const isOffered = entry.status === 'offered';

  return (
    <ListRow
      leading={<SummaryCover summary={entry} style={styles.cover} />}
      title={entry.title}
      subtitle={formatDateTime(entry.start, entry.timeZone)}
      numberOfLines={2}
      onPress={() => router.push(`/waitlist/${entry.sessionId}`)}
    >
      <Badge
        tone={isOffered ? 'success' : 'neutral'}
        label={
          isOffered
            ? t('heldUntil', { expiresAt: entry.offerExpiresAt, timeZone: entry.timeZone })
            : t('shortPosition', { position: entry.position })
        }
        style={styles.badge}
      />
    </ListRow>
  );
});

function EntrySection({ title, isVisible }) {
  const { data: entries = [] } = useWaitlistEntries();
  const now = useCurrentTime();
  const visibleEntries = entries.filter((entry) => isVisible(entry, now));
  if (visibleEntries.length === 0) return null;

  return (
    <Section title={title}>
      {visibleEntries.map((entry) => (
        <WaitlistRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}

/** The user's open offers. Renders nothing without any. */
export function OfferSection() {
  const { t } = useTranslation('waitlist');
  return <EntrySection title={t('offer.sectionTitle')} isVisible={isOfferOpen} />;
}

/** The user's entries that have no offer yet. Renders nothing without any. */
export function WaitlistSection() {
  const { t } = useTranslation('waitlist');
  return <EntrySection title={t('title')} isVisible={isWaitingForOffer} />;
}

const styles = StyleSheet.create({
  cover: { width: 76, height: 76 },
  badge: { marginTop: spacing.xs },
});
