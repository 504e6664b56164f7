import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, ProgressBar, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { TicketCover } from './TicketCover.js';

export const PassRow = memo(function PassRow({ passPurchase, canReturn, onReturn }) {
  const { t } = useTranslation('tickets');
  const router = useRouter();
  const { title, visits, visitsLeft, expiresAt, timeZone } = passPurchase;
  const balance = t('passes.visitsLeft', { visitsLeft, visits });

  return (
    <View style={styles.container}>
      <ListRow
        leading={<TicketCover item={passPurchase} />}
        eyebrow={t('passes.name', { visits })}
        title={title}
        subtitle={t('passes.validUntil', { expiresAt, timeZone })}
      />
      <Text variant="numeral">{balance}</Text>
      <ProgressBar value={visitsLeft} max={visits} label={balance} />
      <View style={styles.actions}>
        <Button
          compact
          variant="outline"
          label={t(visitsLeft > 0 ? 'passes.book' : 'actions.viewCourse')}
          onPress={() => router.push(`/course/${passPurchase.courseId}`)}
        />
        {canReturn ? (
          <Button
            compact
            variant="ghost"
            label={t('passes.return')}
            onPress={() => onReturn(passPurchase)}
          />
        ) : null}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
