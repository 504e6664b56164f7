import { useLocalSearchParams, useRouter } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { usePurchase, usePurchaseRefunds } from '../../api/purchases.js';
import {
  Banner,
  ConnectionBanner,
  ErrorState,
  QueryContent,
  Screen,
  ScreenTitle,
  Skeleton,
  SkeletonGroup,
  TextButton,
} from '../../components/index.js';
import { getPurchaseStatus } from '../../domain/purchases.js';
import { useFormat } from '../../i18n/useFormat.js';
import { radii } from '../../theme/index.js';
import { RequireAccount } from '../auth/index.js';
import { PurchaseBadge } from './PurchaseBadge.js';
import { PurchaseItems } from './PurchaseItems.js';
import { DocumentSection, RefundSection } from './purchaseSections.js';

function PurchaseDetails({ order, refundsQuery }) {
  const { t } = useTranslation('finance');
  const { formatFullDate } = useFormat();
  const router = useRouter();
  const status = getPurchaseStatus(order);

  return (
    <>
      <ScreenTitle
        eyebrow={`${t('purchases.detailTitle')} · ${formatFullDate(order.createdAt)}`}
        title={order.title}
      />
      <PurchaseBadge status={status} />
      {status === 'returned' ? (
        <Banner tone="neutral" message={t('purchases.returnedMessage')} />
      ) : null}
      <PurchaseItems order={order} />
      {order.refundedCents > 0 ? <RefundSection refundsQuery={refundsQuery} /> : null}
      {order.invoiceNumber ? <DocumentSection order={order} refunds={refundsQuery.data} /> : null}
      {order.paidAt && order.totalCents > 0 ? (
        <TextButton
          icon={LifeBuoy}
          label={t('purchases.reportProblem')}
          onPress={() => router.push(`/report-problem/${order.id}`)}
        />
      ) : null}
    </>
  );
}

function PurchaseSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="45%" height={12} />
      <Skeleton width="80%" height={32} />
      <Skeleton width={64} height={24} />
      <Skeleton width="60%" height={16} />
      <Skeleton height={72} radius={radii.card} />
    </SkeletonGroup>
  );
}

function PurchaseContent() {
  const { orderId } = useLocalSearchParams();
  const orderQuery = usePurchase(orderId);
  const refundsQuery = usePurchaseRefunds(orderId);

  return (
    <Screen fallbackHref="/purchases" banner={<ConnectionBanner query={orderQuery} />}>
      <QueryContent query={orderQuery} skeleton={<PurchaseSkeleton />}>
        {(order) =>
          order ? (
            <PurchaseDetails order={order} refundsQuery={refundsQuery} />
          ) : (
            <ErrorState error={{ code: 'not-found' }} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function PurchaseScreen() {
  const { t } = useTranslation('finance');
  return (
    <RequireAccount title={t('purchases.detailTitle')} message={t('purchases.guestMessage')}>
      <PurchaseContent />
    </RequireAccount>
  );
}
