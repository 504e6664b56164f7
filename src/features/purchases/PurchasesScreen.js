import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePurchases } from '../../api/purchases.js';
import { useFilteredPages } from '../../api/useFilteredPages.js';
import { EmptyState, ListRow, ListScreen } from '../../components/index.js';
import { getPurchaseStatus, isPurchase } from '../../domain/purchases.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { RequireAccount } from '../auth/index.js';
import { PurchaseBadge } from './PurchaseBadge.js';

const PurchaseRow = memo(function PurchaseRow({ order }) {
  const { t } = useTranslation('finance');
  const { formatMoney, formatFullDate } = useFormat();
  const router = useRouter();
  const status = getPurchaseStatus(order);
  const contents = t(`purchases.contents.${order.type}`, { count: order.items.length });

  return (
    <ListRow
      title={order.title}
      subtitle={`${contents}\n${formatFullDate(order.createdAt)}`}
      amount={order.passPurchaseId ? null : formatMoney(order.totalCents)}
      value={order.passPurchaseId ? t('purchases.withPass') : null}
      numberOfLines={2}
      chevron
      onPress={() => router.push(`/purchases/${order.id}`)}
    >
      {['paid', 'booked'].includes(status) ? null : (
        <PurchaseBadge status={status} style={styles.badge} />
      )}
    </ListRow>
  );
});

function renderPurchase({ item }) {
  return <PurchaseRow order={item} />;
}

function PurchaseList() {
  const { t } = useTranslation('finance');
  const router = useRouter();
  const query = usePurchases();
  const purchases = useFilteredPages(query, isPurchase);

  return (
    <ListScreen
      title={t('purchases.title')}
      fallbackHref="/profile"
      query={query}
      items={purchases}
      renderItem={renderPurchase}
      empty={
        <EmptyState
          title={t('purchases.emptyTitle')}
          message={t('purchases.emptyMessage')}
          action={{ label: t('purchases.discover'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}

export function PurchasesScreen() {
  const { t } = useTranslation('finance');
  return (
    <RequireAccount title={t('purchases.title')} message={t('purchases.guestMessage')}>
      <PurchaseList />
    </RequireAccount>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
