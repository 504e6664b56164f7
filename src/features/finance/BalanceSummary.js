import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../api/index.js';
import { Banner, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { DisputeNotice } from './DisputeNotice.js';

export function BalanceSummary({ balance }) {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormat();
  const router = useRouter();
  const { verificationStatus } = useSession().profile;
  const isVerified = verificationStatus === 'verified';
  const { payoutAt, dueCents, laterCents } = balance;
  const owedCents = -Math.min(dueCents, 0) - Math.min(laterCents, 0);

  return (
    <View style={styles.summary}>
      <View accessible>
        <Text variant="label" color="textMuted">
          {isVerified ? t('balance.nextPayout', { date: payoutAt }) : t('balance.onHold')}
        </Text>
        <Text variant="hero" color="primary" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(Math.max(dueCents, 0))}
        </Text>
        {laterCents > 0 ? (
          <Text variant="supporting" color="textMuted">
            {t('balance.later', { cents: laterCents })}
          </Text>
        ) : null}
      </View>
      {owedCents > 0 ? (
        <Banner tone="neutral" message={t('balance.owed', { cents: owedCents })} />
      ) : null}
      <DisputeNotice balance={balance} />
      {isVerified ? null : (
        <Banner
          message={t(
            verificationStatus === 'suspended' ? 'balance.suspended' : 'balance.notVerified',
          )}
          action={{
            label: t('balance.openVerification'),
            onPress: () => router.push('/verification'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
