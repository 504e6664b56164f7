import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePayout, usePayoutEntries } from '../../api/finance.js';
import {
  Badge,
  Banner,
  ConnectionBanner,
  ErrorState,
  List,
  QueryContent,
  Screen,
  ScreenTitle,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { radii, spacing } from '../../theme/index.js';
import { RequireAccount } from '../auth/index.js';
import { AmountBreakdown } from './AmountBreakdown.js';
import { describePayoutFailure, PAYOUT_TONES } from './payoutStatus.js';
import { EntryRow } from './rows.js';

function renderEntry({ item }) {
  return <EntryRow item={item} />;
}

function FailureBanner({ payout }) {
  const { t } = useTranslation('finance');
  const router = useRouter();
  return (
    <Banner
      tone="error"
      title={describePayoutFailure(t, payout)}
      message={t('payouts.failedMessage', { cents: payout.amountCents })}
      action={{
        label: t('payouts.checkDetails'),
        onPress: () => router.push('/verification'),
      }}
    />
  );
}

function PayoutHeader({ query }) {
  const { t } = useTranslation('finance');
  const { formatFullDate } = useFormat();
  const { status, date, ibanLast4, totals, amountCents } = query.data;

  return (
    <View style={styles.header}>
      <ScreenTitle
        eyebrow={t('payouts.title')}
        title={formatFullDate(date)}
        subtitle={t('payouts.account', { ibanLast4 })}
      />
      <Badge label={t(`payouts.statuses.${status}`)} tone={PAYOUT_TONES[status]} />
      <ConnectionBanner query={query} />
      {status === 'pending' ? (
        <Banner tone="neutral" message={t('payouts.pendingMessage')} />
      ) : null}
      {status === 'failed' ? <FailureBanner payout={query.data} /> : null}
      <AmountBreakdown totals={totals} totalLabel={t('payouts.title')} totalCents={amountCents} />
      <Text variant="section" role="heading">
        {t('payouts.entries')}
      </Text>
    </View>
  );
}

function PayoutSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="20%" height={12} />
      <Skeleton width="70%" height={32} />
      <Skeleton width="55%" height={16} />
      <Skeleton height={168} radius={radii.card} />
    </SkeletonGroup>
  );
}

function PayoutContent() {
  const { payoutId } = useLocalSearchParams();
  const payoutQuery = usePayout(payoutId);
  const entriesQuery = usePayoutEntries(payoutId);

  function renderPayout(payout) {
    if (!payout) return <ErrorState error={{ code: 'not-found' }} />;
    return (
      <List
        query={entriesQuery}
        data={entriesQuery.data?.filter(({ type }) => type !== 'payout') ?? []}
        renderItem={renderEntry}
        header={<PayoutHeader query={payoutQuery} />}
        empty={<QueryContent query={entriesQuery}>{() => null}</QueryContent>}
      />
    );
  }

  return (
    <Screen scroll={false} fallbackHref="/finance">
      <QueryContent query={payoutQuery} skeleton={<PayoutSkeleton />}>
        {renderPayout}
      </QueryContent>
    </Screen>
  );
}

export function PayoutScreen() {
  const { t } = useTranslation('finance');
  return (
    <RequireAccount title={t('payouts.title')}>
      <PayoutContent />
    </RequireAccount>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
